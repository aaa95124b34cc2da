age = int(input("Age: "))
if age < 4:
    print("Free")
elif age < 16:
    print("Child: 3")
elif age < 65:
    print("Adult: 6")
else:
    print("Senior: 4")
