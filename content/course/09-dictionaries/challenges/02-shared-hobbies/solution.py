first = input("Yours: ").split()
second = input("Theirs: ").split()

both = set(first) & set(second)
shared = sorted(both)
if len(shared) == 0:
    print("Nothing yet")
else:
    print(", ".join(shared))
