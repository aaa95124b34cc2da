def get_total(code):
    """Return the weighted digit sum."""
    return 0


def is_valid(code):
    """Return True for a good code."""
    return False


# Leave the code below as it is.
if is_valid(input("Barcode: ")):
    print("Beep!")
else:
    print("Scan again")
