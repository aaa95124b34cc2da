track = int(input("Track: "))
title = input("Title: ")
seconds = int(input("Seconds: "))

number = f"{track:02}"
name = f"{title[:12]:<12}"
minutes = seconds // 60
length = f"{minutes}:{seconds % 60:02}"
print(number, name, length)
