"""Turtle graphics: steer a turtle, and it draws its path.

    import turtle

    for side in range(4):
        turtle.forward(100)
        turtle.left(90)

Each method of `Turtle` and of the screen is also a function of this module.
"""

from collections.abc import Callable
from functools import wraps
from typing import Any

from .errors import Terminator, TurtleGraphicsError
from .raw_turtle import RawTurtle, Turtle
from .shapes import Shape
from .turtle_screen import Screen, TurtleScreen
from .vector import Vec2D

Pen = Turtle
RawPen = RawTurtle

__all__ = [
    "Pen",
    "RawPen",
    "RawTurtle",
    "Screen",
    "Shape",
    "Terminator",
    "Turtle",
    "TurtleGraphicsError",
    "TurtleScreen",
    "Vec2D",
]


def _get_anonymous_turtle() -> Turtle:
    screen = Screen()
    if screen._anonymous_turtle is None:
        screen._anonymous_turtle = Turtle()
    return screen._anonymous_turtle


def _create_function(
    name: str, method: Callable[..., Any], get_instance: Callable[[], object]
) -> Callable[..., Any]:
    @wraps(method)
    def call_method(*args: Any, **kwargs: Any) -> Any:
        return method(get_instance(), *args, **kwargs)

    call_method.__name__ = call_method.__qualname__ = name
    call_method.__module__ = __name__
    return call_method


def _export_methods(cls: type, get_instance: Callable[[], object]) -> None:
    for name in dir(cls):
        if not name.startswith("_") and name not in __all__:
            globals()[name] = _create_function(name, getattr(cls, name), get_instance)
            __all__.append(name)  # pyright: ignore[reportUnsupportedDunderAll]


# `clear`, `reset` and `onclick` exist on both classes; the functions are the turtle's.
_export_methods(Turtle, _get_anonymous_turtle)
_export_methods(TurtleScreen, Screen)
