count = int(input("Sponsors: "))
total = 0
for sponsor in range(count):
    total += int(input("Gift: "))
print("Raised:", total)
