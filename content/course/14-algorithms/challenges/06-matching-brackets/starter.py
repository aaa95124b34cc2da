PAIRS = {")": "(", "]": "[", "}": "{"}


def is_balanced(code):
    return False


if is_balanced(input()):
    print("Balanced")
else:
    print("Broken")
