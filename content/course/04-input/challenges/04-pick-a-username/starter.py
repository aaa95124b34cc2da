first = input("First name: ")
# Read the other two answers.
