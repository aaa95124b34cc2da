# This line supplies the value.
# It is explained later, in Input.
city = input("City: ")

print("See you soon!")
print("Greetings from", "city")
# print("The food is wonderful.")
