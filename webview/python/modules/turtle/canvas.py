"""Sends drawing commands to the app, which src/drawing/drawing-command.ts describes.

Commands use pixels with y pointing down. Each carries its duration instead of sleeping, so the
program runs at full speed and the app animates afterwards.
"""

import json
from collections.abc import Iterable

from _pynook import host

MAX_COMMAND_COUNT = 100_000
MAX_STREAM_LENGTH = 10_000_000
MAX_COORDINATE = 1e9

type Point = tuple[float, float]

_encode_json = json.JSONEncoder(separators=(",", ":"), check_circular=False).encode


class Canvas:
    def __init__(self) -> None:
        self.is_full = False
        self.x_scale = 1.0
        self.y_scale = 1.0
        self._command_count = 0
        self._stream_length = 0

    def send(self, op: str, **fields: object) -> None:
        if not self.is_full:
            self._write_line(_encode_json({"op": op, **fields}))

    def send_pose(self, op: str, turtle_id: int, point: Point, angle: float, ms: float) -> None:
        """Equivalent to `send` but faster, for the two commands that make up most of a drawing."""
        if not self.is_full:
            x, y = self.to_pixels(point)
            pose = f'"x":{x},"y":{y},"angle":{round_pixels(angle)}'
            self._write_line(f'{{"op":"{op}","turtle":{turtle_id},{pose},"ms":{ms}}}')

    def _write_line(self, line: str) -> None:
        self._command_count += 1
        if self._command_count >= MAX_COMMAND_COUNT or self._stream_length >= MAX_STREAM_LENGTH:
            self.is_full = True
            line = _encode_json({"op": "limit"})
        self._stream_length += len(line)
        host.write("drawing", line + "\n")

    def to_pixels(self, point: Point) -> Point:
        return round_pixels(point[0] * self.x_scale), round_pixels(-point[1] * self.y_scale)

    def to_pixel_list(self, points: Iterable[Point]) -> list[float]:
        return [coordinate for point in points for coordinate in self.to_pixels(point)]


def round_pixels(value: float) -> float:
    pixels = float(value)
    if abs(pixels) > MAX_COORDINATE:
        return MAX_COORDINATE if pixels > 0 else -MAX_COORDINATE
    return round(pixels * 100) / 100
