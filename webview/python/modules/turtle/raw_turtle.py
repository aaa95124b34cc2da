"""The public turtle classes."""

import itertools
from collections import deque
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any, NoReturn, Self

from .canvas import round_pixels
from .colors import resolve_color
from .errors import TurtleGraphicsError, check_number, reject_event
from .fonts import parse_font
from .navigator import read_point
from .painter import Painter
from .pen_navigator import DEFAULT_PEN
from .shapes import Polygon
from .turtle_screen import Screen, TurtleScreen
from .vector import Vec2D

_MAX_TEXT_LENGTH = 2000
_TEXT_ANCHORS = {"left": ("start", 1), "center": ("middle", 0.5), "right": ("end", 0)}
_stamp_ids = itertools.count(1)


class RawTurtle(Painter):
    """A turtle on the screen `canvas`."""

    __module__ = "turtle"

    def __init__(
        self,
        canvas: TurtleScreen,
        shape: str = "classic",
        undobuffersize: int | None = 1000,
        visible: bool = True,
    ) -> None:
        if not isinstance(canvas, TurtleScreen):
            raise TurtleGraphicsError(f"bad canvas argument {canvas}")
        _check_shape_name(canvas, shape)
        super().__init__(canvas, shape, undobuffersize)
        self._pen = DEFAULT_PEN | {"shown": visible}
        self._join_screen()

    def teleport(
        self, x: float | None = None, y: float | None = None, *, fill_gap: bool = False
    ) -> None:
        """Jump to a position without drawing. Without `fill_gap`, a fill starts again there."""
        old_x, old_y = self._position
        destination = read_point(old_x if x is None else x, old_y if y is None else y)
        self._begin_action()
        self._position = destination
        self._send_pose("move", 0)
        if self._fill is not None and fill_gap:
            self._fill.points.append(destination)
        elif self._fill is not None:
            self._close_fill()
            self._open_fill()

    def dot(self, size: Any = None, *color: Any) -> None:
        """Draw a dot with the diameter `size`, in `color` or the pen colour."""
        if not color and isinstance(size, str | tuple):
            size, color = None, (size,)
        width = float(self._pen["pensize"])
        diameter = size or max(width + 4, 2 * width)
        check_number("size", diameter)
        dot_color = resolve_color(self._parse_color(color or (self._pen["pencolor"],)))
        self._begin_action()
        duration_ms = self.screen._get_duration_ms(1)
        self._add_mark("dot", size=max(1, round_pixels(diameter)), color=dot_color, ms=duration_ms)

    def write(
        self, arg: object, move: bool = False, align: str = "left", font: Any = ("Arial", 8)
    ) -> None:
        """Write `arg` at the turtle's position. With `move`, go to the end of the text."""
        if align.lower() not in _TEXT_ANCHORS:
            raise TurtleGraphicsError(f'align must be "left", "center" or "right", not {align!r}')
        anchor, fraction_ahead = _TEXT_ANCHORS[align.lower()]
        text, parsed_font = str(arg)[:_MAX_TEXT_LENGTH], parse_font(font)
        self._begin_action()
        face, size = parsed_font
        self._add_mark("text", text=text, anchor=anchor, face=face, size=size)
        if move:
            pixels = parsed_font.estimate_width(text) * fraction_ahead
            self._move_to(self._position + (pixels / self.screen._canvas.x_scale, 0))

    def stamp(self) -> int:
        """Leave a copy of the turtle's shape, and return its id for `clearstamp`."""
        self._begin_action()
        stamp_id = next(_stamp_ids)
        if not self.screen._canvas.is_full:
            self._mark_indexes_by_stamp[stamp_id] = self._add_mark("stamp")
        return stamp_id

    def clearstamp(self, stampid: int) -> None:
        """Delete the stamp with the id `stampid`."""
        if stampid in self._mark_indexes_by_stamp:
            self._send("erase", index=self._mark_indexes_by_stamp.pop(stampid))

    def clearstamps(self, n: int | None = None) -> None:
        """Delete the first `n` stamps, the last `-n` if `n` is negative, or all of them."""
        stamp_ids = list(self._mark_indexes_by_stamp)
        for stamp_id in stamp_ids[:n] if n is None or n >= 0 else stamp_ids[n:]:
            self.clearstamp(stamp_id)

    def begin_fill(self) -> None:
        """Start the outline of a shape to fill."""
        self._begin_action()
        self._open_fill()

    def end_fill(self) -> None:
        """Fill the shape drawn since `begin_fill`."""
        if self._fill is not None:
            self._begin_action()
            self._close_fill()

    def filling(self) -> bool:
        """Return True between `begin_fill` and `end_fill`."""
        return self._fill is not None

    @contextmanager
    def fill(self) -> Iterator[None]:
        """Fill the shape drawn inside a `with` block."""
        self.begin_fill()
        try:
            yield
        finally:
            self.end_fill()

    def begin_poly(self) -> None:
        """Start recording the turtle's positions as a polygon."""
        self._polygon = [self._position]
        self._is_recording_polygon = True

    def end_poly(self) -> None:
        """Stop recording the polygon."""
        self._is_recording_polygon = False

    def get_poly(self) -> tuple[Vec2D, ...] | None:
        """Return the polygon recorded last."""
        return None if self._polygon is None else tuple(self._polygon)

    @contextmanager
    def poly(self) -> Iterator[None]:
        """Record the polygon drawn inside a `with` block."""
        self.begin_poly()
        try:
            yield
        finally:
            self.end_poly()

    def shape(self, name: str | None = None) -> str | None:
        """Set or return the shape: "arrow", "turtle", "circle", "square", "triangle", "classic"."""
        if name is None:
            return self._shape_name
        _check_shape_name(self.screen, name)
        self._shape_name = name
        return self._send_shape()

    def get_shapepoly(self) -> Polygon | None:
        """Return the points of the current shape, or None for a compound shape."""
        if self.screen._shapes[self._shape_name]._is_compound:
            return None
        return self._get_shape_components()[0][0]

    def clear(self) -> None:
        """Delete this turtle's drawings without moving it."""
        self._erase_marks()

    def reset(self) -> None:
        """Delete this turtle's drawings, and restore its position, heading and pen."""
        self._erase_marks()
        self._set_pen(DEFAULT_PEN | {"resizemode": self._pen["resizemode"]})
        self._return_to_origin()
        self._send_pose("move", 0)

    def undo(self) -> None:
        """Reverse the last action."""
        if self._checkpoints:
            self._restore_checkpoint(self._checkpoints.pop())

    def setundobuffer(self, size: int | None) -> None:
        """Start an empty undo history of `size` actions. None disables `undo`."""
        self._undo_size = max(0, size or 0)
        self._checkpoints = deque(maxlen=self._undo_size)

    def undobufferentries(self) -> int:
        """Return the number of actions that `undo` can reverse."""
        return len(self._checkpoints)

    def clone(self) -> Self:
        """Return a new turtle with the same position, heading and pen."""
        import copy  # Few programs clone, so the others do not pay for this import.

        shared: dict[int, Any] = {id(self.screen): self.screen, id(self._checkpoints): None}
        clone = copy.deepcopy(self, shared)
        clone._join_screen()
        return clone

    def getturtle(self) -> Self:
        """Return the turtle itself."""
        return self

    def getscreen(self) -> TurtleScreen:
        """Return the screen."""
        return self.screen

    def onclick(self, fun: object, btn: int = 1, add: object = None) -> NoReturn:
        reject_event("onclick")

    def onrelease(self, fun: object, btn: int = 1, add: object = None) -> NoReturn:
        reject_event("onrelease")

    def ondrag(self, fun: object, btn: int = 1, add: object = None) -> NoReturn:
        reject_event("ondrag")

    getpen = getturtle


class Turtle(RawTurtle):
    """A turtle on the default screen."""

    __module__ = "turtle"

    def __init__(
        self, shape: str = "classic", undobuffersize: int | None = 1000, visible: bool = True
    ) -> None:
        super().__init__(Screen(), shape, undobuffersize, visible)


def _check_shape_name(screen: TurtleScreen, name: str) -> None:
    if name not in screen._shapes:
        raise TurtleGraphicsError(f"There is no shape named {name}")
