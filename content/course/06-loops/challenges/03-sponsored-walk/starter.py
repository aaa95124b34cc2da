count = int(input("Sponsors: "))
# Read each gift and add it on.
