from pathlib import Path


def record_score(score):
    return False


# Leave the code below as it is.
for word in input("Scores: ").split():
    print(record_score(int(word)))

path = Path("best.txt")
if path.exists():
    print("Saved:", path.read_text())
