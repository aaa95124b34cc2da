with open("notes.txt", "w") as file:
    for i in range(int(input())):
        file.write(input() + "\n")
query = input()

with open("notes.txt") as file:
    lines = file.read().splitlines()

match_count = 0
for number, line in enumerate(lines, 1):
    if query.lower() in line.lower():
        print(f"{number}: {line}")
        match_count += 1

if match_count == 0:
    print("No matches")
