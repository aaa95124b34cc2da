weed = int(input("Weed area: "))
pond = int(input("Pond area: "))
days = 0
# Let the weed grow.
print("Days:", days)
