import math

width = float(input())
height = float(input())

print(math.ceil(width * height / 6))
