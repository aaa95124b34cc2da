shop = input("Shop: ")

print(shop.upper())
print("=" * len(shop))
