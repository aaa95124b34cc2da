degrees = input("Degrees: ")
print("Heating to", degrees)
