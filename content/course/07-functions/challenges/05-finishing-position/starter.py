def add_suffix(number):
    return f"{number}th"


# Leave the code below as it is.
position = int(input("Position: "))
print("You came", add_suffix(position))
