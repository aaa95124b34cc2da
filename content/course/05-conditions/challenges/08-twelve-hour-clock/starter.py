hour = int(input("Hour: "))
minute = int(input("Minute: "))
print(f"{hour}:{minute}")
