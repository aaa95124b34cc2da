def get_total(code):
    """Return the weighted digit sum."""
    total = 0
    weight = 1
    for digit in code[::-1]:
        total += int(digit) * weight
        if weight == 1:
            weight = 3
        else:
            weight = 1
    return total


def is_valid(code):
    """Return True for a good code."""
    length = len(code)
    if length != 8 and length != 13:
        return False
    if not code.isdigit():
        return False
    return get_total(code) % 10 == 0


if is_valid(input("Barcode: ")):
    print("Beep!")
else:
    print("Scan again")
