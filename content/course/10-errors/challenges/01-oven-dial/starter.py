degrees = input()
print("Heating to", degrees)
