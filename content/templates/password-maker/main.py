"""Generate cryptographically random passwords."""

import math
import secrets

MIN_LENGTH = 8
MAX_LENGTH = 40
DEFAULT_LENGTH = 16
PASSWORD_COUNT = 5

# The ambiguous l, I, 1, O and 0 are omitted.
LOWERCASE = "abcdefghijkmnopqrstuvwxyz"
UPPERCASE = "ABCDEFGHJKLMNPQRSTUVWXYZ"
DIGITS = "23456789"
SYMBOLS = "!#$%&*+-=?@"


def ask_length():
    while True:
        text = input(f"Length (empty: {DEFAULT_LENGTH}): ")
        try:
            length = int(text.strip() or DEFAULT_LENGTH)
            if MIN_LENGTH <= length <= MAX_LENGTH:
                return length
        except ValueError:
            pass
        print(f"Choose {MIN_LENGTH} to {MAX_LENGTH}.")


def ask_yes_or_no(question):
    while True:
        answer = input(f"{question} (y/n): ")
        answer = answer.strip().lower()
        if answer in ("y", "yes", "n", "no"):
            return answer.startswith("y")
        print("Type y or n.")


def generate_password(length, groups):
    """Retry until every character group is present."""
    alphabet = "".join(groups)
    while True:
        password = "".join(
            secrets.choice(alphabet) for _ in range(length)
        )
        characters = set(password)
        if all(characters & set(group) for group in groups):
            return password


def rate_strength(length, groups):
    """Rate by entropy. Each bit doubles the guesses."""
    bits = length * math.log2(len("".join(groups)))
    if bits >= 90:
        return "very strong"
    if bits >= 65:
        return "strong"
    return "fair (longer is safer)"


def main():
    length = ask_length()
    groups = [LOWERCASE, UPPERCASE, DIGITS]
    if ask_yes_or_no("Include symbols?"):
        groups.append(SYMBOLS)

    print("\nPick one:\n")
    for _ in range(PASSWORD_COUNT):
        print(generate_password(length, groups))
    print("\nStrength:", rate_strength(length, groups))


if __name__ == "__main__":
    main()
