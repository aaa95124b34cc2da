city = input("City: ")

print("Greetings from", city)
print("The food is wonderful.")
print("See you soon!")
