try:
    degrees = int(input("Degrees: "))
    print("Heating to", degrees)
except ValueError:
    print("Digits only, please")
