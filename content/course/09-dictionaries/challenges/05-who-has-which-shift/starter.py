rota = {}
for i in range(int(input())):
    name, day = input().split()
    # Add the name to its day.

print(rota)
