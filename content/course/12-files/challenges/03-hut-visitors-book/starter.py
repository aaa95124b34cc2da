def sign_book(name):
    with open("book.txt", "w") as file:
        file.write(f"{name} was here")


with open("book.txt", "w") as file:
    file.write("Visitors\n")

for visitor in input().split():
    sign_book(visitor)

with open("book.txt") as file:
    print(file.read())
