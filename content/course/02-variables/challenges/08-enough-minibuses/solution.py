people = int(input("People: "))
seats = int(input("Seats per bus: "))

# Adding seats - 1 makes // round up.
buses = (people + seats - 1) // seats
empty = buses * seats - people
print("Buses:", buses)
print("Empty seats:", empty)
