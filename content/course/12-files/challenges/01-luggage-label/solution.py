def save_label(name, city):
    with open("label.txt", "w") as file:
        file.write(f"Name: {name}\n")
        file.write(f"To: {city}\n")


# Leave the code below as it is.
with open("label.txt", "w") as file:
    file.write("Old label\n")

traveller = input("Name: ")
save_label(traveller, input("City: "))

with open("label.txt") as file:
    print(file.read())
