# This line supplies the value.
# It is explained later, in Input.
card = input("Card number: ")

print(card)
