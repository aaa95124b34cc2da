board = []
for i in range(3):
    board.append(input("Row: ").split())

lines = board.copy()
down = []
up = []
for i in range(3):
    lines.append([r[i] for r in board])
    down.append(board[i][i])
    up.append(board[i][2 - i])
lines.append(down)
lines.append(up)

squares = board[0] + board[1] + board[2]
if ["X", "X", "X"] in lines:
    print("X wins")
elif ["O", "O", "O"] in lines:
    print("O wins")
elif "." in squares:
    print("Play on")
else:
    print("Draw")
