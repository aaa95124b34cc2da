def save_label(name, city):
    # Write label.txt here.
    return None


# Leave the code below as it is.
with open("label.txt", "w") as file:
    file.write("Old label\n")

traveller = input("Name: ")
save_label(traveller, input("City: "))

with open("label.txt") as file:
    print(file.read())
