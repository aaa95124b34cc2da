def save_label(name, city):
    with open("label.txt", "w") as file:
        file.write(f"Name: {name}\n")
        file.write(f"To: {city}\n")


with open("label.txt", "w") as file:
    file.write("Old label\n")

save_label(input(), input())

with open("label.txt") as file:
    print(file.read())
