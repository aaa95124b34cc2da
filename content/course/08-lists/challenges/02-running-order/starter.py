acts = input().split()

for act in acts:
    print(act)
