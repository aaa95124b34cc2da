"""A turtle's pen and appearance: the attributes that `pen()` returns."""

import math
from abc import abstractmethod
from typing import Any

from .colors import Color, parse_color, report_color
from .errors import TurtleGraphicsError, check_number
from .navigator import Navigator
from .turtle_screen import TurtleScreen

type PenState = dict[str, Any]
type Matrix = tuple[float, float, float, float]

DEFAULT_PEN: PenState = {
    "shown": True,
    "pendown": True,
    "pencolor": "black",
    "fillcolor": "black",
    "pensize": 1,
    "speed": 3,
    "resizemode": "noresize",
    "stretchfactor": (1.0, 1.0),
    "shearfactor": 0.0,
    "outline": 1,
    "tilt": 0.0,  # Radians, clockwise.
}

_NAMED_SPEEDS = {"fastest": 0, "fast": 10, "normal": 6, "slow": 3, "slowest": 1}


class PenNavigator(Navigator):
    def __init__(self, screen: TurtleScreen) -> None:
        super().__init__()
        self.screen = screen
        # Replaced and never mutated, so that the undo buffer and clones can share it.
        self._pen = DEFAULT_PEN

    @abstractmethod
    def _set_pen(self, pen: PenState) -> None:
        """Replace `_pen`, and show the difference."""

    def _change_pen(self, **changes: Any) -> None:
        pen = self._pen | changes
        if pen != self._pen:
            self._begin_action()
            self._set_pen(pen)

    def _parse_color(self, arguments: tuple[Any, ...]) -> str:
        return parse_color(arguments, self.screen._color_mode)

    def _report_color(self, attribute: str) -> Color:
        return report_color(self._pen[attribute], self.screen._color_mode)

    def _get_shape_matrix(self) -> Matrix:
        """Return the product of the tilt, shear and stretch matrices."""
        width, length = self._pen["stretchfactor"]
        shear = self._pen["shearfactor"]
        sine, cosine = math.sin(self._pen["tilt"]), math.cos(self._pen["tilt"])
        top_row = (width * cosine, length * (shear * cosine + sine))
        return (*top_row, 0.0 - width * sine, length * (cosine - shear * sine))

    def pen(self, pen: PenState | None = None, **pendict: Any) -> PenState | None:
        """Return the pen's attributes as a dictionary, or set the given ones."""
        if not pen and not pendict:
            return dict(self._pen)
        changes = (pen or {}) | pendict
        for name, value in changes.items():
            if name not in DEFAULT_PEN:
                raise KeyError(name)
            if name in ("pencolor", "fillcolor"):
                changes[name] = self._parse_color((value,))
            elif name == "stretchfactor" and isinstance(value, int | float):
                changes[name] = (value, value)
        self._change_pen(**changes)
        return None

    def pendown(self) -> None:
        """Draw when moving."""
        self._change_pen(pendown=True)

    def penup(self) -> None:
        """Move without drawing."""
        self._change_pen(pendown=False)

    def isdown(self) -> bool:
        """Return True if the pen is down."""
        return self._pen["pendown"]

    def pensize(self, width: float | None = None) -> float | None:
        """Set or return the line width."""
        return self._pen["pensize"] if width is None else self._change_pen(pensize=width)

    def speed(self, speed: Any = None) -> int | None:
        """Set or return the speed, from 1 (slowest) to 10. 0 is fastest of all."""
        if speed is None:
            return self._pen["speed"]
        speed = _NAMED_SPEEDS.get(speed, speed)
        check_number("speed", speed)
        return self._change_pen(speed=round(speed) if 0.5 < speed < 10.5 else 0)

    def pencolor(self, *args: Any) -> Color | None:
        """Set or return the line colour: a name, "#rrggbb", or red, green and blue values."""
        if not args:
            return self._report_color("pencolor")
        return self._change_pen(pencolor=self._parse_color(args))

    def fillcolor(self, *args: Any) -> Color | None:
        """Set or return the fill colour."""
        if not args:
            return self._report_color("fillcolor")
        return self._change_pen(fillcolor=self._parse_color(args))

    def color(self, *args: Any) -> tuple[Color, Color] | None:
        """Set or return the line colour and the fill colour. One colour sets both."""
        if not args:
            return self._report_color("pencolor"), self._report_color("fillcolor")
        line, fill = (args[:1], args[1:]) if len(args) == 2 else (args, args)
        return self._change_pen(pencolor=self._parse_color(line), fillcolor=self._parse_color(fill))

    def showturtle(self) -> None:
        """Make the turtle visible."""
        self._change_pen(shown=True)

    def hideturtle(self) -> None:
        """Make the turtle invisible."""
        self._change_pen(shown=False)

    def isvisible(self) -> bool:
        """Return True if the turtle is visible."""
        return self._pen["shown"]

    def resizemode(self, rmode: str | None = None) -> str | None:
        """Set or return what sizes the turtle: "auto" (pensize), "user" or "noresize"."""
        if rmode is None:
            return self._pen["resizemode"]
        if rmode.lower() in ("auto", "user", "noresize"):
            self._change_pen(resizemode=rmode.lower())
        return None

    def shapesize(
        self,
        stretch_wid: float | None = None,
        stretch_len: float | None = None,
        outline: float | None = None,
    ) -> tuple[float, float, float] | None:
        """Set or return the turtle's stretch factors and outline width."""
        width, length = self._pen["stretchfactor"]
        if stretch_wid is None and stretch_len is None and outline is None:
            return width, length, self._pen["outline"]
        if stretch_wid == 0 or stretch_len == 0:
            raise TurtleGraphicsError("stretch_wid/stretch_len must not be zero")
        stretch = (stretch_wid or width, stretch_len or stretch_wid or length)
        check_number("stretch_wid", stretch[0])
        check_number("stretch_len", stretch[1])
        outline = self._pen["outline"] if outline is None else outline
        return self._change_pen(resizemode="user", stretchfactor=stretch, outline=outline)

    def shearfactor(self, shear: float | None = None) -> float | None:
        """Set or return the shear of the turtle's shape."""
        if shear is None:
            return self._pen["shearfactor"]
        check_number("shear", shear)
        return self._change_pen(resizemode="user", shearfactor=shear)

    def tiltangle(self, angle: float | None = None) -> float | None:
        """Set or return the angle between the turtle's shape and its heading."""
        if angle is None:
            degrees = -math.degrees(self._pen["tilt"]) * self._heading_sign
            return degrees / self._degrees_per_unit % self._full_circle
        check_number("angle", angle)
        tilt = math.radians(-angle * self._degrees_per_unit * self._heading_sign) % math.tau
        return self._change_pen(resizemode="user", tilt=tilt)

    def tilt(self, angle: float) -> None:
        """Turn the turtle's shape by `angle` without changing its heading."""
        check_number("angle", angle)
        PenNavigator.tiltangle(self, angle + (PenNavigator.tiltangle(self) or 0))

    def shapetransform(
        self,
        t11: float | None = None,
        t12: float | None = None,
        t21: float | None = None,
        t22: float | None = None,
    ) -> Matrix | None:
        """Set or return the matrix that transforms the turtle's shape."""
        given, current = (t11, t12, t21, t22), self._get_shape_matrix()
        if given == (None, None, None, None):
            return current
        a, b, c, d = (old if new is None else new for new, old in zip(given, current, strict=True))
        determinant = a * d - b * c
        if determinant == 0:
            raise TurtleGraphicsError("Bad shape transform matrix: must not be singular")
        width = math.hypot(a, c)
        return self._change_pen(
            resizemode="user",
            stretchfactor=(width, determinant / width),
            shearfactor=(a * b + c * d) / determinant,
            tilt=math.atan2(-c, a) % math.tau,
        )

    pd = down = pendown
    pu = up = penup
    width = pensize
    st = showturtle
    ht = hideturtle
    turtlesize = shapesize
