record = input("Record: ")
# This counts every Y, not a streak.
print("Best:", record.count("Y"))
