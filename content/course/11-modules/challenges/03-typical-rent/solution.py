from statistics import mean, median

rents = [int(n) for n in input().split()]

print(f"Mean: {mean(rents):.1f}")
print(f"Median: {median(rents):.1f}")
