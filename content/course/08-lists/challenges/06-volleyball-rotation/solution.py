players = input().split()
turns = int(input())

for turn in range(turns):
    players.insert(0, players.pop())
print(" ".join(players))
