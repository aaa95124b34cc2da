item = input("Item: ")
price = float(input("Price: "))

print(f"{item}: {price:.2f} each")
