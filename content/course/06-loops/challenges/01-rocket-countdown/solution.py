start = int(input("Count from: "))
for second in range(start, 0, -1):
    print(second)
print("Lift off!")
