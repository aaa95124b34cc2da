"""Encrypt and decrypt with the Vigenère cipher."""

import textwrap
from string import ascii_letters, ascii_lowercase

# Menu choices: 1 shifts forwards and 2 shifts back.
DIRECTIONS = {"1": 1, "2": -1}


def shift_letter(letter, offset):
    """Shift letter by offset, wrapping from z to a."""
    index = ascii_lowercase.index(letter.lower())
    shifted = ascii_lowercase[(index + offset) % 26]
    return shifted.upper() if letter.isupper() else shifted


def apply_cipher(message, keyword, direction):
    """Shift each letter by the next keyword letter."""
    result = ""
    letter_count = 0
    for character in message:
        if character in ascii_letters:
            key = keyword[letter_count % len(keyword)]
            offset = ascii_lowercase.index(key) * direction
            result += shift_letter(character, offset)
            letter_count += 1
        else:
            result += character
    return result


def ask_keyword():
    while True:
        keyword = input("Keyword: ").strip().lower()
        if keyword.isascii() and keyword.isalpha():
            return keyword
        print("Use one word, with letters A to Z.")


def ask_message():
    while True:
        message = input("Message: ").strip()
        if message:
            return message
        print("Type at least one letter.")


def main():
    while True:
        print("\n1 Scramble   2 Unscramble")
        choice = input("Choose (empty to finish): ").strip()
        if not choice:
            break
        if choice not in DIRECTIONS:
            print("Type 1 or 2.")
            continue
        keyword = ask_keyword()
        result = apply_cipher(
            ask_message(), keyword, DIRECTIONS[choice]
        )
        print(textwrap.fill(result, 40))


if __name__ == "__main__":
    main()
