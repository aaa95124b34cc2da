# This line supplies the value.
# It is explained later, in Input.
name = input("Name: ")

# Add the name to this greeting.
print("Hello")
