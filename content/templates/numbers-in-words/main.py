"""Spell integers in English, using recursion."""

import textwrap

MAX_DIGITS = 15
SMALL_NUMBERS = """
    zero one two three four five six seven eight nine
    ten eleven twelve thirteen fourteen fifteen
    sixteen seventeen eighteen nineteen
""".split()
TENS = {
    2: "twenty", 3: "thirty", 4: "forty", 5: "fifty",
    6: "sixty", 7: "seventy", 8: "eighty", 9: "ninety",
}
SCALES = {
    10**12: "trillion",
    10**9: "billion",
    10**6: "million",
    1000: "thousand",
    100: "hundred",
}


def spell_number(number):
    if number < 0:
        return "minus " + spell_number(-number)
    if number < 20:
        return SMALL_NUMBERS[number]
    if number < 100:
        tens, ones = divmod(number, 10)
        if ones == 0:
            return TENS[tens]
        return f"{TENS[tens]}-{SMALL_NUMBERS[ones]}"

    scale = max(size for size in SCALES if size <= number)
    count, remainder = divmod(number, scale)
    words = f"{spell_number(count)} {SCALES[scale]}"
    if remainder == 0:
        return words
    separator = " and " if remainder < 100 else ", "
    return words + separator + spell_number(remainder)


def main():
    print("Leave it empty to finish.")
    while True:
        text = input("\nNumber: ").strip()
        if not text:
            break
        try:
            number = int(text)
        except ValueError:
            print("Use digits only, like 1042.")
            continue
        if abs(number) >= 10**MAX_DIGITS:
            print(f"I can spell up to {MAX_DIGITS} digits.")
            continue
        words = spell_number(number).capitalize()
        print(textwrap.fill(words, 40))


if __name__ == "__main__":
    main()
