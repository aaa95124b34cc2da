with open("poem.txt", "w") as file:
    count = int(input("Lines: "))
    for i in range(count):
        text = input("Line: ")
        file.write(text + "\n")

line_count = 0
word_count = 0
with open("poem.txt") as file:
    for line in file:
        words = line.split()
        word_count += len(words)
        if len(words) > 0:
            line_count += 1

print("Lines:", line_count)
print("Words:", word_count)
