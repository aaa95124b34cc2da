from pathlib import Path


def record_score(score):
    try:
        with open("best.txt") as f:
            best = int(f.read())
        is_record = score > best
    except FileNotFoundError:
        is_record = True

    if is_record:
        with open("best.txt", "w") as f:
            f.write(str(score))
    return is_record


# Leave the code below as it is.
for word in input("Scores: ").split():
    print(record_score(int(word)))

path = Path("best.txt")
if path.exists():
    print("Saved:", path.read_text())
