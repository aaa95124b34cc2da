# These lines supply the values.
# They are explained later, in Input.
name = input("Name: ")
seat = input("Seat: ")
home = input("From: ")
away = input("To: ")

# Print the two lines here.
