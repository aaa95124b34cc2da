def can_post(width, height):
    longer = max(width, height)
    shorter = min(width, height)
    return longer <= 25 and shorter <= 4


side_a = int(input("Width: "))
side_b = int(input("Height: "))
if can_post(side_a, side_b):
    print("It fits")
else:
    print("Too big")
