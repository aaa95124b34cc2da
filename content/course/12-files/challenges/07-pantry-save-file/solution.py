import json


def update_stock(food, change):
    try:
        with open("pantry.json") as f:
            stock = json.load(f)
    except json.JSONDecodeError:
        stock = {}

    count = stock.get(food, 0) + change
    stock[food] = count
    if count <= 0:
        del stock[food]

    with open("pantry.json", "w") as f:
        json.dump(stock, f)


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
