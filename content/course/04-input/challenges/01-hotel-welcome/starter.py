name = input("Name: ")
# Ask for the room, then greet them.
