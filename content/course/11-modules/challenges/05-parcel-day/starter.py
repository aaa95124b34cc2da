from datetime import date, timedelta

ordered = date.fromisoformat(input())
days = int(input())

print(ordered)
