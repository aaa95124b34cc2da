"""Store expenses as CSV rows: date, category, amount."""

import csv
from datetime import date
from pathlib import Path

DATA_FILE = Path("spending.csv")
MAX_AMOUNT = 1_000_000


def parse_cents(text):
    amount = float(text)
    if not 0.01 <= amount <= MAX_AMOUNT:
        raise ValueError(f"amount out of range: {amount}")
    return round(amount * 100)


def read_data():
    if not DATA_FILE.exists():
        return ""
    return DATA_FILE.read_text("utf-8-sig", "replace")


def parse_line(line):
    day, category, amount = next(csv.reader([line]))
    cents = parse_cents(amount)
    return date.fromisoformat(day), category, cents


def load_expenses():
    """Return the valid rows and report the corrupt ones."""
    expenses = []
    lines = read_data().splitlines()
    for number, line in enumerate(lines, start=1):
        if not line.strip():
            continue
        try:
            expenses.append(parse_line(line))
        except (ValueError, csv.Error):
            print(f"Skipped damaged line {number}.")
    return expenses


def append_expense(day, category, cents):
    data = read_data()
    row = [day, category, f"{cents / 100:.2f}"]
    with DATA_FILE.open("a", encoding="utf-8") as file:
        # Do not join the row to an unterminated line.
        if data and not data.endswith("\n"):
            file.write("\n")
        csv.writer(file, lineterminator="\n").writerow(row)
