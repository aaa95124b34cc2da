"""Calculate the mark needed to reach each grade."""

import math

# The minimum overall percentage for each grade.
GRADES = {"A": 90, "B": 80, "C": 70, "D": 60}


def ask_percent(prompt, maximum):
    """Return a number up to maximum, or None if empty."""
    while True:
        text = input(prompt).strip().removesuffix("%")
        if not text:
            return None
        try:
            percent = float(text)
            if 0 <= percent <= maximum:
                return percent
        except ValueError:
            pass
        print(f"Type a number from 0 to {maximum:g}.")


def ask_marks():
    """Return the points earned and the weight left."""
    points = 0
    weight_left = 100
    while weight_left > 0:
        mark = ask_percent("\nMark %: ", 100)
        if mark is None:
            break
        weight = ask_percent("Counts for %: ", weight_left)
        if not weight:
            print("It counts for nothing, so I skip it.")
            continue
        points += mark * weight / 100
        weight_left = round(weight_left - weight, 6)
    return points, weight_left


def describe_target(target, points, weight_left):
    missing_points = round(target - points, 6)
    if missing_points <= 0:
        return "already yours"
    if missing_points > weight_left:
        return "out of reach"
    mark = round(missing_points / weight_left * 100, 6)
    # Round up, so that the printed mark is sufficient.
    return f"you need {math.ceil(mark * 10) / 10}%"


def main():
    print("Enter each mark you have so far.")
    print("Leave the mark empty to finish.")
    points, weight_left = ask_marks()
    if weight_left < 100:
        average = points / (100 - weight_left) * 100
        print(f"\nAverage so far: {average:.1f}%")
    print(f"Still to come:  {weight_left:g}%\n")
    for grade, target in GRADES.items():
        text = describe_target(target, points, weight_left)
        print(f"{grade} ({target}%): {text}")


if __name__ == "__main__":
    main()
