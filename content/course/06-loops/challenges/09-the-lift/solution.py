presses = input("Presses: ")
floor = 0
moves = 0
for press in presses:
    if press == "!":
        break
    if press == "U" and floor < 5:
        floor += 1
        moves += 1
    elif press == "D" and floor > 0:
        floor -= 1
        moves += 1
print("Floor:", floor)
print("Moves:", moves)
