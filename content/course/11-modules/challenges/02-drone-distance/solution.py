import math

start = input("Start: ").split()
end = input("End: ").split()
x1, y1 = [int(n) for n in start]
x2, y2 = [int(n) for n in end]

across = x2 - x1
up = y2 - y1
squared = across ** 2 + up ** 2
distance = math.sqrt(squared)
print(f"{distance:.1f}")
