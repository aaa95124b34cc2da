"""Compare simulated dice rolls with the exact odds."""

import random
from collections import Counter

SIDES = 6
MAX_DICE = 6
MAX_ROLLS = 100_000
BAR_WIDTH = 20


def ask_integer(label, maximum):
    while True:
        try:
            number = int(input(f"{label} (1-{maximum}): "))
            if 1 <= number <= maximum:
                return number
        except ValueError:
            pass
        print(f"Type a whole number, 1 to {maximum}.")


def roll_dice(dice_count):
    faces = range(1, SIDES + 1)
    return sum(random.choices(faces, k=dice_count))


def count_combinations(dice_count):
    """Count the ways to roll each total, die by die."""
    combinations = Counter({0: 1})
    for _ in range(dice_count):
        extended = Counter()
        for total, count in combinations.items():
            for face in range(1, SIDES + 1):
                extended[total + face] += count
        combinations = extended
    return combinations


def print_chart(results, combinations):
    largest = max(results.values())
    print("\nSum Rolled   Odds")
    for total in sorted(combinations):
        observed = results[total] / results.total()
        exact = combinations[total] / combinations.total()
        length = round(results[total] / largest * BAR_WIDTH)
        bar = "#" * length
        print(f"{total:3}{observed:7.1%}{exact:7.1%} {bar}")


def main():
    dice_count = ask_integer("Dice", MAX_DICE)
    roll_count = ask_integer("Rolls", MAX_ROLLS)
    totals = [
        roll_dice(dice_count) for _ in range(roll_count)
    ]
    combinations = count_combinations(dice_count)
    print_chart(Counter(totals), combinations)

    average = sum(totals) / roll_count
    expected = dice_count * (SIDES + 1) / 2
    print(f"\nYour average:     {average:.2f}")
    print(f"Expected average: {expected:.2f}")


if __name__ == "__main__":
    main()
