"""Convert an amount to every related unit."""

import string

from units import UNITS

MAX_AMOUNT = 1_000_000_000


def find_unit_sizes(unit):
    """Return the table that contains unit."""
    for sizes in UNITS.values():
        if unit in sizes:
            return sizes
    raise ValueError("End with a unit from the list above.")


def parse_amount(text):
    try:
        amount = float(text)
    except ValueError:
        raise ValueError("Start with a number, like 5 km.")
    if not 0 <= amount <= MAX_AMOUNT:
        raise ValueError(f"Choose 0 to {MAX_AMOUNT:,}.")
    return amount


def print_conversions(text):
    number_text = text.rstrip(string.ascii_lowercase)
    unit = text.removeprefix(number_text)
    sizes = find_unit_sizes(unit)
    base_amount = parse_amount(number_text) * sizes[unit]
    for name, size in sizes.items():
        if name != unit:
            print(f"{base_amount / size:14,.7g} {name}")


def main():
    for quantity, sizes in UNITS.items():
        print(f"{quantity:7}", " ".join(sizes))
    print("\nTry 5 km. Leave it empty to finish.")
    while True:
        text = input("\nConvert: ").strip().lower()
        if not text:
            break
        try:
            print_conversions(text)
        except ValueError as error:
            print(error)


if __name__ == "__main__":
    main()
