first = int(input("Quote 1: "))
second = int(input("Quote 2: "))
third = int(input("Quote 3: "))

total = first + second + third
lowest = min(first, second, third)
highest = max(first, second, third)
print(total - lowest - highest)
