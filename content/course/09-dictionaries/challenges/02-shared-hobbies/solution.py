first = input("Yours: ").split()
second = input("Theirs: ").split()

shared = sorted(set(first) & set(second))
if len(shared) == 0:
    print("Nothing yet")
else:
    print(", ".join(shared))
