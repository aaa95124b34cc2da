pieces = input("Prices: ").split()
total = 0
skipped = 0

# Add up the prices that you can read.
