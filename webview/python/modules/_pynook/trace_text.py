"""Formats the values that have no children, without executing user code."""

import math
from types import BuiltinFunctionType, FunctionType, MethodType, ModuleType
from typing import Any

from _pynook.trace_types import get_class_name, get_definition_name, get_module_name

MAX_TEXT_LENGTH = 200
_MAX_INTEGER_BITS = 660

# The `__repr__` of exactly these classes formats no object of the program's, except a `tzinfo`.
_SAFE_REPR_CLASSES = {
    ("builtins", "NoneType"),
    ("builtins", "bool"),
    ("builtins", "complex"),
    ("builtins", "ellipsis"),
    ("datetime", "date"),
    ("datetime", "datetime"),
    ("datetime", "time"),
    ("datetime", "timedelta"),
    ("decimal", "Decimal"),
    ("fractions", "Fraction"),
    ("pathlib", "PosixPath"),
    ("turtle", "Vec2D"),
}
_SCALAR_BASES = (int, float, str, bytes, bytearray, range, type)
_DEFINITION_CLASSES = (BuiltinFunctionType, FunctionType, MethodType, ModuleType)


def can_be_scalar(cls: type) -> bool:
    """Returns False if `format_scalar` returns None for every instance of `cls`."""
    is_listed = (get_module_name(cls), get_class_name(cls)) in _SAFE_REPR_CLASSES
    return is_listed or issubclass(cls, _SCALAR_BASES + _DEFINITION_CLASSES)


def format_scalar(value: Any, is_library_class: bool) -> str | None:
    """Returns the text of `value`, or None when it is a container or an ordinary object."""
    cls = type(value)
    if is_library_class and _has_safe_repr(value):
        try:
            return shorten_text(repr(value))
        except ValueError, TypeError:
            return "…"  # For example, a Fraction above the integer string conversion limit.
    if issubclass(cls, int):
        return _format_integer(value)
    if issubclass(cls, float):
        return float.__repr__(value)
    for base in (str, bytes, bytearray):
        if issubclass(cls, base):
            return _format_string(base, value)
    if cls is range:
        bounds = [value.start, value.stop] + ([] if value.step == 1 else [value.step])
        return f"range({', '.join(map(_format_integer, bounds))})"
    name = get_definition_name(value)
    if name is None:
        return None
    if cls is ModuleType:
        return f"module {name}"
    return f"class {name}" if issubclass(cls, type) else f"function {name}"


def format_exception(error: BaseException) -> str:
    """Returns the class name of `error`, and its message when that is a plain string."""
    name = get_class_name(type(error))
    arguments = vars(BaseException)["args"].__get__(error)
    if len(arguments) != 1 or type(arguments[0]) is not str:
        return name
    message = repr(arguments[0]) if type(error) is KeyError else arguments[0]
    return f"{name}: {shorten_text(message)}"


def shorten_text(text: str) -> str:
    return text if len(text) <= MAX_TEXT_LENGTH else text[:MAX_TEXT_LENGTH] + "…"


def _has_safe_repr(value: Any) -> bool:
    identity = (get_module_name(type(value)), get_class_name(type(value)))
    if identity in (("datetime", "datetime"), ("datetime", "time")):
        zone_class = type(value.tzinfo)
        return value.tzinfo is None or get_module_name(zone_class) in ("datetime", "zoneinfo")
    return identity in _SAFE_REPR_CLASSES


def _format_integer(value: int) -> str:
    bit_count = int.bit_length(value)
    if bit_count <= _MAX_INTEGER_BITS:
        return int.__repr__(value)
    return f"a number with about {math.ceil(bit_count * math.log10(2)):,} digits"


def _format_string(base: Any, value: Any) -> str:
    text = repr(base.__getitem__(value, slice(MAX_TEXT_LENGTH)))
    length = base.__len__(value)
    return text if length <= MAX_TEXT_LENGTH else f"{text}… ({length:,} long)"
