weed = int(input("Weed area: "))
pond = int(input("Pond area: "))
days = 0
while weed < pond:
    weed *= 2
    days += 1
print("Days:", days)
