players = input().split()
turns = int(input())

# Rotate the players, then print them.
