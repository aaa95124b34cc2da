# These lines supply the values.
# They are explained later, in Input.
item = input("Item: ")
price = float(input("Price: "))

print(item, price)
