hour = int(input("Hour: "))
minute = int(input("Minute: "))
is_hour = 0 <= hour <= 23
is_minute = 0 <= minute <= 59

if not (is_hour and is_minute):
    print("Invalid time")
else:
    if hour < 12:
        half = "am"
    else:
        half = "pm"
    hour = hour % 12
    if hour == 0:
        hour = 12
    print(f"{hour}:{minute:02} {half}")
