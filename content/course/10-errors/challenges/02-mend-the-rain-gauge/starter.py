readings = input("Rainfall: ").split()
total = 0
dry_days = 0

for i in range(1, len(readings)):
    rain = int(readings[i])
    total += rain
    if rain == 0:
        dry_days = 1

print("Total:", total)
print("Dry days:", dry_days)
