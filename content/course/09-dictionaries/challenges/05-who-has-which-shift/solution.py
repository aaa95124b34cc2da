rota = {}
for i in range(int(input())):
    name, day = input().split()
    if day not in rota:
        rota[day] = []
    rota[day].append(name)

for day, names in rota.items():
    print(day + ":", ", ".join(names))
