pin = input("New PIN: ")
if len(pin) != 4:
    print("Use 4 digits")
elif not pin.isdigit():
    print("Digits only")
elif pin == "1234" or pin == pin[0] * 4:
    print("Too easy")
else:
    print("PIN saved")
