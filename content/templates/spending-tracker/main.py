"""Record expenses and chart them by category."""

from collections import Counter
from datetime import date

from ledger import (
    append_expense,
    load_expenses,
    parse_cents,
)

MAX_CATEGORY_LENGTH = 12
BAR_WIDTH = 12


def ask_cents():
    while True:
        try:
            return parse_cents(input("Amount: "))
        except ValueError:
            print("Type an amount, 0.01 to 1000000.")


def ask_category():
    while True:
        category = input("Category: ").strip().lower()
        if 1 <= len(category) <= MAX_CATEGORY_LENGTH:
            return category
        print("Use one short word, like food.")


def print_month(month, totals):
    print(f"\n{month:%B %Y}")
    largest = max(totals.values())
    for category, cents in totals.most_common():
        bar = "#" * round(cents / largest * BAR_WIDTH)
        print(f"{category:12}{cents / 100:13,.2f} {bar}")
    print(f"{'TOTAL':12}{totals.total() / 100:13,.2f}")


def print_report():
    months = {}
    for day, category, cents in load_expenses():
        month = day.replace(day=1)
        totals = months.setdefault(month, Counter())
        totals[category] += cents
    if not months:
        print("Nothing yet. Choose 1 to add spending.")
    for month in sorted(months):
        print_month(month, months[month])


def main():
    while True:
        print("\n1 Add spending   2 Report")
        choice = input("Choose (empty to finish): ").strip()
        if not choice:
            break
        if choice == "1":
            cents = ask_cents()
            category = ask_category()
            append_expense(date.today(), category, cents)
            print("Saved.")
        elif choice == "2":
            print_report()
        else:
            print("Type 1 or 2.")


if __name__ == "__main__":
    main()
