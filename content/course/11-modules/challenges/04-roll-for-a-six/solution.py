import random

random.seed(int(input("Seed: ")))

roll = 0
while roll != 6:
    roll = random.randint(1, 6)
    print(roll, end=" ")
print()
