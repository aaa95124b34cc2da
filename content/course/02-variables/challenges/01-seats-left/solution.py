seats = int(input("Seats: "))
booked = int(input("Booked: "))

free = seats - booked
print("Seats left:", free)
