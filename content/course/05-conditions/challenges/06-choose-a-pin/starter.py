pin = input("New PIN: ")
# Check the rules in order.
