"""Turtle shapes. In a shape's coordinates the turtle faces the positive y axis."""

import math
from collections.abc import Iterable
from typing import Any

from .canvas import Point
from .errors import TurtleGraphicsError, reject_feature

type Polygon = tuple[Point, ...]


class Shape:
    """A "polygon" or "compound" shape for `register_shape`."""

    __module__ = "turtle"

    def __init__(self, type_: str, data: Any = None) -> None:
        if type_ == "image":
            reject_feature("Shape", "pictures from files are")
        if type_ not in ("polygon", "compound"):
            raise TurtleGraphicsError(f"There is no shape type {type_}")
        self._is_compound = type_ == "compound"
        # Each component is (polygon, fill, outline). None stands for the turtle's own colour.
        self._components: list[tuple[Polygon, Any, Any]] = []
        if not self._is_compound:
            self._components.append((_to_polygon(data), None, None))

    def addcomponent(self, poly: Iterable[Point], fill: Any, outline: Any = None) -> None:
        """Add a polygon with colours of its own to a compound shape."""
        if not self._is_compound:
            raise TurtleGraphicsError("Cannot add component to polygon Shape")
        self._components.append((_to_polygon(poly), fill, fill if outline is None else outline))


def create_standard_shapes() -> dict[str, Shape]:
    turtle_side = [(2.5, 14.5), (2.5, 11), (1.5, 9), (4.5, 7), (8, 9.5), (10, 7), (6.5, 4)]
    turtle_side += [(7, 0), (6, -3), (9, -6), (7, -8.5), (4, -5.5), (1, -7)]
    turtle_outline = [(0, 16), *turtle_side, (0, -10), *((-x, y) for x, y in turtle_side[::-1])]
    polygons = {
        "arrow": [(-10, 0), (10, 0), (0, 10)],
        "circle": [_find_point(10, index * 18) for index in range(20)],
        "classic": [(0, 0), (-5, -9), (0, -7), (5, -9)],
        "square": [(10, -10), (10, 10), (-10, 10), (-10, -10)],
        "triangle": [_find_point(20 / math.sqrt(3), angle) for angle in (-30, 90, 210)],
        "turtle": turtle_outline,
    }
    shapes = {name: Shape("polygon", polygon) for name, polygon in polygons.items()}
    return shapes | {"blank": Shape("compound")}


def _find_point(radius: float, degrees: float) -> Point:
    angle = math.radians(degrees)
    return round(radius * math.cos(angle), 2), round(radius * math.sin(angle), 2)


def _to_polygon(points: Iterable[Point]) -> Polygon:
    return tuple((x, y) for x, y in points)
