from collections import deque

maze = []
for i in range(int(input("Rows: "))):
    maze.append(input("Row: "))

floor = set()
for r, row in enumerate(maze):
    for c, square in enumerate(row):
        if square == ".":
            floor.add((r, c))

moves = {(0, 0): 0}
queue = deque([(0, 0)])
while len(queue) > 0:
    r, c = queue.popleft()
    count = moves[(r, c)] + 1
    neighbours = [
        (r - 1, c),
        (r + 1, c),
        (r, c - 1),
        (r, c + 1),
    ]
    for n in neighbours:
        is_new = n not in moves
        if is_new and n in floor:
            moves[n] = count
            queue.append(n)

goal = (len(maze) - 1, len(maze[0]) - 1)
print(moves.get(goal, "Trapped"))
