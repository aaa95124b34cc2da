done = int(input("Downloaded: "))
total = int(input("In all: "))

percent = done * 100 // total
filled = percent // 10
bar = "#" * filled + "." * (10 - filled)
print(f"[{bar}] {percent}%")
