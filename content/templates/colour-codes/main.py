"""Convert colours between hex, RGB and HSL."""

import colorsys

# The contribution of red, green and blue to luminance.
CHANNEL_WEIGHTS = (0.2126, 0.7152, 0.0722)


def parse_colour(text):
    """Return [red, green, blue], or raise ValueError."""
    parts = text.replace(",", " ").split()
    if len(parts) == 3:
        rgb = [int(part) for part in parts]
    else:
        digits = text.removeprefix("#")
        if len(digits) == 3:
            digits = "".join(digit * 2 for digit in digits)
        rgb = list(bytes.fromhex(digits))
    if len(rgb) != 3 or min(rgb) < 0 or max(rgb) > 255:
        raise ValueError("expected 3 channels in 0..255")
    return rgb


def calculate_luminance(rgb):
    """Return WCAG luminance, 0 (black) to 1 (white)."""
    luminance = 0
    for channel, weight in zip(rgb, CHANNEL_WEIGHTS):
        value = channel / 255
        if value <= 0.04045:
            linear = value / 12.92
        else:
            linear = ((value + 0.055) / 1.055) ** 2.4
        luminance += linear * weight
    return luminance


def print_codes(red, green, blue):
    hue, light, saturation = colorsys.rgb_to_hls(
        red / 255, green / 255, blue / 255
    )
    degrees = round(hue * 360) % 360
    print(f"Hex: #{red:02X}{green:02X}{blue:02X}")
    print(f"RGB: {red}, {green}, {blue}")
    print(f"HSL: {degrees}°, {saturation:.0%}, {light:.0%}")


def print_contrast(rgb):
    luminance = calculate_luminance(rgb)
    ratios = {
        "black": (luminance + 0.05) / 0.05,
        "white": 1.05 / (luminance + 0.05),
    }
    for name, ratio in ratios.items():
        print(f"Contrast with {name}: {ratio:.1f} to 1")
    print("Best text:", max(ratios, key=ratios.get))


def main():
    print("Try #FF8800 or 255, 136, 0.")
    print("Leave it empty to finish.")
    while True:
        text = input("\nColour: ").strip()
        if not text:
            break
        try:
            rgb = parse_colour(text)
        except ValueError:
            print("Type a hex code like #FF8800, or")
            print("three numbers from 0 to 255.")
        else:
            print_codes(*rgb)
            print_contrast(rgb)


if __name__ == "__main__":
    main()
