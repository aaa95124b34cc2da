from datetime import date

year = int(input("Year: "))

# Check the 13th of every month.
