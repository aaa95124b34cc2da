time = input("Departure: ")
journey = int(input("Minutes: "))

colon = time.find(":")
hour = int(time[:colon])
minute = int(time[colon + 1:])

total = hour * 60 + minute + journey
total = total % (24 * 60)
print(f"{total // 60:02}:{total % 60:02}")
