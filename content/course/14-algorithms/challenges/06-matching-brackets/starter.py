PAIRS = {")": "(", "]": "[", "}": "{"}


def is_balanced(code):
    return False


# Leave the code below as it is.
if is_balanced(input("Code: ")):
    print("Balanced")
else:
    print("Broken")
