"""Track a daily habit on a calendar."""

import calendar
from datetime import date
from pathlib import Path

HABIT = "practise Python"
DATA_FILE = Path("habit.txt")


def load_days():
    """Return the logged dates as a set of day numbers."""
    days = set()
    if not DATA_FILE.exists():
        return days
    text = DATA_FILE.read_text("utf-8-sig", "replace")
    for entry in text.split():
        try:
            days.add(date.fromisoformat(entry).toordinal())
        except ValueError:
            print("Skipped a damaged date in the file.")
    return days


def save_day(day):
    with DATA_FILE.open("a") as file:
        file.write(f"\n{day}")


def ask_yes_or_no(question):
    while True:
        answer = input(f"{question} (y/n): ")
        answer = answer.strip().lower()
        if answer in ("y", "yes", "n", "no"):
            return answer.startswith("y")
        print("Type y or n.")


def count_streak(days, last_day):
    """Count the consecutive days that end on last_day."""
    length = 0
    while last_day - length in days:
        length += 1
    return length


def print_calendar(days, today):
    print(f"\n{today:%B %Y}")
    print(" Mo   Tu   We   Th   Fr   Sa   Su")
    weeks = calendar.Calendar().monthdatescalendar(
        today.year, today.month
    )
    for week in weeks:
        line = ""
        for day in week:
            if day.month != today.month:
                line += "     "
            elif day.toordinal() in days:
                line += f"[{day.day:2}] "
            else:
                line += f" {day.day:2}  "
        print(line)


def main():
    days = load_days()
    today = date.today()
    day_number = today.toordinal()
    if day_number in days:
        print("Today is already ticked off!")
    elif ask_yes_or_no(f"Did you {HABIT} today?"):
        save_day(today)
        days.add(day_number)

    print_calendar(days, today)
    # Yesterday's streak is valid until today ends.
    current = count_streak(days, day_number)
    current = current or count_streak(days, day_number - 1)
    streaks = [count_streak(days, day) for day in days]
    print(f"\nCurrent streak: {current}")
    print(f"Best streak:    {max(streaks, default=0)}")


if __name__ == "__main__":
    main()
