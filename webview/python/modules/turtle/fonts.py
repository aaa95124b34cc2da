"""Maps a Tk font description to the fonts that the app bundles."""

from typing import Any, NamedTuple

from .errors import TurtleGraphicsError

_PIXELS_PER_POINT = 96 / 72
_DEFAULT_POINT_SIZE = 10
_MAX_PIXEL_SIZE = 2000
# The mean advance of a character, as a fraction of the font size.
_CHARACTER_WIDTH = 0.55
_MONOSPACE_FAMILIES = ("courier", "mono", "consol", "menlo", "monaco", "fixed")


class Font(NamedTuple):
    face: str
    pixel_size: float

    def estimate_width(self, text: str) -> float:
        return max(map(len, text.split("\n"))) * self.pixel_size * _CHARACTER_WIDTH


def parse_font(description: Any) -> Font:
    """Read `(family, size, *styles)`, or the same words in one string."""
    parts = description.split() if isinstance(description, str) else list(description)
    try:
        size = float(parts[1]) if len(parts) > 1 else _DEFAULT_POINT_SIZE
    except TypeError, ValueError:
        raise TurtleGraphicsError(f"bad font size: {parts[1]!r}") from None
    # In Tk, a negative size is in pixels.
    pixel_size = -size if size < 0 else (size or _DEFAULT_POINT_SIZE) * _PIXELS_PER_POINT
    return Font(_choose_face(parts), round(min(_MAX_PIXEL_SIZE, pixel_size), 2))


def _choose_face(parts: list[Any]) -> str:
    family = str(parts[0]).lower() if parts else ""
    styles = " ".join(map(str, parts[2:])).lower()
    if any(name in family for name in _MONOSPACE_FAMILIES):
        return "code"
    if "bold" in styles:
        return "semibold"
    return "italic" if "italic" in styles else "regular"
