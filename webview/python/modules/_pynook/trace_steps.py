"""Writes one JSON line for each step, holding only what differs from the steps before it.

src/stepper/trace-line.ts describes the format.
"""

import json
from collections.abc import Iterable
from types import FrameType, FunctionType, ModuleType
from typing import Any

from _pynook import host
from _pynook.trace_types import get_definition_name
from _pynook.trace_values import ValueTable

MAX_STEP_COUNT = 10_000
MAX_TRACE_LENGTH = 8_000_000
MAX_VARIABLE_COUNT = 100

# Code flags as in `inspect`, which is slow to import.
CO_OPTIMIZED = 0x01
CO_GENERATOR = 0x20

type StackEntry = tuple[FrameType, int]

_encode_json = json.JSONEncoder(separators=(",", ":"), check_circular=False).encode


class FrameRecord:
    """What the app already knows about one call. It holds no reference to the frame."""

    def __init__(self, frame_id: int) -> None:
        self.frame_id = frame_id
        self.depth = 1
        self.value_ids: dict[str, int] = {}


class StepWriter:
    def __init__(self, project_prefix: str) -> None:
        self.values = ValueTable(project_prefix)
        self._project_prefix = project_prefix
        self._records: dict[int, FrameRecord] = {}
        self._frame_count = 0
        self._step_count = 0
        self._trace_length = 0
        # These outlive a step that a RecursionError interrupts, so the next step carries them.
        self._unsent_frames: list[tuple[str, str, str]] = []
        self._unsent_changes: list[tuple[int, str, int | None]] = []

    @property
    def is_at_last_step(self) -> bool:
        return self._step_count >= MAX_STEP_COUNT - 1 or self._trace_length >= MAX_TRACE_LENGTH

    def forget_frame(self, frame: FrameType) -> None:
        """Drops the record of an earlier call whose frame had the same address as `frame`."""
        self._records.pop(id(frame.f_globals if _is_module(frame) else frame), None)

    def get_record(self, frame: FrameType) -> FrameRecord:
        # A module's record is found by its globals, which its functions use after it has returned.
        owner = frame.f_globals if _is_module(frame) else frame
        record = self._records.get(id(owner))
        if record is None:
            code = frame.f_code
            file_name = code.co_filename.removeprefix(self._project_prefix)
            record = FrameRecord(self._frame_count)
            self._unsent_frames.append((_get_frame_kind(frame), code.co_name, file_name))
            self._records[id(owner)] = record
            self._frame_count += 1
        return record

    def write_step(
        self, kind: str, depth: int, stack: list[StackEntry], detail: int | str | None = None
    ) -> None:
        """Writes a step. `stack` holds frames and their line numbers, innermost first."""
        locations: list[tuple[int, int]] = []
        for frame, line_number in stack:
            record = self.get_record(frame)
            self._queue_changes(record, _read_variables(frame))
            locations.append((record.frame_id, line_number))
        namespace = stack[0][0].f_globals
        module = self._records.get(id(namespace))
        if module is not None and all(frame_id != module.frame_id for frame_id, _ in locations):
            self._queue_changes(
                module, _select_variables(dict.items(namespace), has_definitions=False)
            )

        module_id = None if module is None else module.frame_id
        unsent = (self._unsent_changes, self.values.unsent_entries, self._unsent_frames)
        line = _encode_json((kind, depth, locations, module_id, *unsent, detail)) + "\n"
        host.write("trace", line)
        for items in unsent:
            items.clear()
        self._step_count += 1
        self._trace_length += len(line)

    def _queue_changes(self, record: FrameRecord, variables: list[tuple[str, Any]]) -> None:
        describe_value = self.values.describe_value
        value_ids = {name: describe_value(value) for name, value in variables}
        if value_ids != record.value_ids:
            self._unsent_changes += [
                (record.frame_id, name, value_ids.get(name))
                for name in record.value_ids | value_ids
                if value_ids.get(name) != record.value_ids.get(name)
            ]
            record.value_ids = value_ids


def _is_module(frame: FrameType) -> bool:
    return frame.f_code.co_name == "<module>"


def _get_frame_kind(frame: FrameType) -> str:
    if frame.f_code.co_flags & CO_OPTIMIZED:
        return "function"
    return "module" if _is_module(frame) else "class"


def _read_variables(frame: FrameType) -> list[tuple[str, Any]]:
    kind = _get_frame_kind(frame)
    namespace: Any = frame.f_locals
    items: Iterable[tuple[Any, Any]]
    if kind == "function":
        items = namespace.items()
    elif issubclass(type(namespace), dict):
        items = dict.items(namespace)
    elif kind == "module":
        # During an inlined comprehension, `f_locals` holds only the comprehension's variables.
        items = (frame.f_globals | dict(namespace)).items()
    else:
        items = ()  # A metaclass supplied this namespace, so reading it would execute user code.
    return _select_variables(items, has_definitions=kind == "function")


def _select_variables(
    items: Iterable[tuple[Any, Any]], has_definitions: bool
) -> list[tuple[str, Any]]:
    variables = [
        (name, value)
        for name, value in items
        if type(name) is str
        # This test is a shortcut for the 100 names that `from turtle import *` binds.
        and (has_definitions or type(value) is not FunctionType or value.__name__ != name)
        and not name.startswith(("__", "."))
        and (has_definitions or not _is_definition(name, value))
    ]
    return variables[-MAX_VARIABLE_COUNT:]


def _is_definition(name: str, value: object) -> bool:
    """Tells whether `import`, `def` or `class` bound `name`; such names would bury the data."""
    return type(value) is ModuleType or (callable(value) and get_definition_name(value) == name)
