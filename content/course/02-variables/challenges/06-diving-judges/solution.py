first = int(input("Judge 1: "))
second = int(input("Judge 2: "))
third = int(input("Judge 3: "))

total = first + second + third
lowest = min(first, second, third)
highest = max(first, second, third)
print(total - lowest - highest)
