from pathlib import Path


def record_score(score):
    return False


for word in input().split():
    print(record_score(int(word)))

path = Path("best.txt")
if path.exists():
    print("Saved:", path.read_text())
