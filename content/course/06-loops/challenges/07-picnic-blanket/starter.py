rows = int(input("Rows: "))
columns = int(input("Columns: "))
for row in range(rows):
    print("#" * columns)
