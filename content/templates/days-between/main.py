"""Count the days between two dates."""

from datetime import date

# Monday is 0 and Sunday is 6.
WEEKEND_DAYS = {5, 6}


def ask_date(prompt):
    """Ask for a date. An empty answer means today."""
    while True:
        text = input(prompt).strip().replace("/", "-")
        if not text:
            return date.today()
        try:
            year, month, day = text.split("-")
            if len(year) == 4:
                return date(int(year), int(month), int(day))
        except (ValueError, OverflowError):
            pass
        print("Type a real date, like 2030-12-25.")


def count_weekdays(start, day_count):
    """Count weekdays, including start but not the end."""
    weeks, extra_days = divmod(day_count, 7)
    count = weeks * (7 - len(WEEKEND_DAYS))
    for offset in range(extra_days):
        weekday = (start.weekday() + offset) % 7
        if weekday not in WEEKEND_DAYS:
            count += 1
    return count


def format_date(day):
    return f"{day:%A} {day.day} {day:%B} {day.year}"


def main():
    print("Type dates as year-month-day.")
    print("Leave one empty to use today.")
    first = ask_date("First date: ")
    second = ask_date("Second date: ")

    start, end = sorted([first, second])
    day_count = (end - start).days
    weekday_count = count_weekdays(start, day_count)

    print(f"\nFrom {format_date(start)}")
    print(f"to   {format_date(end)}\n")
    print(f"Days:     {day_count:,}")
    print(f"Weekdays: {weekday_count:,}")
    print(f"Weeks:    {day_count / 7:,.1f}")
    print(f"Hours:    {day_count * 24:,}")


if __name__ == "__main__":
    main()
