card = input("Card number: ")

stars = "*" * (len(card) - 4)
print(stars + card[-4:])
