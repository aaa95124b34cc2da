morning = input("Morning: ")
afternoon = input("Afternoon: ")
print("Total:", morning + afternoon)
