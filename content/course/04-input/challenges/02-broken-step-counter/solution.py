morning = int(input("Morning: "))
afternoon = int(input("Afternoon: "))
print("Total:", morning + afternoon)
