"""Convert to and from Roman numerals."""

MAX_NUMBER = 3999
# Ordered from the largest value to the smallest.
NUMERALS = {
    "M": 1000, "CM": 900, "D": 500, "CD": 400,
    "C": 100, "XC": 90, "L": 50, "XL": 40,
    "X": 10, "IX": 9, "V": 5, "IV": 4, "I": 1,
}


def split_into_symbols(number):
    """Return the symbols whose values sum to number."""
    symbols = []
    for symbol, value in NUMERALS.items():
        count, number = divmod(number, value)
        symbols += [symbol] * count
    return symbols


def parse_roman(text):
    values = [NUMERALS[letter] for letter in text]
    total = 0
    for value, next_value in zip(values, values[1:] + [0]):
        # A smaller value before a larger one subtracts.
        total += -value if value < next_value else value
    return total


def print_conversion(text):
    is_roman = all(letter in NUMERALS for letter in text)
    try:
        number = (
            parse_roman(text) if is_roman else int(text)
        )
    except ValueError:
        print("Use digits, or I V X L C D and M.")
        return
    if not 1 <= number <= MAX_NUMBER:
        print(f"Roman numerals go from 1 to {MAX_NUMBER}.")
        return

    symbols = split_into_symbols(number)
    roman = "".join(symbols)
    if is_roman and roman != text:
        print("That breaks the rules. Did you mean:")
    print(f"{number} = {roman}")
    for symbol in symbols:
        print(f"{symbol:>4}{NUMERALS[symbol]:6}")


def main():
    print("Leave it empty to finish.")
    while True:
        text = input("\nNumber or numeral: ").strip()
        if not text:
            break
        print_conversion(text.upper())


if __name__ == "__main__":
    main()
