first = input("First name: ")
last = input("Last name: ")

initials = f"{first[0]}.{last[0]}."
print(initials.upper())
