# This line supplies the value.
# It is explained later, in Input.
shop = input("Shop: ")

print(shop)
print("===")
