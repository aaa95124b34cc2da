words = input("Heights: ").split()
heights = [int(word) for word in words]

climb = [heights[0]]
best = climb.copy()
for height in heights[1:]:
    if height > climb[-1]:
        climb.append(height)
    else:
        climb = [height]
    if len(climb) > len(best):
        best = climb.copy()

print(" ".join([str(h) for h in best]))
