"""Add a tip to a bill and split it fairly."""

CURRENCY = "$"
MAX_BILL = 1_000_000
MAX_PEOPLE = 100


def ask_number(prompt, minimum, maximum):
    """Ask until the answer is a number in range."""
    while True:
        try:
            number = float(input(prompt))
            if minimum <= number <= maximum:
                return number
        except ValueError:
            pass
        print(f"Type a number, {minimum} to {maximum}.")


def ask_people_count():
    while True:
        count = ask_number("People: ", 1, MAX_PEOPLE)
        if count.is_integer():
            return int(count)
        print("Whole people only, please!")


def format_money(cents):
    return f"{CURRENCY}{cents / 100:,.2f}"


def print_shares(total_cents, people_count):
    """Split total_cents without losing the remainder."""
    share, remainder = divmod(total_cents, people_count)
    if remainder == 0:
        print("Each pays:", format_money(share))
        return
    other_count = people_count - remainder
    print(f"{remainder} to pay {format_money(share + 1)}")
    print(f"{other_count} to pay {format_money(share)}")


def main():
    print("Tip calculator")
    bill = ask_number("Bill: ", 0.01, MAX_BILL)
    percent = ask_number("Tip %: ", 0, 100)
    people_count = ask_people_count()

    # Integer cents avoid float rounding errors.
    bill_cents = round(bill * 100)
    tip_cents = int(bill_cents * percent / 100 + 0.5)
    total_cents = bill_cents + tip_cents

    print()
    print("Tip:      ", format_money(tip_cents))
    print("Total:    ", format_money(total_cents))
    print_shares(total_cents, people_count)


if __name__ == "__main__":
    main()
