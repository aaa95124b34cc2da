from datetime import date

year = int(input())

# Check the 13th of every month.
