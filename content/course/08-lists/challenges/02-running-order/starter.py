acts = input("Acts: ").split()

for act in acts:
    print(act)
