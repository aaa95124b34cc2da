# These lines supply the values.
# They are explained later, in Input.
first = int(input("Judge 1: "))
second = int(input("Judge 2: "))
third = int(input("Judge 3: "))

# Print the middle score.
