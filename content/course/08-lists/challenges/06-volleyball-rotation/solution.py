players = input("Players: ").split()
turns = int(input("Turns: "))

for turn in range(turns):
    players.insert(0, players.pop())
print(" ".join(players))
