from collections import deque

maze = []
for i in range(int(input("Rows: "))):
    maze.append(input("Row: "))

# Find the shortest way out.
