total = 0
count = 0
while True:
    line = input("Rating, or done: ")
    if line == "done":
        break
    if not line.isdigit():
        continue
    stars = int(line)
    if 1 <= stars <= 5:
        total += stars
        count += 1

if count == 0:
    print("No ratings")
else:
    average = total / count
    print(f"Average: {average:.1f}")
