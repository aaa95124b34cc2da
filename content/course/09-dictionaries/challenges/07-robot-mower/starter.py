moves = input()
x, y = 0, 0

# Follow the moves.
