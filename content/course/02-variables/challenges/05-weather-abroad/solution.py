fahrenheit = float(input("Degrees F: "))

celsius = (fahrenheit - 32) * 5 / 9
print(round(celsius, 1))
