page_count = int(input("Pages: "))
target = int(input("Find page: "))

low, high = 1, page_count
while low <= high:
    middle = (low + high) // 2
    print(middle, end=" ")
    if middle == target:
        break
    if middle < target:
        low = middle + 1
    else:
        high = middle - 1
print()
