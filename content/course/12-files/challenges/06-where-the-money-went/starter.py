import csv

with open("bank.csv", "w") as f:
    f.write("shop,kind,cost\n")
    count = int(input("Rows: "))
    for i in range(count):
        f.write(input("Row: ") + "\n")

# Read bank.csv and total each kind.
