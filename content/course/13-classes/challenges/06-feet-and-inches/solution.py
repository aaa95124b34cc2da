class Length:
    def __init__(self, feet, inches):
        self.feet = feet
        self.inches = inches

    def get_inches(self):
        total = self.feet * 12
        return total + self.inches

    def __add__(self, other):
        n = self.get_inches()
        n += other.get_inches()
        return Length(n // 12, n % 12)

    def __eq__(self, other):
        mine = self.get_inches()
        theirs = other.get_inches()
        return mine == theirs


# Leave the code below as it is.
def read_length():
    line = input("Length: ")
    ft, inches = line.split()
    return Length(int(ft), int(inches))


a = read_length()
b = read_length()
c = a + b
print(c.feet, "ft", c.inches, "in")
print(a == b)
