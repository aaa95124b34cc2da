# This line supplies the value.
# It is explained later, in Input.
fahrenheit = float(input("Degrees F: "))

celsius = fahrenheit  # Convert it.
print(celsius)
