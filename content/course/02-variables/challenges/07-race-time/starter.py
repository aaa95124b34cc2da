# This line supplies the value.
# It is explained later, in Input.
total = int(input("Seconds: "))

# Split total into its three parts.
