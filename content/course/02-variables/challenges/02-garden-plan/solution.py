length = int(input("Length: "))
width = int(input("Width: "))

print("Area:", length * width)
print("Fence:", 2 * (length + width))
