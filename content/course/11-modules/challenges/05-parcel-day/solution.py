from datetime import date, timedelta

text = input("Order date: ")
ordered = date.fromisoformat(text)
days = int(input("Days: "))

due = ordered + timedelta(days=days)
if due.strftime("%A") == "Sunday":
    due += timedelta(days=1)
print(due.strftime("%A"), due)
