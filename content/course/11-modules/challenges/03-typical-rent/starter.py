words = input("Rents: ").split()
rents = [int(word) for word in words]

# Print the mean and the median.
