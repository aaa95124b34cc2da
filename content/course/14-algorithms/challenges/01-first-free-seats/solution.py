def find_pair(row):
    for i in range(len(row) - 1):
        if row[i] + row[i + 1] == "..":
            return i
    return None


# Leave the code below as it is.
print(find_pair(input("Row: ")))
