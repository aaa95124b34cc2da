"""Find the prime factors and divisors of a number."""

import textwrap
from collections import Counter

MAX_NUMBER = 1_000_000_000_000
MAX_LISTED_DIVISORS = 100
LINE_WIDTH = 40


def find_prime_factors(number):
    factors = []
    divisor = 2
    # A composite has a factor up to its square root.
    while divisor * divisor <= number:
        if number % divisor == 0:
            factors.append(divisor)
            number //= divisor
        else:
            divisor += 1
    return factors + [number]


def find_divisors(factors):
    """Return every product of some of the factors."""
    divisors = {1}
    for factor in factors:
        divisors |= {item * factor for item in divisors}
    return sorted(divisors)


def format_powers(factors):
    terms = []
    for prime, power in Counter(factors).items():
        exponent = f"^{power}" if power > 1 else ""
        terms.append(f"{prime}{exponent}")
    return " × ".join(terms)


def print_report(number):
    factors = find_prime_factors(number)
    if len(factors) == 1:
        print(f"{number} is prime!")
        return

    quotient = number
    width = len(str(factors[-1]))
    for factor in factors:
        print(f"{factor:{width}} | {quotient}")
        quotient //= factor
    equation = f"{number} = {format_powers(factors)}"
    print(textwrap.fill(equation, LINE_WIDTH))

    divisors = find_divisors(factors)
    print(f"\nIt has {len(divisors)} divisors.")
    if len(divisors) <= MAX_LISTED_DIVISORS:
        text = ", ".join(str(item) for item in divisors)
        print(textwrap.fill(text, LINE_WIDTH))


def main():
    print("Leave it empty to finish.")
    while True:
        text = input("\nWhole number: ").strip()
        if not text:
            break
        try:
            number = int(text)
        except ValueError:
            print("Use digits only, like 360.")
            continue
        if 2 <= number <= MAX_NUMBER:
            print_report(number)
        else:
            print(f"Choose 2 to {MAX_NUMBER:,}.")


if __name__ == "__main__":
    main()
