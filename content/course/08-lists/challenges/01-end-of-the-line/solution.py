stops = input("Stops: ").split()

print("From", stops[0])
print("To", stops[-1])
print("Stops:", len(stops))
