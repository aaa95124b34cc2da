price = float(input("Price: "))
text = input("Discount: ")
percent = int(text.replace("%", ""))

saving = price * percent / 100
print(f"You save {saving:.2f}")
print(f"You pay {price - saving:.2f}")
