def sign_book(name):
    with open("book.txt", "w") as file:
        file.write(f"{name} was here")


# Leave the code below as it is.
with open("book.txt", "w") as file:
    file.write("Visitors\n")

for visitor in input("Names: ").split():
    sign_book(visitor)

with open("book.txt") as file:
    print(file.read())
