presses = input("Presses: ")
floor = 0
# Follow each press.
print("Floor:", floor)
