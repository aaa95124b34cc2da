number = int(input("House number: "))
# Which side is it on?
