name = input("Name: ")
room = input("Room: ")
print(f"Welcome, {name}!", end=" ")
print(f"Room {room} is ready.")
