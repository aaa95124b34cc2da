number = int(input("House number: "))
if number % 2 == 0:
    print("right")
else:
    print("left")
