def announce(place, platform):
    print("Train to", place)
    print("Go to platform", platform)


town = input("Place: ")
number = input("Platform: ")
announce(town, number)
announce(town, number)
