width = float(input("Width: "))
height = float(input("Height: "))

print(width * height / 6)
