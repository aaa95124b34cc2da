def find_pair(row):
    return None


# Leave the code below as it is.
print(find_pair(input("Row: ")))
