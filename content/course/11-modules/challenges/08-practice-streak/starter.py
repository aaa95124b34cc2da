from datetime import date, timedelta

pieces = input("Dates: ").split()

# Find the longest streak.
