"""Convert between Celsius, Fahrenheit and Kelvin."""

ABSOLUTE_ZERO = -273.15
MAX_DEGREES = 1_000_000_000


def convert_to_celsius(degrees, scale):
    if scale == "F":
        return (degrees - 32) * 5 / 9
    if scale == "K":
        return degrees + ABSOLUTE_ZERO
    return degrees


def parse_celsius(text):
    """Parse text such as "70F", or raise ValueError."""
    text = text.upper().replace("°", "")
    scale = text[-1]
    if scale not in "CFK":
        raise ValueError("End with C, F or K, like 21C.")
    try:
        degrees = float(text[:-1])
    except ValueError:
        raise ValueError("Start with a number, like 21C.")
    if not abs(degrees) <= MAX_DEGREES:
        raise ValueError("That number is out of range.")
    celsius = convert_to_celsius(degrees, scale)
    if round(celsius, 6) < ABSOLUTE_ZERO:
        raise ValueError("That is below absolute zero!")
    return celsius


def print_scales(celsius):
    fahrenheit = celsius * 9 / 5 + 32
    kelvin = celsius - ABSOLUTE_ZERO
    # The z option formats -0.00 as 0.00.
    print(f"{celsius:z10.2f} °C")
    print(f"{fahrenheit:z10.2f} °F")
    print(f"{kelvin:z10.2f} K")


def main():
    print("Try 21C, 70F or 300K.")
    print("Leave it empty to finish.")
    while True:
        text = input("\nTemperature: ").strip()
        if not text:
            break
        try:
            print_scales(parse_celsius(text))
        except ValueError as error:
            print(error)


if __name__ == "__main__":
    main()
