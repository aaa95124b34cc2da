"""Solve and plot a*x**2 + b*x + c = 0."""

import math

MIN_SIZE = 0.000001
MAX_SIZE = 1_000_000
GRAPH_COLUMNS = 33
GRAPH_ROWS = 11


def ask_coefficient(name):
    while True:
        try:
            value = float(input(f"{name} = "))
        except ValueError:
            print("Type a number, such as -2.5.")
            continue
        if value == 0 or MIN_SIZE <= abs(value) <= MAX_SIZE:
            return value
        print("That number is too big or too small.")


def print_roots(a, b, c):
    centre = -b / (2 * a)
    # isclose allows for float rounding errors.
    if math.isclose(b * b, 4 * a * c):
        print(f"One root: x = {centre:zg}")
        return

    discriminant = b * b - 4 * a * c
    root = math.sqrt(abs(discriminant))
    if discriminant > 0:
        # This form stays accurate when b is very large.
        q = -(b + math.copysign(root, b)) / 2
        print("Two roots:")
        for x in sorted([q / a, c / q]):
            print(f"  x = {x:zg}")
    else:
        imaginary = root / abs(2 * a)
        print("Two complex roots:")
        print(f"  x = {centre:zg} + {imaginary:g}i")
        print(f"  x = {centre:zg} - {imaginary:g}i")


def print_graph(a, turning_y):
    """Plot the curve, scaled to include the x axis."""
    height = math.copysign(3 * abs(turning_y) or 1, a)
    y_values = []
    for column in range(GRAPH_COLUMNS):
        offset = 2 * column / (GRAPH_COLUMNS - 1) - 1
        y_values.append(turning_y + height * offset**2)

    top = max(0, *y_values)
    step = (top - min(0, *y_values)) / (GRAPH_ROWS - 1)
    for row in range(GRAPH_ROWS):
        blank = "-" if row == round(top / step) else " "
        line = ""
        for y in y_values:
            is_on_curve = round((top - y) / step) == row
            line += "*" if is_on_curve else blank
        print(line)


def main():
    print("Solve ax² + bx + c = 0")
    a = ask_coefficient("a")
    while a == 0:
        print("With a = 0 it is a line, not a curve.")
        a = ask_coefficient("a")
    b = ask_coefficient("b")
    c = ask_coefficient("c")

    x = -b / (2 * a)
    y = c - b * b / (4 * a)
    print()
    print_roots(a, b, c)
    print(f"Turning point:\n  ({x:zg}, {y:zg})\n")
    print_graph(a, y)


if __name__ == "__main__":
    main()
