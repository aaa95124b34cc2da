points = {}
for i in range(int(input("Matches: "))):
    line = input("Match: ")
    home, a, away, b = line.split()
    for team in [home, away]:
        if team not in points:
            points[team] = 0
    if int(a) > int(b):
        points[home] += 3
    elif int(a) < int(b):
        points[away] += 3
    else:
        points[home] += 1
        points[away] += 1

table = sorted(
    points,
    key=lambda t: (-points[t], t),
)
for team in table:
    print(team, points[team])
