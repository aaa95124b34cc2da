from datetime import date, timedelta

pieces = input().split()

# Find the longest streak.
