# Read the two whole numbers.

print("[..........] 0%")
