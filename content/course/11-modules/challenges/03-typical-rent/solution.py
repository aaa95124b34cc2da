from statistics import mean, median

words = input("Rents: ").split()
rents = [int(word) for word in words]

print(f"Mean: {mean(rents):.1f}")
print(f"Median: {median(rents):.1f}")
