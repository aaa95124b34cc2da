email = input("Email: ")

at = email.find("@")
stars = "*" * (at - 2)
print(email[0] + stars + email[at - 1:])
