with open("notes.txt", "w") as file:
    count = int(input("Lines: "))
    for i in range(count):
        text = input("Line: ")
        file.write(text + "\n")
query = input("Search for: ")

# Search notes.txt for the query.
