start = int(input("Count from: "))
# Count down here.
print("Lift off!")
