name = input("Name: ")
seat = input("Seat: ")
home = input("From: ")
away = input("To: ")

print("Passenger:", name, end=" ")
print("(seat ", seat, ")", sep="")
print("Route:", end=" ")
print(home, away, home, sep=" -> ")
