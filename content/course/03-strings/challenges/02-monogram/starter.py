# These lines supply the values.
# They are explained later, in Input.
first = input("First name: ")
last = input("Last name: ")

# Print the initials.
