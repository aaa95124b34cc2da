import math

width = float(input("Width: "))
height = float(input("Height: "))

print(math.ceil(width * height / 6))
