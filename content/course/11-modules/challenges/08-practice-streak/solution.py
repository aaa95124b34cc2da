from datetime import date, timedelta

pieces = input("Dates: ").split()

days = set()
for piece in pieces:
    try:
        day = date.fromisoformat(piece)
    except ValueError:
        continue
    days.add(day)

longest = 0
best_start = None
for start in sorted(days):
    day = start
    while day in days:
        day += timedelta(days=1)
    length = (day - start).days
    if length > longest:
        longest = length
        best_start = start

if longest == 0:
    print("No streak")
else:
    print(longest, "from", best_start)
