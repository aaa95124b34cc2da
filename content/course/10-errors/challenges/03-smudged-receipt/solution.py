pieces = input("Prices: ").split()
total = 0
skipped = 0

for piece in pieces:
    try:
        total += float(piece)
    except ValueError:
        skipped += 1

print(f"Total: {total:.2f}")
print("Skipped:", skipped)
