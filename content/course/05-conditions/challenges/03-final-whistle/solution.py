home = int(input("Home goals: "))
away = int(input("Away goals: "))
if home > away:
    print("Home win")
elif away > home:
    print("Away win")
else:
    print("Draw")
