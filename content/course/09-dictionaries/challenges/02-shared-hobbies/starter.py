first = input().split()
second = input().split()

# Print the shared hobbies.
