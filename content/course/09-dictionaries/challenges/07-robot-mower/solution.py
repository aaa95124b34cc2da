moves = input("Moves: ")
x, y = 0, 0

steps = {
    "N": (0, 1),
    "S": (0, -1),
    "E": (1, 0),
    "W": (-1, 0),
}
cut = {(x, y)}
for move in moves:
    east, north = steps[move]
    x += east
    y += north
    cut.add((x, y))

print(len(cut))
if (x, y) == (0, 0):
    print("Home")
else:
    print("Away")
