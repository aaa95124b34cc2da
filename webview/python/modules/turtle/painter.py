"""Turns a turtle's movement, pen and shape into drawing commands, and reverses them for `undo`."""

import itertools
import math
from collections import deque
from typing import Any, NamedTuple

from .canvas import round_pixels
from .colors import resolve_color
from .pen_navigator import PenNavigator, PenState
from .shapes import Polygon
from .turtle_screen import TurtleScreen
from .vector import Vec2D

_turtle_ids = itertools.count()
_SHAPE_ATTRIBUTES = ("shown", "resizemode", "stretchfactor", "shearfactor", "outline", "tilt")


class OpenFill(NamedTuple):
    # The mark that `begin_fill` reserved, which puts the fill beneath its own outline.
    mark_index: int
    points: list[Vec2D]


class Checkpoint(NamedTuple):
    position: Vec2D
    direction: Vec2D
    rotation: float
    pen: PenState
    mark_count: int
    fill: OpenFill | None
    fill_point_count: int


class Painter(PenNavigator):
    """A mark is one line, fill, dot, text or stamp. Commands refer to a turtle's marks by index."""

    def __init__(self, screen: TurtleScreen, shape_name: str, undo_size: int | None) -> None:
        super().__init__(screen)
        self._shape_name = shape_name
        self._undo_size = undo_size
        self._polygon: list[Vec2D] | None = None
        self._is_recording_polygon = False
        self._adopt_screen_mode()
        self._return_to_origin()

    def _join_screen(self) -> None:
        self._id = next(_turtle_ids)
        self._forget_marks()
        self.screen._turtles.append(self)
        self._send_colors(self._pen)
        self._send_shape()
        self._send_pose("move", 0)

    def _adopt_screen_mode(self) -> None:
        self._is_logo_mode = self.screen._mode == "logo"

    def _forget_marks(self) -> None:
        self._mark_count = 0
        self._fill: OpenFill | None = None
        self._mark_indexes_by_stamp: dict[int, int] = {}
        self._checkpoints: deque[Checkpoint] = deque(maxlen=self._undo_size or 0)

    def _erase_marks(self) -> None:
        self._send("truncate", count=0)
        self._forget_marks()

    def _remove(self) -> None:
        self._erase_marks()
        self._set_pen(self._pen | {"shown": False})

    def _send(self, op: str, **fields: object) -> None:
        self.screen._canvas.send(op, turtle=self._id, **fields)

    def _add_mark(self, op: str, **fields: object) -> int:
        self._send(op, **fields)
        self._mark_count += 1
        return self._mark_count - 1

    def _send_pose(self, op: str, duration_ms: float) -> None:
        self.screen._canvas.send_pose(op, self._id, self._position, -self._rotation, duration_ms)

    def _show_move(self, start: Vec2D) -> None:
        self._travel(start, is_drawn=self._pen["pendown"])
        if self._is_recording_polygon and self._polygon is not None:
            self._polygon.append(self._position)
        if self._fill is not None and not self.screen._canvas.is_full:
            self._fill.points.append(self._position)

    def _travel(self, start: Vec2D, is_drawn: bool) -> None:
        canvas, speed = self.screen._canvas, self._pen["speed"]
        if canvas.is_full:
            return
        frame_count = 1
        if speed:
            (x, y), (start_x, start_y) = self._position, start
            length = math.hypot((x - start_x) * canvas.x_scale, (y - start_y) * canvas.y_scale)
            frame_count += int(round_pixels(length) / (3 * speed * 1.1**speed))
        self._send_pose("line" if is_drawn else "move", self.screen._get_duration_ms(frame_count))
        self._mark_count += bool(is_drawn)

    def _show_turn(self, degrees: float) -> None:
        speed = self._pen["speed"]
        frame_count = 2 + int(abs(degrees) / (3 * speed)) if speed else 1
        self._send_pose("move", self.screen._get_duration_ms(frame_count))

    def _set_pen(self, pen: PenState) -> None:
        previous = self._pen
        is_resized = pen["pensize"] != previous["pensize"]
        if is_resized or any(pen[name] != previous[name] for name in ("pencolor", "fillcolor")):
            self._send_colors(pen)
        self._pen = pen
        is_reshaped = any(pen[name] != previous[name] for name in _SHAPE_ATTRIBUTES)
        if is_reshaped or (is_resized and pen["resizemode"] == "auto"):
            self._send_shape()

    def _send_colors(self, pen: PenState) -> None:
        line, fill = resolve_color(pen["pencolor"]), resolve_color(pen["fillcolor"])
        self._send("pen", color=line, fill=fill, width=max(1, round_pixels(pen["pensize"])))

    def _send_shape(self) -> None:
        polygons = [
            {
                # The app's turtle faces the positive x axis, with y pointing down.
                "points": [round_pixels(value) for x, y in polygon for value in (y, x)],
                "fill": self._resolve_component_color(fill),
                "outline": self._resolve_component_color(outline),
            }
            for polygon, fill, outline in self._get_shape_components()
        ]
        widths = {"user": self._pen["outline"], "auto": self._pen["pensize"]}
        width = max(1, round_pixels(widths.get(self._pen["resizemode"], 1)))
        self._send("shape", polygons=polygons, width=width, isVisible=bool(self._pen["shown"]))

    def _resolve_component_color(self, color: Any) -> str | None:
        return None if color is None else resolve_color(self._parse_color((color,)))

    def _get_shape_components(self) -> list[tuple[Polygon, Any, Any]]:
        components = self.screen._shapes[self._shape_name]._components
        if self._pen["resizemode"] == "user":
            a, b, c, d = self._get_shape_matrix()
        elif self._pen["resizemode"] == "auto":
            a = d = max(1, float(self._pen["pensize"]) / 5)
            b = c = 0
        else:
            return components
        return [
            (tuple((a * x + b * y, c * x + d * y) for x, y in polygon), fill, outline)
            for polygon, fill, outline in components
        ]

    def _open_fill(self) -> None:
        mark_index = self._add_mark("beginFill") if self._fill is None else self._fill.mark_index
        self._fill = OpenFill(mark_index, [self._position])

    def _close_fill(self) -> None:
        if self._fill is not None and len(self._fill.points) > 2:
            points = self.screen._canvas.to_pixel_list(self._fill.points)
            self._send("endFill", index=self._fill.mark_index, points=points)
        self._fill = None

    def _begin_action(self) -> None:
        fill = self._fill
        pose = (self._position, self._direction, self._rotation)
        point_count = 0 if fill is None else len(fill.points)
        self._checkpoints.append(Checkpoint(*pose, self._pen, self._mark_count, fill, point_count))

    def _restore_checkpoint(self, checkpoint: Checkpoint) -> None:
        if checkpoint.mark_count < self._mark_count:
            self._mark_count = checkpoint.mark_count
            self._send("truncate", count=self._mark_count)
            stamps = self._mark_indexes_by_stamp
            while stamps and next(reversed(stamps.values())) >= self._mark_count:
                stamps.popitem()
        if checkpoint.fill is not None:
            del checkpoint.fill.points[checkpoint.fill_point_count :]
            if checkpoint.fill is not self._fill:
                self._send("endFill", index=checkpoint.fill.mark_index, points=[])
        self._fill = checkpoint.fill
        self._set_pen(checkpoint.pen)
        start = self._position
        self._position, self._direction, self._rotation = checkpoint[:3]
        self._travel(start, is_drawn=False)
