"""Guess a word letter by letter with limited misses."""

import random
from string import ascii_lowercase

from words import TOPICS

# Each miss removes one row from the top.
SNOWMAN = [
    "     ___",
    "   _|___|_",
    "   ( o o )",
    "   (  v  )",
    ">-(   :   )-<",
    " (    :    )",
    " (_________)",
]


def print_state(word, guesses):
    misses = sorted(guesses - set(word))
    print()
    for row in SNOWMAN[len(misses):]:
        print(row)
    print("~~~~~~~~~~~~~\n")
    for letter in word:
        print(letter if letter in guesses else "_", end=" ")
    print("\nMisses:", " ".join(misses) or "none")


def ask_letter(guesses):
    """Return a new letter, or None to quit."""
    while True:
        text = input("Letter: ").strip().lower()
        if text == "quit":
            return None
        if len(text) != 1 or text not in ascii_lowercase:
            print("Type one letter, A to Z.")
        elif text in guesses:
            print("You have already tried that one.")
        else:
            return text


def play_round(word):
    """Return the message that describes the result."""
    guesses = set()
    while True:
        print_state(word, guesses)
        if set(word) <= guesses:
            return "You saved the snowman!"
        if len(guesses - set(word)) == len(SNOWMAN):
            return "Oh no, only a puddle is left."
        letter = ask_letter(guesses)
        if letter is None:
            return "See you next time."
        guesses.add(letter)


def main():
    topic = random.choice(list(TOPICS))
    word = random.choice(TOPICS[topic])
    print("Type quit to give up.")
    print(f"Topic: {topic}")
    print(play_round(word))
    print(f"The word was {word.upper()}.")


if __name__ == "__main__":
    main()
