from datetime import date, timedelta

ordered = date.fromisoformat(input())
days = int(input())

due = ordered + timedelta(days=days)
if due.strftime("%A") == "Sunday":
    due += timedelta(days=1)
print(due.strftime("%A"), due)
