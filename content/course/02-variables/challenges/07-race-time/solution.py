total = int(input("Seconds: "))

hours = total // 3600
rest = total % 3600
minutes = rest // 60
seconds = rest % 60
print(hours, "h", end=" ")
print(minutes, "min", seconds, "s")
