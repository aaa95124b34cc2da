words = input("Volumes: ").split()
row = [int(word) for word in words]
swap_count = 0

# Sort the row, counting the swaps.

print(swap_count)
