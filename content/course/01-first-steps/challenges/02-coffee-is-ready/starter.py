# This line supplies the value.
# It is explained later, in Input.
name = input("Name: ")

# Print the three lines here.
