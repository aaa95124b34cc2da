rents = [int(n) for n in input().split()]

# Print the mean and the median.
