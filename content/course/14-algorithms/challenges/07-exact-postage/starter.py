words = input("Stamps: ").split()
stamps = [int(word) for word in words]
postage = int(input("Postage: "))

# Find the fewest stamps.
