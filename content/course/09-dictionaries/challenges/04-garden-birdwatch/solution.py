line = input("Birds: ")
counts = {}

for bird in line.lower().split():
    counts[bird] = counts.get(bird, 0) + 1

for bird in sorted(counts):
    print(f"{bird}: {counts[bird]}")
