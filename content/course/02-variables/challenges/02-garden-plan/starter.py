# These lines supply the values.
# They are explained later, in Input.
length = int(input("Length: "))
width = int(input("Width: "))

# Print the area, then the fence.
