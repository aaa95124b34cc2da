with open("notes.txt", "w") as file:
    count = int(input("Lines: "))
    for i in range(count):
        text = input("Line: ")
        file.write(text + "\n")
query = input("Search for: ")

with open("notes.txt") as file:
    lines = file.read().splitlines()

match_count = 0
for number, line in enumerate(lines, 1):
    if query.lower() in line.lower():
        print(f"{number}: {line}")
        match_count += 1

if match_count == 0:
    print("No matches")
