class Length:
    def __init__(self, feet, inches):
        self.feet = feet
        self.inches = inches

    def __add__(self, other):
        return self

    def __eq__(self, other):
        return False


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
