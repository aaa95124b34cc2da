def can_post(width, height):
    return False


# Leave the code below as it is.
side_a = int(input("Width: "))
side_b = int(input("Height: "))
if can_post(side_a, side_b):
    print("It fits")
else:
    print("Too big")
