first = input("First name: ").strip()
last = input("Last name: ").strip()
year = input("Year: ").strip()

name = first[0] + last[:5] + year[-2:]
print(name.lower())
