board = []
for i in range(3):
    board.append(input().split())

# Check rows, columns and diagonals.
