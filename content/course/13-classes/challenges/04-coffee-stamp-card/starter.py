class StampCard:
    def buy_coffee(self):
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
