from datetime import date

year = int(input("Year: "))

for month in range(1, 13):
    day = date(year, month, 13)
    if day.strftime("%A") == "Friday":
        print(day.strftime("%B"))
