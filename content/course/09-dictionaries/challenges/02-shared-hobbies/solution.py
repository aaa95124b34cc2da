first = input().split()
second = input().split()

shared = sorted(set(first) & set(second))
if len(shared) == 0:
    print("Nothing yet")
else:
    print(", ".join(shared))
