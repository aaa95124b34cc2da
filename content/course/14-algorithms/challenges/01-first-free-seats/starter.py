def find_pair(row):
    return None


print(find_pair(input()))
