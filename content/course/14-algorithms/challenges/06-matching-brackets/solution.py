PAIRS = {")": "(", "]": "[", "}": "{"}


def is_balanced(code):
    stack = []
    for char in code:
        if char in "([{":
            stack.append(char)
        elif char in PAIRS:
            if len(stack) == 0:
                return False
            newest = stack.pop()
            if newest != PAIRS[char]:
                return False
    return len(stack) == 0


# Leave the code below as it is.
if is_balanced(input("Code: ")):
    print("Balanced")
else:
    print("Broken")
