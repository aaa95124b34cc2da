import csv

with open("bank.csv", "w") as f:
    f.write("shop,kind,cost\n")
    for i in range(int(input())):
        f.write(input() + "\n")

# Read bank.csv and total each kind.
