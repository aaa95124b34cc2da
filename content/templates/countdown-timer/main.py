"""Count down, redrawing a progress bar in place."""

import math
import time

MAX_MINUTES = 99
BAR_WIDTH = 28
REFRESH_SECONDS = 0.25
PRESETS = {"tea": "3", "egg": "7", "study": "25"}


def parse_seconds(text):
    """Parse "5" or "1:30", or raise ValueError."""
    minutes_text, _, seconds_text = text.partition(":")
    if "-" in text:
        raise ValueError("duration is negative")
    minutes = int(minutes_text or 0)
    seconds = int(seconds_text or 0)
    total = minutes * 60 + seconds
    if seconds > 59 or not 0 < total <= MAX_MINUTES * 60:
        raise ValueError("duration is out of range")
    return total


def ask_seconds():
    while True:
        text = input("How long? ").strip().lower()
        try:
            return parse_seconds(PRESETS.get(text, text))
        except ValueError:
            print(f"Type 0:01 to {MAX_MINUTES}:00.")


def draw_bar(remaining, total):
    filled = round((1 - remaining / total) * BAR_WIDTH)
    bar = ("#" * filled).ljust(BAR_WIDTH, ".")
    minutes, seconds = divmod(math.ceil(remaining), 60)
    # \r moves the cursor to the start of the line.
    line = f"\r{minutes:02}:{seconds:02} [{bar}]"
    print(line, end="", flush=True)


def run_countdown(total):
    # Read the clock, because sleep() can return late.
    deadline = time.monotonic() + total
    remaining = total
    while remaining > 0:
        draw_bar(remaining, total)
        time.sleep(min(REFRESH_SECONDS, remaining))
        remaining = deadline - time.monotonic()
    draw_bar(0, total)


def main():
    print("Type minutes (5), minutes and seconds")
    print("(1:30) or one of:", ", ".join(PRESETS))
    run_countdown(ask_seconds())
    print("\nTime is up!")


if __name__ == "__main__":
    main()
