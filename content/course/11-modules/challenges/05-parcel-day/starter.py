from datetime import date, timedelta

text = input("Order date: ")
ordered = date.fromisoformat(text)
days = int(input("Days: "))

print(ordered)
