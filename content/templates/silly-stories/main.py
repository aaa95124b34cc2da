"""Fill a story's placeholders with the user's words."""

import random
import re
import textwrap

from stories import STORIES

MAX_WORD_LENGTH = 25


def find_placeholders(story):
    """Return each distinct {placeholder} name, sorted."""
    return sorted(set(re.findall(r"\{(\w+)\}", story)))


def ask_word(placeholder):
    label = placeholder.replace("_", " ").capitalize()
    while True:
        word = input(f"{label}: ").strip()
        if 1 <= len(word) <= MAX_WORD_LENGTH:
            return word
        print("Type a word or two. Anything goes!")


def main():
    title = random.choice(list(STORIES))
    story = STORIES[title]
    print("Give me your silliest words!")

    words = {}
    for placeholder in find_placeholders(story):
        words[placeholder] = ask_word(placeholder)

    print(f"\n{title}\n{'-' * len(title)}")
    print(textwrap.fill(story.format(**words), 40))


if __name__ == "__main__":
    main()
