board = []
for i in range(3):
    board.append(input("Row: ").split())

# Check rows, columns and diagonals.
