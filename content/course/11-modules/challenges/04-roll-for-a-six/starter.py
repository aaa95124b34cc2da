import random

random.seed(int(input("Seed: ")))

print(random.randint(1, 6))
