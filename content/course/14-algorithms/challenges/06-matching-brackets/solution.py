PAIRS = {")": "(", "]": "[", "}": "{"}


def is_balanced(code):
    stack = []
    for char in code:
        if char in "([{":
            stack.append(char)
        elif char in PAIRS:
            if len(stack) == 0:
                return False
            if stack.pop() != PAIRS[char]:
                return False
    return len(stack) == 0


if is_balanced(input()):
    print("Balanced")
else:
    print("Broken")
