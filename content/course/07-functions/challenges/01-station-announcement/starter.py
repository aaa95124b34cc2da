def announce(place, platform):
    print("Train to")


# Leave the code below as it is.
town = input("Place: ")
number = input("Platform: ")
announce(town, number)
announce(town, number)
