"""Calculate how long a savings goal takes to reach."""

MAX_AMOUNT = 100_000_000
MAX_YEARS = 60
BAR_WIDTH = 18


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


def project_balances(balance, deposit, percent, goal):
    """Return monthly balances until goal or MAX_YEARS."""
    balances = []
    while balance < goal and len(balances) < MAX_YEARS * 12:
        interest = balance * percent / 100 / 12
        balance = round(balance + interest + deposit, 2)
        balances.append(balance)
    return balances


def format_count(count, noun):
    return f"{count} {noun}" + ("" if count == 1 else "s")


def format_duration(month_count):
    years, months = divmod(month_count, 12)
    parts = []
    if years:
        parts.append(format_count(years, "year"))
    if months:
        parts.append(format_count(months, "month"))
    return " and ".join(parts)


def print_chart(balances, goal):
    """Print about ten rows, ending with the last month."""
    step = max(1, len(balances) // 10)
    print("\nMonth")
    for month, balance in enumerate(balances, start=1):
        if month % step == 0 or month == len(balances):
            length = int(min(balance / goal, 1) * BAR_WIDTH)
            bar = ("#" * length).ljust(BAR_WIDTH, ".")
            print(f"{month:5} {bar} {balance:,.2f}")


def main():
    goal = ask_number("Your goal: ", 1, MAX_AMOUNT)
    start = ask_number("Saved so far: ", 0, MAX_AMOUNT)
    if start >= goal:
        print("You are already there. Well done!")
        return
    deposit = ask_number("Each month: ", 0, MAX_AMOUNT)
    percent = ask_number("Yearly interest %: ", 0, 50)

    balances = project_balances(
        start, deposit, percent, goal
    )
    if balances[-1] < goal:
        print(f"That takes over {MAX_YEARS} years.")
        print("Try saving more each month.")
        return
    print_chart(balances, goal)
    print("\nYou reach your goal in")
    print(format_duration(len(balances)) + ".")


if __name__ == "__main__":
    main()
