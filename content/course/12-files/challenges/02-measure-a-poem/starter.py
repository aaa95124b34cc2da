with open("poem.txt", "w") as file:
    for i in range(int(input())):
        file.write(input() + "\n")

# Read poem.txt and count.
