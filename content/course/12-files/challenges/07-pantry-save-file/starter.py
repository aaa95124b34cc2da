import json


def update_stock(food, change):
    # Load, change, save.
    return None


with open("pantry.json", "w") as f:
    f.write(input())

update_stock(input(), int(input()))

with open("pantry.json") as f:
    text = f.read()
try:
    saved = json.loads(text)
    print(json.dumps(saved))
except json.JSONDecodeError:
    print("The file is not valid JSON")
