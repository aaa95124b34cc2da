with open("poem.txt", "w") as file:
    count = int(input("Lines: "))
    for i in range(count):
        text = input("Line: ")
        file.write(text + "\n")

# Read poem.txt and count.
