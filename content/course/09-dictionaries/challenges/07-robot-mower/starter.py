moves = input("Moves: ")
x, y = 0, 0

# Follow the moves.
