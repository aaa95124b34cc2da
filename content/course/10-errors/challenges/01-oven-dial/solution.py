try:
    degrees = int(input())
    print("Heating to", degrees)
except ValueError:
    print("Digits only, please")
