players = input("Players: ").split()
turns = int(input("Turns: "))

# Rotate the players, then print them.
