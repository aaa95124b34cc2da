time = input("Departure: ")
# Read the journey's length too.
