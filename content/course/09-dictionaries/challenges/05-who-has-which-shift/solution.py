rota = {}
for i in range(int(input("Shifts: "))):
    line = input("Name and day: ")
    name, day = line.split()
    if day not in rota:
        rota[day] = []
    rota[day].append(name)

for day, names in rota.items():
    print(day + ":", ", ".join(names))
