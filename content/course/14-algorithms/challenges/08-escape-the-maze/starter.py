from collections import deque

maze = []
for i in range(int(input())):
    maze.append(input())

# Find the shortest way out.
