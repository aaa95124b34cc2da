coins = [50, 20, 10, 5, 2, 1]
amount = int(input("Change: "))

for coin in coins:
    count = amount // coin
    amount = amount % coin
    if count > 0:
        print(count, "x", coin)
