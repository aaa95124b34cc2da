"""Translate between text and Morse code."""

import textwrap

from alphabet import CHARACTERS, CODES

LINE_WIDTH = 40


def encode_text(text):
    codes = []
    for character in " ".join(text.upper().split()):
        if character not in CODES:
            raise ValueError(f"No code for {character}")
        codes.append(CODES[character])
    return " ".join(codes)


def decode_morse(morse):
    text = ""
    for code in morse.replace("/", " / ").split():
        if code not in CHARACTERS:
            raise ValueError(f"No letter for {code[:12]}")
        text += CHARACTERS[code]
    return text


def translate_message(message):
    # Phone keyboards replace ..., -- and apostrophes.
    message = message.replace("…", "...")
    message = message.replace("—", "--").replace("’", "'")
    if set(message) <= set(".-/ "):
        return decode_morse(message)
    return encode_text(message)


def main():
    print("Type text, or Morse with spaces between")
    print("letters and / between words.")
    print("Leave it empty to finish.")
    while True:
        message = input("\nMessage: ").strip()
        if not message:
            break
        try:
            result = translate_message(message)
        except ValueError as error:
            print(error)
        else:
            print(textwrap.fill(result, LINE_WIDTH))


if __name__ == "__main__":
    main()
