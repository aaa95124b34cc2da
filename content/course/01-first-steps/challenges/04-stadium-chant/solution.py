team = input("Team: ")

print(team, team, team, sep="-")
print("Come on", team)
