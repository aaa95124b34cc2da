last = int(input("Count to: "))
for number in range(1, last):
    print(number)
