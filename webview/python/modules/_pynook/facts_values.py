"""Bounded summaries of a failed program's values, built without calling the program's code.

Only built-in modules are imported, because a project file can shadow any other.
"""

import sys
from typing import Any

MAX_TEXT_LENGTH = 120
MAX_PREVIEW_ITEMS = 6
MAX_PREVIEW_DEPTH = 2
MAX_SCANNED_ITEMS = 200
MAX_KEYS = 60
MAX_ATTRIBUTES = 500
MAX_INTEGER_BITS = 256

MISSING: Any = object()

ModuleType = type(sys)
FunctionType = type(lambda: None)
MethodType = type((lambda: None).__get__(0))
GetSetDescriptorType = type(FunctionType.__code__)
MemberDescriptorType = type(FunctionType.__globals__)

SCALAR_TYPES = (str, int, float, bool, bytes, complex, type(None))
COLLECTION_TYPES = (list, tuple, set, frozenset, dict)
BRACKETS = {"list": "[]", "tuple": "()", "set": "{}", "frozenset": "{}", "dict": "{}"}


def has_exact_type(value: object, types: tuple[type, ...]) -> bool:
    """Compares by identity, since `in` would call a metaclass's `__eq__`."""
    return any(type(value) is candidate for candidate in types)


def is_class(value: object) -> bool:
    return issubclass(type(value), type)


def get_class_field(cls: type, name: str) -> Any:
    """Reads a field through `type`'s own descriptor, which a metaclass cannot override."""
    return type.__dict__[name].__get__(cls)


def get_class_namespaces(cls: type) -> list[Any]:
    return [get_class_field(base, "__dict__") for base in get_class_field(cls, "__mro__")]


def get_namespaces(value: Any) -> list[Any]:
    """Returns the mappings that attribute lookup on `value` searches, nearest first."""
    if is_class(value):
        return get_class_namespaces(value)
    namespaces = get_class_namespaces(type(value))
    descriptor = next((item["__dict__"] for item in namespaces if "__dict__" in item), None)
    if descriptor is not None and has_exact_type(
        descriptor, (GetSetDescriptorType, MemberDescriptorType)
    ):
        instance_namespace = descriptor.__get__(value)
        if type(instance_namespace) is dict:
            return [instance_namespace, *namespaces]
    return namespaces


def get_static_attribute(value: object, name: str) -> Any:
    """Returns the stored attribute, or MISSING if it is absent or computed by a property."""
    for namespace in get_namespaces(value):
        if name in namespace:
            attribute = namespace[name]
            is_computed = has_exact_type(
                attribute, (property, GetSetDescriptorType, MemberDescriptorType)
            )
            return MISSING if is_computed else attribute
    return MISSING


def take_items(iterable: Any, count: int) -> list[Any]:
    return [item for _, item in zip(range(count), iterable, strict=False)]


def list_attributes(value: object) -> list[str]:
    names = {
        name: None
        for namespace in get_namespaces(value)
        for name in take_items(namespace, MAX_ATTRIBUTES)
        if type(name) is str and not name.startswith("__")
    }
    return take_items(names, MAX_ATTRIBUTES)


def get_type_name(value: object) -> str:
    return get_class_field(type(value), "__name__")


def format_scalar(value: Any) -> str:
    if has_exact_type(value, (int,)) and value.bit_length() > MAX_INTEGER_BITS:
        return "…"
    if has_exact_type(value, (str, bytes)) and len(value) > MAX_TEXT_LENGTH:
        return repr(value[:MAX_TEXT_LENGTH]) + "…"
    return repr(value)


def format_preview(value: Any, depth: int = 0) -> str:
    if has_exact_type(value, SCALAR_TYPES):
        return format_scalar(value)
    if not has_exact_type(value, COLLECTION_TYPES) or depth >= MAX_PREVIEW_DEPTH:
        return "…"
    if type(value) is dict:
        parts = [
            f"{format_preview(key, depth + 1)}: {format_preview(item, depth + 1)}"
            for key, item in take_items(value.items(), MAX_PREVIEW_ITEMS)
        ]
    else:
        parts = [format_preview(item, depth + 1) for item in take_items(value, MAX_PREVIEW_ITEMS)]
    if len(value) > MAX_PREVIEW_ITEMS:
        parts.append("…")
    opening, closing = BRACKETS[get_type_name(value)]
    trailing_comma = "," if type(value) is tuple and len(value) == 1 else ""
    return opening + ", ".join(parts) + trailing_comma + closing


def summarize_scalar(value: Any) -> dict[str, Any]:
    summary: dict[str, Any] = {"type": get_type_name(value), "preview": format_preview(value)}
    if has_exact_type(value, (str, *COLLECTION_TYPES)):
        summary["length"] = len(value)
    if type(value) is str:
        # Lone surrogates cannot be encoded on the way to the app.
        summary["text"] = value[:MAX_TEXT_LENGTH].encode("utf-8", "replace").decode()
    return summary


def summarize_value(value: Any) -> dict[str, Any]:
    summary = summarize_scalar(value)
    if is_class(value):
        summary["type"] = "type"
    if has_exact_type(value, COLLECTION_TYPES):
        items = take_items(value, MAX_SCANNED_ITEMS)
        summary["itemTypes"] = sorted({get_type_name(item) for item in items})
        item_count = MAX_KEYS if type(value) is dict else MAX_PREVIEW_ITEMS
        summary["items"] = [summarize_scalar(item) for item in items[:item_count]]
    return summary
