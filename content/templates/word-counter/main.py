"""Report statistics about a piece of text."""

import re
from collections import Counter

WORDS_PER_MINUTE = 220
TOP_WORD_COUNT = 5
BAR_WIDTH = 16
# Words that are too common to be worth charting.
STOP_WORDS = set("""
    a an and are as at be but by for i in is it of on
    or that the this to was with you
""".split())


def ask_text():
    print("Type or paste your text.")
    print("Finish with two empty lines.")
    lines = []
    while lines[-2:] != ["", ""]:
        lines.append(input().strip())
    return "\n".join(lines).strip()


def find_words(text):
    """Return lowercase words. "Don't" is one word."""
    return re.findall(r"\w+(?:['’.-]\w+)*", text.lower())


def count_sentences(text):
    parts = re.split(r"[.!?]+(?:\s|$)", text)
    return sum(1 for part in parts if find_words(part))


def print_top_words(words):
    counts = Counter(
        word for word in words if word not in STOP_WORDS
    )
    print()
    for word, count in counts.most_common(TOP_WORD_COUNT):
        bar = "#" * min(count, BAR_WIDTH)
        print(f"{word[:16]:16}{count:5} {bar}")


def main():
    text = ask_text()
    while not find_words(text):
        print("I found no words in that.\n")
        text = ask_text()

    words = find_words(text)
    seconds = round(len(words) / WORDS_PER_MINUTE * 60)
    print(f"Words:      {len(words)}")
    print(f"Different:  {len(set(words))}")
    print(f"Characters: {len(text)}")
    print(f"Sentences:  {count_sentences(text)}")
    print(f"Reading:    {seconds // 60}m {seconds % 60}s")
    print_top_words(words)


if __name__ == "__main__":
    main()
