line = input("Birds: ")
counts = {}

# Count the birds, then print them.
