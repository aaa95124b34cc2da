words = input("Volumes: ").split()
row = [int(word) for word in words]
swap_count = 0

swapped = True
while swapped:
    swapped = False
    for i in range(len(row) - 1):
        a, b = row[i], row[i + 1]
        if a > b:
            row[i], row[i + 1] = b, a
            swap_count += 1
            swapped = True

print(swap_count)
