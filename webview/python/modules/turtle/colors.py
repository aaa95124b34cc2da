"""Converts between the colour arguments of the turtle API and `#rrggbb`."""

from typing import Any

from .color_names import HEX_DIGITS_BY_NAME
from .errors import TurtleGraphicsError

type Color = str | tuple[float, ...]

_HEX_DIGITS = frozenset("0123456789abcdef")


def parse_color(arguments: tuple[Any, ...], color_mode: float) -> str:
    """Return the colour string for `(name,)`, `((r, g, b),)` or `(r, g, b)`."""
    color = arguments[0] if len(arguments) == 1 else arguments
    if isinstance(color, str):
        resolve_color(color)
        return color
    try:
        red, green, blue = (round(part * 255 if color_mode == 1 else part) for part in color)
    except TypeError, ValueError:
        raise TurtleGraphicsError(f"bad color arguments: {color}") from None
    if not (0 <= red <= 255 and 0 <= green <= 255 and 0 <= blue <= 255):
        raise TurtleGraphicsError(f"bad color sequence: {color}")
    return f"#{red:02x}{green:02x}{blue:02x}"


def resolve_color(color: str) -> str:
    """Return `color` as `#rrggbb`, or "none" for the empty string, which is transparent."""
    if color == "":
        return "none"
    name = color.lower()
    digits = name[1:]
    if name[0] == "#" and len(digits) in (3, 6, 9, 12) and _HEX_DIGITS.issuperset(digits):
        width = len(digits) // 3
        parts = (digits[start : start + width] for start in (0, width, 2 * width))
        return "#" + "".join((part * 2)[:2] for part in parts)
    known_digits = HEX_DIGITS_BY_NAME.get(name.replace(" ", "").replace("grey", "gray"))
    if known_digits is None:
        raise TurtleGraphicsError(f"bad color string: {color}")
    return "#" + known_digits


def report_color(color: str, color_mode: float) -> Color:
    """Return `color` as the getters do: a name unchanged, and any other colour as a tuple."""
    if not color.startswith("#"):
        return color
    return tuple(part * color_mode / 255 for part in bytes.fromhex(resolve_color(color)[1:]))
