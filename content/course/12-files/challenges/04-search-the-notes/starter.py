with open("notes.txt", "w") as file:
    for i in range(int(input())):
        file.write(input() + "\n")
query = input()

# Search notes.txt for the query.
