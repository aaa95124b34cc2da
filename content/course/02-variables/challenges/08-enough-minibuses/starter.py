# These lines supply the values.
# They are explained later, in Input.
people = int(input("People: "))
seats = int(input("Seats per bus: "))

# This leaves some people behind.
buses = people // seats
print("Buses:", buses)
