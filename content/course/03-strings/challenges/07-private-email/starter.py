# This line supplies the value.
# It is explained later, in Input.
email = input("Email: ")

# Start by finding the @.
print(email)
