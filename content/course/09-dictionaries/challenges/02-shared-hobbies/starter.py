first = input("Yours: ").split()
second = input("Theirs: ").split()

# Print the shared hobbies.
