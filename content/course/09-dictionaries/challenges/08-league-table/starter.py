points = {}
for i in range(int(input())):
    home, a, away, b = input().split()
    # Award the points for this match.

print(points)
