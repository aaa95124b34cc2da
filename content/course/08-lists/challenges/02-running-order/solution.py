acts = input("Acts: ").split()

if len(acts) == 0:
    print("No acts")
for number, act in enumerate(acts, 1):
    print(f"{number}. {act}")
