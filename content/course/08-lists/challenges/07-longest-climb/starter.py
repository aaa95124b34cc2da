words = input("Heights: ").split()
heights = [int(word) for word in words]

# Find and print the longest climb.
