"""The exceptions of the turtle package, and the checks that raise them."""

import math
from typing import Any, NoReturn


class TurtleGraphicsError(Exception):
    """A turtle function received an argument that it cannot use."""

    __module__ = "turtle"


class Terminator(Exception):
    """Raised on a desktop once the window has closed. Defined for programs that catch it."""

    __module__ = "turtle"


def reject_feature(function_name: str, feature: str) -> NoReturn:
    raise TurtleGraphicsError(f"{function_name}() cannot be used: {feature} unavailable in Pynook.")


def reject_event(function_name: str) -> NoReturn:
    reject_feature(function_name, "key, mouse and timer events are")


def check_number(parameter_name: str, value: Any) -> None:
    try:
        is_finite = math.isfinite(value)
    except TypeError:
        message = f"{parameter_name} must be a number, not {type(value).__name__}"
        raise TypeError(message) from None
    if not is_finite:
        raise ValueError(f"{parameter_name} must be a finite number, not {value}")
