coins = [50, 20, 10, 5, 2, 1]
amount = int(input("Change: "))

# Pay out the change.
