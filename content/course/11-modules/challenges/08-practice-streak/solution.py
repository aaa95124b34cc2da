from datetime import date, timedelta

pieces = input("Dates: ").split()

days = set()
for piece in pieces:
    try:
        day = date.fromisoformat(piece)
    except ValueError:
        continue
    days.add(day)

best_length = 0
best_start = None
for start in sorted(days):
    day = start
    while day in days:
        day += timedelta(days=1)
    length = (day - start).days
    if length > best_length:
        best_length = length
        best_start = start

if best_length == 0:
    print("No streak")
else:
    print(best_length, "from", best_start)
