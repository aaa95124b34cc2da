"""Calculate the payments on a fixed-rate loan."""

MAX_AMOUNT = 100_000_000
MAX_YEARS = 50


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


def calculate_payment(amount, monthly_rate, months):
    """Return the payment that clears amount on time."""
    # Each payment is worth less the later it is made.
    present_value = 0
    for month in range(1, months + 1):
        present_value += 1 / (1 + monthly_rate) ** month
    return amount / present_value


def print_schedule(balance, monthly_rate, payment, months):
    print(f"\nYear{'Interest':>16}{'Still owed':>18}")
    for first_month in range(0, months, 12):
        year_interest = 0
        for _ in range(min(12, months - first_month)):
            interest = balance * monthly_rate
            year_interest += interest
            balance += interest - payment
        year = first_month // 12 + 1
        print(
            f"{year:4}{year_interest:16,.2f}"
            f"{max(0, balance):18,.2f}"
        )


def main():
    amount = ask_number("Amount: ", 1, MAX_AMOUNT)
    percent = ask_number("Yearly interest %: ", 0, 30)
    years = ask_number("Years: ", 0.25, MAX_YEARS)

    months = round(years * 12)
    rate = percent / 100 / 12
    payment = calculate_payment(amount, rate, months)
    total = payment * months

    print_schedule(amount, rate, payment, months)
    print(f"\nEach month:{payment:27,.2f}")
    print(f"Interest:  {total - amount:z27,.2f}")
    print(f"Total paid:{total:27,.2f}")


if __name__ == "__main__":
    main()
