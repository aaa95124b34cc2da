x1, y1 = [int(n) for n in input().split()]
x2, y2 = [int(n) for n in input().split()]

# Print the distance.
