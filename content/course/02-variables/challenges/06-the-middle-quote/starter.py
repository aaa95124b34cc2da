# These lines supply the values.
# They are explained later, in Input.
first = int(input("Quote 1: "))
second = int(input("Quote 2: "))
third = int(input("Quote 3: "))

# Print the middle price.
