def check_name(name):
    # Raise an error for a bad name.
    return None


# Leave the code below as it is.
username = input("Username: ")
try:
    check_name(username)
    print("Welcome,", username)
except ValueError as error:
    print("Refused:", error)
