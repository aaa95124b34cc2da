record = input("Record: ")
best = 0
current = 0
for day in record:
    if day == "Y":
        current += 1
    else:
        current = 0
    best = max(best, current)
print("Best:", best)
print("Current:", current)
