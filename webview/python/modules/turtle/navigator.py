"""A turtle's position and heading, independent of drawing.

The heading is a unit vector that each turn rotates, and not an angle. Rounding errors then
accumulate as they do on a desktop, where a square ends at `(-0.00,0.00)`.
"""

import math
from abc import ABC, abstractmethod
from typing import Any

from .errors import check_number
from .vector import Vec2D


class Navigator(ABC):
    def __init__(self) -> None:
        self._is_logo_mode = False
        self._full_circle = 360.0
        self._return_to_origin()

    @abstractmethod
    def _begin_action(self) -> None:
        """Called once before each public method that `undo` can reverse."""

    @abstractmethod
    def _show_move(self, start: Vec2D) -> None:
        """Called after the position has changed from `start`."""

    @abstractmethod
    def _show_turn(self, degrees: float) -> None:
        """Called after a turn that is animated on its own."""

    def _return_to_origin(self) -> None:
        self._position = Vec2D(0.0, 0.0)
        self._direction = Vec2D(0.0, 1.0) if self._is_logo_mode else Vec2D(1.0, 0.0)
        # Degrees anticlockwise from east, not wrapped, so that the app animates whole turns.
        self._rotation = 90.0 if self._is_logo_mode else 0.0

    @property
    def _degrees_per_unit(self) -> float:
        return 360 / self._full_circle

    @property
    def _heading_sign(self) -> int:
        return -1 if self._is_logo_mode else 1

    def _move_to(self, destination: Vec2D) -> None:
        start, self._position = self._position, destination
        self._show_move(start)

    def _advance(self, distance: float) -> None:
        (x, y), (x_step, y_step) = self._position, self._direction
        self._move_to(Vec2D(x + x_step * distance, y + y_step * distance))

    def _rotate(self, angle: float) -> float:
        """Turn anticlockwise by `angle` in the current unit, and return it in degrees."""
        degrees = angle * self._degrees_per_unit
        self._direction = self._direction.rotate(degrees)
        self._rotation += degrees
        return degrees

    def _turn_to(self, heading: float) -> None:
        half_circle = self._full_circle / 2
        difference = (heading - self._measure_heading(self._direction)) * self._heading_sign
        self._show_turn(self._rotate((difference + half_circle) % self._full_circle - half_circle))

    def _measure_heading(self, vector: Vec2D) -> float:
        degrees = round(math.degrees(math.atan2(vector[1], vector[0])), 10) % 360.0
        offset = self._full_circle / 4 if self._is_logo_mode else 0
        angle = degrees / self._degrees_per_unit
        return (offset + self._heading_sign * angle) % self._full_circle

    def forward(self, distance: float) -> None:
        """Move forward by `distance`."""
        check_number("distance", distance)
        self._begin_action()
        self._advance(distance)

    def back(self, distance: float) -> None:
        """Move backward by `distance` without turning."""
        check_number("distance", distance)
        self._begin_action()
        self._advance(-distance)

    def left(self, angle: float) -> None:
        """Turn left by `angle`."""
        check_number("angle", angle)
        self._begin_action()
        self._show_turn(self._rotate(angle))

    def right(self, angle: float) -> None:
        """Turn right by `angle`."""
        check_number("angle", angle)
        self._begin_action()
        self._show_turn(self._rotate(-angle))

    def goto(self, x: Any, y: float | None = None) -> None:
        """Move to the point `(x, y)`, given as two numbers or as a pair."""
        destination = read_point(x, y)
        self._begin_action()
        self._move_to(destination)

    def setx(self, x: float) -> None:
        """Move horizontally to `x`."""
        check_number("x", x)
        Navigator.goto(self, x, self._position[1])

    def sety(self, y: float) -> None:
        """Move vertically to `y`."""
        check_number("y", y)
        Navigator.goto(self, self._position[0], y)

    def setheading(self, to_angle: float) -> None:
        """Turn to face `to_angle`. In standard mode, 0 is east and 90 is north."""
        check_number("to_angle", to_angle)
        self._begin_action()
        self._turn_to(to_angle)

    def home(self) -> None:
        """Move to (0, 0) and face the starting direction."""
        Navigator.goto(self, 0, 0)
        Navigator.setheading(self, 0)

    def circle(self, radius: float, extent: float | None = None, steps: int | None = None) -> None:
        """Draw `extent` of a circle whose centre is `radius` to the left, as `steps` lines."""
        extent = self._full_circle if extent is None else extent
        check_number("radius", radius)
        check_number("extent", extent)
        if steps is None:
            steps_per_circle = min(11 + abs(radius) / 6, 59)
            steps = 1 + int(steps_per_circle * (abs(extent) / self._full_circle))
        step_angle = extent / steps
        chord = 2.0 * radius * math.sin(math.radians(step_angle / 2) * self._degrees_per_unit)
        if radius < 0:
            chord, step_angle = -chord, -step_angle
        step_indexes = range(steps)
        self._begin_action()
        self._rotate(step_angle / 2)
        for _ in step_indexes:
            self._advance(chord)
            self._rotate(step_angle)
        self._show_turn(self._rotate(-step_angle / 2))

    def position(self) -> Vec2D:
        """Return the position as `(x, y)`."""
        return self._position

    def xcor(self) -> float:
        """Return the x coordinate."""
        return self._position[0]

    def ycor(self) -> float:
        """Return the y coordinate."""
        return self._position[1]

    def heading(self) -> float:
        """Return the angle that the turtle faces."""
        return self._measure_heading(self._direction)

    def towards(self, x: Any, y: float | None = None) -> float:
        """Return the heading that faces a point or another turtle."""
        return self._measure_heading(_read_target(x, y) - self._position)

    def distance(self, x: Any, y: float | None = None) -> float:
        """Return the distance to a point or another turtle."""
        return abs(_read_target(x, y) - self._position)

    def degrees(self, fullcircle: float = 360.0) -> None:
        """Measure angles in units of which `fullcircle` make a circle."""
        check_number("fullcircle", fullcircle)
        self._full_circle = fullcircle

    def radians(self) -> None:
        """Measure angles in radians."""
        self._full_circle = math.tau

    fd = forward
    bk = backward = back
    lt = left
    rt = right
    setpos = setposition = goto
    seth = setheading
    pos = position


def read_point(x: Any, y: float | None) -> Vec2D:
    try:
        point = Vec2D(*x) if y is None else Vec2D(x, y)
    except TypeError:
        raise TypeError(f"a point must be two numbers, x and y, not {x!r}") from None
    check_number("x", point[0])
    check_number("y", point[1])
    return point


def _read_target(x: Any, y: float | None) -> Vec2D:
    return x._position if isinstance(x, Navigator) else read_point(x, y)
