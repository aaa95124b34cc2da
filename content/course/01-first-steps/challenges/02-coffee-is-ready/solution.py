name = input("Name: ")

print("Order for", name)
print()
print("Enjoy your coffee!")
