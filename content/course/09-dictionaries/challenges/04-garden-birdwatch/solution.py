line = input("Birds: ")
counts = {}

for bird in line.lower().split():
    so_far = counts.get(bird, 0)
    counts[bird] = so_far + 1

for bird in sorted(counts):
    print(f"{bird}: {counts[bird]}")
