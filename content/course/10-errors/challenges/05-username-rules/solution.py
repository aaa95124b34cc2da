def check_name(name):
    if len(name) < 3:
        raise ValueError("too short")
    if len(name) > 12:
        raise ValueError("too long")
    if " " in name:
        raise ValueError("has a space")


# Leave the code below as it is.
username = input("Username: ")
try:
    check_name(username)
    print("Welcome,", username)
except ValueError as error:
    print("Refused:", error)
