"""`textinput` and `numinput`, asked through `input()` because the app has no Tk dialogs."""

import math


def ask_text(title: str, prompt: str) -> str | None:
    try:
        return input(f"{str(prompt or title).rstrip()} ")
    except EOFError:
        return None


def ask_number(
    title: str, prompt: str, default: float | None, minimum: float | None, maximum: float | None
) -> float | None:
    """Ask until the answer is valid. An empty answer gives `default`."""
    question = prompt if default is None else f"{str(prompt).rstrip()} [{default}]"
    while (answer := ask_text(title, question)) is not None:
        if not answer.strip():
            return None if default is None else float(default)
        number = _parse_number(answer)
        if number is None:
            print("Please enter a number.")
        elif minimum is not None and number < minimum:
            print(f"Please enter {minimum} or more.")
        elif maximum is not None and number > maximum:
            print(f"Please enter {maximum} or less.")
        else:
            return number
    return None


def _parse_number(text: str) -> float | None:
    try:
        number = float(text)
    except ValueError:
        return None
    return number if math.isfinite(number) else None
