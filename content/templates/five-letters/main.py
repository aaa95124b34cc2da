"""Find a five-letter word from per-letter clues."""

import random
from string import ascii_uppercase

from words import WORDS

MAX_GUESSES = 6
# ANSI colour codes. The brackets work without colour.
STYLES = {
    "correct": "\033[32m[{}]\033[0m",
    "present": "\033[33m({})\033[0m",
    "absent": " {} ",
}


def score_guess(guess, secret):
    """Return a key of STYLES for each letter of guess."""
    pairs = list(zip(guess, secret))
    # Each letter of secret can be matched only once.
    unmatched = [b for a, b in pairs if a != b]
    clues = []
    for letter, secret_letter in pairs:
        if letter == secret_letter:
            clues.append("correct")
        elif letter in unmatched:
            unmatched.remove(letter)
            clues.append("present")
        else:
            clues.append("absent")
    return clues


def print_guesses(guesses, secret):
    print()
    for guess in guesses:
        clues = score_guess(guess, secret)
        for letter, clue in zip(guess, clues):
            print(STYLES[clue].format(letter), end="")
        print()
    unused = set(ascii_uppercase) - set("".join(guesses))
    print("\nUnused:", "".join(sorted(unused)))


def ask_guess(number, length):
    """Return an uppercase guess, or None to quit."""
    while True:
        text = input(f"Guess {number}: ").strip().upper()
        if text == "QUIT":
            return None
        is_word = text.isascii() and text.isalpha()
        if is_word and len(text) == length:
            return text
        print(f"Type a word of {length} letters.")


def main():
    secret = random.choice(WORDS).upper()
    print(STYLES["correct"].format("A"), "right spot")
    print(STYLES["present"].format("B"), "wrong spot")
    print(STYLES["absent"].format("C"), "not in the word")
    print("Type quit to give up.\n")

    guesses = []
    for number in range(1, MAX_GUESSES + 1):
        guess = ask_guess(number, len(secret))
        if guess is None:
            break
        guesses.append(guess)
        print_guesses(guesses, secret)
        if guess == secret:
            print(f"Solved in {number}!")
            return
    print(f"The word was {secret}.")


if __name__ == "__main__":
    main()
