time = input("Departure: ")
journey = int(input("Minutes: "))

colon = time.find(":")
hour = int(time[:colon])
minute = int(time[colon + 1:])

total = hour * 60 + minute + journey
total = total % (24 * 60)
hour = total // 60
minute = total % 60
print(f"{hour:02}:{minute:02}")
