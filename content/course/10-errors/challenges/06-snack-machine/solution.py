prices = {
    "apple": 1,
    "nuts": 2,
    "wrap": 5,
}
snack = input("Snack: ")
answer = input("Quantity: ")

try:
    price = prices[snack]
    quantity = int(answer)
    if quantity < 1:
        raise ValueError("below 1")
    print("Pay", price * quantity)
except KeyError:
    print("No such snack")
except ValueError:
    print("Bad quantity")
