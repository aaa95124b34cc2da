line = input()
counts = {}

# Count the birds, then print them.
