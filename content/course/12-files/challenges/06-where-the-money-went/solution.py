import csv

with open("bank.csv", "w") as f:
    f.write("shop,kind,cost\n")
    count = int(input("Rows: "))
    for i in range(count):
        f.write(input("Row: ") + "\n")

totals = {}
with open("bank.csv", newline="") as f:
    for row in csv.DictReader(f):
        kind = row["kind"]
        so_far = totals.get(kind, 0)
        cost = float(row["cost"])
        totals[kind] = so_far + cost

for kind in sorted(totals):
    print(f"{kind}: {totals[kind]:.2f}")
