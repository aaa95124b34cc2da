def save_label(name, city):
    # Write label.txt here.
    return None


with open("label.txt", "w") as file:
    file.write("Old label\n")

save_label(input(), input())

with open("label.txt") as file:
    print(file.read())
