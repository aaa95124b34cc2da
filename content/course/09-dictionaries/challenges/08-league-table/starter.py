points = {}
for i in range(int(input("Matches: "))):
    line = input("Match: ")
    home, a, away, b = line.split()
    # Award the points for this match.

print(points)
