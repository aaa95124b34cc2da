"""Describes values as entries of an append-only table in which equal descriptions share an id.

An entry is `(type_name, text)` or `(type_name, form, length, child_ids)`. The children of the forms
"dict" and "object" alternate between key and value. An unchanged value therefore costs the trace
nothing, and a changed container costs only its list of ids.
"""

from collections import OrderedDict, deque
from collections.abc import Iterable
from itertools import chain, islice
from typing import Any

from _pynook.trace_text import MAX_TEXT_LENGTH, can_be_scalar, format_scalar
from _pynook.trace_types import (
    AttributeReader,
    get_class_name,
    get_class_namespaces,
    get_module_name,
    is_project_class,
)

type Entry = tuple[str, str] | tuple[str, str, int, tuple[int, ...]]

MAX_CHILD_COUNT = 100
MAX_DEPTH = 5
MAX_CONTAINERS_PER_VALUE = 40
_MAX_CACHED_SCALARS = 50_000
_MAX_CACHED_INTEGER_BITS = 64

_COLLECTION_FORMS: list[tuple[Any, str]] = [
    (list, "list"),
    (dict, "dict"),
    (tuple, "tuple"),
    (set, "set"),
    (frozenset, "set"),
    (deque, "list"),
]


class _ClassLayout:
    """What the table needs to know about one class, computed once."""

    def __init__(self, cls: type, project_prefix: str) -> None:
        # The reference keeps `id(cls)`, the cache key, from being reused.
        self.cls = cls
        self.name = get_class_name(cls)
        self.is_library_class = not is_project_class(cls, project_prefix)
        self.reader = AttributeReader(cls)
        matches = (match for match in _COLLECTION_FORMS if issubclass(cls, match[0]))
        self.base, self.form = next(matches, (None, "object"))
        namespaces = get_class_namespaces(cls)
        self.is_enum = get_module_name(type(cls)) == "enum"
        self.can_be_leaf = self.is_enum or can_be_scalar(cls)
        module_names = [names.get("__module__") for names in namespaces]
        self.is_turtle = any(
            type(name) is str and name == "turtle.painter" for name in module_names
        )
        fields = next((names["_fields"] for names in namespaces if "_fields" in names), None)
        self.tuple_fields = fields if self.base is tuple and type(fields) is tuple else None


class ValueTable:
    def __init__(self, project_prefix: str) -> None:
        self.unsent_entries: list[Entry] = []
        self._project_prefix = project_prefix
        self._entry_ids: dict[Entry, int] = {}
        self._layouts: dict[int, _ClassLayout] = {}
        # Maps `id(scalar)` to an entry id. Only small built-in scalars are retained for this, as
        # retaining any other object would delay its `__del__`.
        self._scalar_ids: dict[int, int] = {}
        self._retained_scalars: list[object] = []
        self._container_budget = 0
        # Maps `id(value)` to an entry id within one step, as frames often share a value.
        self._step_value_ids: dict[int, int] = {}

    def begin_step(self) -> None:
        """Forgets the state of every mutable value."""
        self._step_value_ids.clear()

    def describe_value(self, value: object) -> int:
        """Returns the id of the entry for the present state of `value`."""
        entry_id = self._scalar_ids.get(id(value))
        if entry_id is None:
            entry_id = self._step_value_ids.get(id(value))
        if entry_id is None:
            self._container_budget = MAX_CONTAINERS_PER_VALUE
            entry_id = self._step_value_ids[id(value)] = self._describe_uncached(value, ())
        return entry_id

    def _describe_uncached(self, value: Any, ancestor_ids: tuple[int, ...]) -> int:
        layout = self._get_layout(type(value))
        text = self._format_leaf(value, layout) if layout.can_be_leaf else None
        if text is not None:
            entry_id = self._intern_entry((layout.name, text))
            self._cache_scalar(value, entry_id)
            return entry_id
        if id(value) in ancestor_ids:
            return self._intern_entry((layout.name, f"(the same {layout.name} again)"))

        self._container_budget -= 1
        is_cut = len(ancestor_ids) >= MAX_DEPTH or self._container_budget < 0
        form, length, children = _read_children(value, layout, 0 if is_cut else MAX_CHILD_COUNT)
        # One pass at C speed resolves the usual case, a container of scalars seen before.
        child_ids: Any = tuple(map(self._scalar_ids.get, map(id, children)))
        if None in child_ids:
            path = (*ancestor_ids, id(value))
            child_ids = tuple(
                [
                    self._describe_uncached(child, path) if child_id is None else child_id
                    for child, child_id in zip(children, child_ids, strict=True)
                ]
            )
        return self._intern_entry((layout.name, form, length, child_ids))

    def _format_leaf(self, value: object, layout: _ClassLayout) -> str | None:
        if layout.is_enum:
            member_name = layout.reader.read_attributes(value).get("_name_")
            if type(member_name) is str:
                return f"{layout.name}.{member_name}"
        return format_scalar(value, layout.is_library_class)

    def _get_layout(self, cls: type) -> _ClassLayout:
        layout = self._layouts.get(id(cls))
        if layout is None:
            layout = self._layouts[id(cls)] = _ClassLayout(cls, self._project_prefix)
        return layout

    def _intern_entry(self, entry: Entry) -> int:
        entry_id = self._entry_ids.get(entry)
        if entry_id is None:
            entry_id = self._entry_ids[entry] = len(self._entry_ids)
            self.unsent_entries.append(entry)
        return entry_id

    def _cache_scalar(self, value: Any, entry_id: int) -> None:
        if not _is_small_scalar(value):
            return
        if len(self._retained_scalars) >= _MAX_CACHED_SCALARS:
            self._scalar_ids.clear()
            self._retained_scalars.clear()
        self._retained_scalars.append(value)
        self._scalar_ids[id(value)] = entry_id


def _is_small_scalar(value: Any) -> bool:
    cls = type(value)
    if cls is str:
        return len(value) <= MAX_TEXT_LENGTH
    if cls is int:
        return value.bit_length() <= _MAX_CACHED_INTEGER_BITS
    return cls is float or cls is bool or value is None


def _read_children(value: Any, layout: _ClassLayout, limit: int) -> tuple[str, int, list[Any]]:
    """Returns the form and length of `value`, and at most `limit` of its items or pairs."""
    if layout.cls is list:
        return "list", len(value), value[:limit]
    if layout.base is None:
        attributes = list(layout.reader.read_attributes(value).items())
        if layout.is_turtle:
            attributes = _summarise_turtle(dict(attributes))
        elif layout.is_library_class:
            attributes = [item for item in attributes if not item[0].startswith("_")]
        if issubclass(layout.cls, BaseException):
            attributes.insert(0, ("args", vars(BaseException)["args"].__get__(value)))
        return "object", len(attributes), _flatten_pairs(attributes, limit)
    length = layout.base.__len__(value)
    if layout.tuple_fields is not None:
        fields = zip(layout.tuple_fields, tuple.__iter__(value), strict=False)
        return "object", length, _flatten_pairs(fields, limit)
    if layout.base is dict:
        return "dict", length, _flatten_pairs(_read_dict_items(value), limit)
    return layout.form, length, list(islice(layout.base.__iter__(value), limit))


def _summarise_turtle(attributes: dict[str, Any]) -> list[tuple[str, Any]]:
    """Replaces a turtle's private state with the values that a learner steers."""
    summary = [item for item in attributes.items() if item[0][:1] != "_" and item[0] != "screen"]
    if "_checkpoints" not in attributes:
        return summary  # `Turtle.__init__` has not run yet.
    heading = (
        90 - attributes["_rotation"] if attributes["_is_logo_mode"] else attributes["_rotation"]
    )
    pose = {
        "position": attributes["_position"],
        "heading": round(heading % 360 * attributes["_full_circle"] / 360, 6),
    }
    pen = {name: attributes["_pen"][name] for name in ("pendown", "pencolor", "pensize")}
    return [*pose.items(), *pen.items(), *summary]


def _read_dict_items(value: Any) -> Iterable[tuple[Any, Any]]:
    # An OrderedDict keeps an order of its own, and iterating in that order hashes each key.
    if type(value) is OrderedDict and all(map(_is_small_scalar, dict.keys(value))):
        return value.items()
    return dict.items(value)


def _flatten_pairs(pairs: Iterable[tuple[Any, Any]], limit: int) -> list[Any]:
    return list(chain.from_iterable(islice(pairs, limit)))
