start = input("Start: ").split()
end = input("End: ").split()
x1, y1 = [int(n) for n in start]
x2, y2 = [int(n) for n in end]

# Print the distance.
