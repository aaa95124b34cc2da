width = float(input())
height = float(input())

print(width * height / 6)
