class StampCard:
    def __init__(self):
        self.stamps = 0

    def buy_coffee(self):
        if self.stamps == 3:
            self.stamps = 0
            return 0
        self.stamps += 1
        return 3


# Leave the code below as it is.
cards = {}
prices = []
names = input("Customers: ").split()
for name in names:
    if name not in cards:
        cards[name] = StampCard()
    card = cards[name]
    prices.append(card.buy_coffee())
print(prices)
