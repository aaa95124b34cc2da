import json


def update_stock(food, change):
    # Load, change, save.
    return None


# Leave the code below as it is.
with open("pantry.json", "w") as f:
    f.write(input("File text: "))

name = input("Food: ")
amount = int(input("Change: "))
update_stock(name, amount)

with open("pantry.json") as f:
    text = f.read()
try:
    saved = json.loads(text)
    print(json.dumps(saved))
except json.JSONDecodeError:
    print("The file is not valid JSON")
