"""Practise flashcards, lowest level first."""

import json
import random
from pathlib import Path

from deck import CARDS, INSTRUCTION

DATA_FILE = Path("levels.json")
CARDS_PER_ROUND = 5
MAX_LEVEL = 3


def load_levels():
    """Return each card's level. New cards start at 0."""
    try:
        saved = dict(json.loads(DATA_FILE.read_bytes()))
    except FileNotFoundError:
        saved = {}
    except (ValueError, TypeError):
        print("The saved progress is damaged,")
        print("so every card starts afresh.\n")
        saved = {}

    levels = {}
    for front in CARDS:
        level = saved.get(front)
        is_valid = level in range(MAX_LEVEL + 1)
        levels[front] = level if is_valid else 0
    return levels


def choose_cards(levels):
    # Sorting is stable, so ties keep the shuffled order.
    fronts = list(levels)
    random.shuffle(fronts)
    fronts.sort(key=levels.get)
    return fronts[:CARDS_PER_ROUND]


def ask_card(front):
    """Return True if the answer is correct."""
    answer = input(f"\n{front}: ").strip()
    if answer.casefold() == CARDS[front].casefold():
        print("Correct!")
        return True
    print(f"The answer is: {CARDS[front]}")
    return False


def main():
    levels = load_levels()
    fronts = choose_cards(levels)
    score = 0
    print(INSTRUCTION)
    for front in fronts:
        if ask_card(front):
            score += 1
            level = levels[front] + 1
            levels[front] = min(level, MAX_LEVEL)
        else:
            levels[front] = 0
        DATA_FILE.write_text(json.dumps(levels, indent=2))

    mastered_count = list(levels.values()).count(MAX_LEVEL)
    print(f"\nScore: {score} of {len(fronts)}")
    print(f"Mastered: {mastered_count} of {len(CARDS)}")


if __name__ == "__main__":
    main()
