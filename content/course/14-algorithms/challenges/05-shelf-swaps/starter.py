row = [int(n) for n in input().split()]
swap_count = 0

# Sort the row, counting the swaps.

print(swap_count)
