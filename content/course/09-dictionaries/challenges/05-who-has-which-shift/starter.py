rota = {}
for i in range(int(input("Shifts: "))):
    line = input("Name and day: ")
    name, day = line.split()
    # Add the name to its day.

print(rota)
