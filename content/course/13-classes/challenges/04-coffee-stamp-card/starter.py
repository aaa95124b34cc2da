class StampCard:
    def buy_coffee(self):
        return 3


cards = {}
prices = []
for name in input().split():
    if name not in cards:
        cards[name] = StampCard()
    card = cards[name]
    prices.append(card.buy_coffee())
print(prices)
