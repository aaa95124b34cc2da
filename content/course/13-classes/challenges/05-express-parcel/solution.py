class Parcel:
    def __init__(self, kg):
        self.kg = kg

    def get_price(self):
        return 3 + self.kg

    def get_days(self):
        return 4


class Express(Parcel):
    """A parcel with faster delivery."""

    def get_price(self):
        price = super().get_price()
        return price * 2 + 1

    def get_days(self):
        if self.kg > 10:
            return 2
        return 1


# Leave the code below as it is.
kg = int(input("Kilos: "))
for parcel in [Parcel(kg), Express(kg)]:
    price = parcel.get_price()
    days = parcel.get_days()
    print("Price", price, "Days", days)
