"""Estimate and draw the phase of the moon."""

import math
from datetime import date, datetime, time, timedelta

LUNAR_MONTH = timedelta(days=29.530588853)
REFERENCE_NEW_MOON = datetime(2000, 1, 6, 14, 20)
MIN_YEAR = 1600
MAX_YEAR = 2400
RADIUS = 6
IS_SOUTHERN_HEMISPHERE = False
PHASE_NAMES = [
    "New moon", "Waxing crescent",
    "First quarter", "Waxing gibbous",
    "Full moon", "Waning gibbous",
    "Last quarter", "Waning crescent",
]


def ask_date():
    while True:
        text = input("Date (empty for today): ").strip()
        if not text:
            return date.today()
        try:
            day = date.fromisoformat(text)
        except ValueError:
            print("Type a real date, like 1969-07-20.")
            continue
        if MIN_YEAR <= day.year <= MAX_YEAR:
            return day
        print(f"Choose a year, {MIN_YEAR} to {MAX_YEAR}.")


def calculate_phase(moment):
    """Return the cycle fraction: 0 is new, 0.5 full."""
    return (moment - REFERENCE_NEW_MOON) / LUNAR_MONTH % 1


def is_lit(x, half_width, phase):
    boundary = half_width * math.cos(phase * math.tau)
    return x > boundary if phase < 0.5 else x < -boundary


def draw_moon(phase):
    for row in range(-RADIUS, RADIUS + 1):
        half_width = math.sqrt((RADIUS + 0.5) ** 2 - row**2)
        line = ""
        # A character is half as wide as it is tall.
        for column in range(-2 * RADIUS, 2 * RADIUS + 1):
            x = column / 2
            if abs(x) > half_width:
                line += " "
            elif is_lit(x, half_width, phase):
                line += "@"
            else:
                line += "."
        if IS_SOUTHERN_HEMISPHERE:
            line = line[::-1]
        print(line.center(36))


def main():
    print("Type a date as year-month-day.")
    noon = datetime.combine(ask_date(), time(12))
    phase = calculate_phase(noon)
    name = PHASE_NAMES[round(phase * 8) % 8]
    lit_fraction = (1 - math.cos(phase * math.tau)) / 2

    print()
    draw_moon(phase)
    print(f"\n{name}, {lit_fraction:.0%} lit")
    for label, target in (("full", 0.5), ("new", 0)):
        moment = noon + LUNAR_MONTH * ((target - phase) % 1)
        print(f"Next {label} moon: about {moment:%d %b %Y}")


if __name__ == "__main__":
    main()
