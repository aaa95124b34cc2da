year = int(input("Year: "))
print(28)
