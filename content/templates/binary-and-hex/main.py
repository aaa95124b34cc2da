"""Convert integers between number bases."""

import textwrap

MAX_BITS = 24
DIGITS = "0123456789ABCDEF"
PREFIX_BASES = {"0b": 2, "0o": 8, "0x": 16}


def parse_number(text):
    """Parse text in the base that its prefix selects."""
    text = text.lower().replace(" ", "")
    return int(text, PREFIX_BASES.get(text[:2], 10))


def convert_to_base(number, base):
    """Divide repeatedly. Each remainder is one digit."""
    digits = ""
    while number > 0:
        number, remainder = divmod(number, base)
        digits = DIGITS[remainder] + digits
    return digits or "0"


def group_bits(bits):
    """Pad bits with zeros and group them in fours."""
    padding = "0" * (-len(bits) % 4)
    return " ".join(textwrap.wrap(padding + bits, 4))


def print_bases(number):
    bits = convert_to_base(number, 2)
    print("Decimal:", number)
    print("Binary: ", group_bits(bits))
    print("Octal:  ", convert_to_base(number, 8))
    print("Hex:    ", convert_to_base(number, 16))

    powers = []
    for index, bit in enumerate(bits, start=1):
        if bit == "1":
            powers.append(str(2 ** (len(bits) - index)))
    if len(powers) > 1:
        equation = f"{number} = " + " + ".join(powers)
        print(textwrap.fill(equation, 40))


def main():
    print("Try 42, 0b101010, 0o52 or 0x2A.")
    print("Leave it empty to finish.")
    while True:
        text = input("\nNumber: ").strip()
        if not text:
            break
        try:
            number = parse_number(text)
        except ValueError:
            print("Type a whole number, like 42 or 0x2A.")
            continue
        if 0 <= number < 2**MAX_BITS:
            print_bases(number)
        else:
            print(f"Choose 0 to {2**MAX_BITS - 1}.")


if __name__ == "__main__":
    main()
