stops = input("Stops: ").split()

# Print the three lines.
