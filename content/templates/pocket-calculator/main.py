"""A calculator that accepts whole expressions."""

import math

from evaluator import FUNCTIONS, evaluate_text

MAX_LENGTH = 200


def print_help():
    print("Operators: + - * / % ^ and brackets")
    print("Functions:", " ".join(FUNCTIONS))
    print("Names:     pi e ans")
    print("Leave it empty to finish.")


def print_result(text, variables):
    """Evaluate text and store the result as "ans"."""
    try:
        result = evaluate_text(text, variables)
    except ZeroDivisionError:
        print("You can't divide by zero.")
    except OverflowError:
        print("That number is too big.")
    except SyntaxError:
        print("I can't read that. Try 2 * (3 + 4).")
    except ValueError:
        print("That has no real answer.")
    else:
        variables["ans"] = result
        print(f"= {result:z.12g}")


def main():
    variables = {"pi": math.pi, "e": math.e, "ans": 0.0}
    print_help()
    while True:
        text = input("\n> ").strip()
        if not text:
            break
        if len(text) > MAX_LENGTH:
            print("Try a shorter sum.")
        else:
            print_result(text, variables)


if __name__ == "__main__":
    main()
