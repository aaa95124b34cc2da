# These lines supply the values.
# They are explained later, in Input.
seats = int(input("Seats: "))
booked = int(input("Booked: "))

free = 0  # Work this out.
print("Seats left:", free)
