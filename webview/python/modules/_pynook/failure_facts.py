"""Captures the facts about an uncaught exception that error explanations are built from.

The result is JSON data of bounded size. Capturing never calls the program's code and never raises.
src/explanations/failure-facts.ts declares the schema.
"""

import builtins
import sys
from _collections_abc import Callable
from _io import BufferedReader, FileIO, TextIOWrapper
from typing import Any

from _pynook.facts_expressions import summarize_expressions
from _pynook.facts_values import (
    MISSING,
    ModuleType,
    get_class_field,
    get_static_attribute,
    get_type_name,
    list_attributes,
    summarize_value,
    take_items,
)

MAX_FRAMES = 6
MAX_VARIABLES = 200
MAX_SOURCE_BYTES = 400_000
MAX_DATA_FILES = 4
MAX_DATA_FILE_CHARACTERS = 1000


def get_error_field(error: BaseException, owner: type, name: str) -> Any:
    """Reads a field through the built-in class's descriptor, bypassing a subclass's overrides."""
    return owner.__dict__[name].__get__(error) if issubclass(type(error), owner) else MISSING


class Failure:
    def __init__(self, error: BaseException, project_directory: str) -> None:
        self.error = error
        self.prefix = project_directory.rstrip("/") + "/"
        self.project_entries: list[Any] = []
        self.library_entry: Any = None
        entry = get_error_field(error, BaseException, "__traceback__")
        while entry is not None:
            if entry.tb_frame.f_code.co_filename.startswith(self.prefix):
                self.project_entries.append(entry)
                self.library_entry = None
            elif self.library_entry is None:
                self.library_entry = entry
            entry = entry.tb_next


def read_source_lines(entry: Any) -> list[bytes]:
    with open(entry.tb_frame.f_code.co_filename, "rb") as file:
        return file.read(MAX_SOURCE_BYTES).removeprefix(b"\xef\xbb\xbf").splitlines()


def get_position(entry: Any) -> tuple[int, int, int, int]:
    """Returns the failing instruction's lines and its 0-based UTF-8 byte columns."""
    return take_items(entry.tb_frame.f_code.co_positions(), entry.tb_lasti // 2 + 1)[-1]


def get_variables(entry: Any) -> dict[str, Any]:
    """Returns the frame's variables, with the nearest scope and the latest definitions last."""
    frame = entry.tb_frame
    variables = dict(dict.items(frame.f_globals))
    # A class body's namespace can be a mapping that the program defined.
    if frame.f_code.co_flags & 1 or type(frame.f_locals) is dict:
        for name, value in frame.f_locals.items():
            variables.pop(name, None)
            variables[name] = value
    return {
        name: value
        for name, value in variables.items()
        if type(name) is str and not name.startswith("__")
    }


def capture_error_types(failure: Failure) -> list[str]:
    classes = get_class_field(type(failure.error), "__mro__")
    return [get_class_field(cls, "__name__") for cls in classes]


def capture_syntax_problem(failure: Failure) -> dict[str, Any] | None:
    fields = ("msg", "filename", "lineno", "offset", "end_lineno", "end_offset")
    message, file_name, line, column, end_line, end_column = (
        get_error_field(failure.error, SyntaxError, field) for field in fields
    )
    if type(message) is not str or type(file_name) is not str or type(line) is not int:
        return None
    return {
        "message": message[:300],
        "fileName": file_name.removeprefix(failure.prefix),
        "line": line,
        "column": column if type(column) is int else 1,
        "endLine": end_line if type(end_line) is int else line,
        "endColumn": end_column if type(end_column) is int else 1,
    }


def capture_frames(failure: Failure) -> list[dict[str, Any]]:
    frames: list[dict[str, Any]] = []
    for entry in reversed(failure.project_entries[-MAX_FRAMES:]):
        lines = read_source_lines(entry)
        line, end_line, column, end_column = get_position(entry)
        frames.append(
            {
                "fileName": entry.tb_frame.f_code.co_filename.removeprefix(failure.prefix),
                "functionName": entry.tb_frame.f_code.co_name,
                "line": line,
                "column": len(lines[line - 1][:column].decode()) + 1,
                "endLine": end_line,
                "endColumn": len(lines[end_line - 1][:end_column].decode()) + 1,
            }
        )
    return frames


def capture_library_module(failure: Failure) -> str | None:
    name = failure.library_entry.tb_frame.f_globals.get("__name__")
    return name if type(name) is str and failure.project_entries else None


def capture_variables(failure: Failure) -> list[dict[str, Any]]:
    variables = list(get_variables(failure.project_entries[-1]).items())[-MAX_VARIABLES:]
    return [{"code": name, **summarize_value(value)} for name, value in variables]


def capture_expressions(failure: Failure) -> list[dict[str, Any]]:
    entry = failure.project_entries[-1]
    line, end_line, _, _ = get_position(entry)
    scope = {**vars(builtins), **get_variables(entry)}
    return summarize_expressions(read_source_lines(entry), line, end_line, scope)


def capture_attributes(failure: Failure) -> list[str]:
    """Lists the attributes of the object or module in which a name was not found."""
    module_name = get_error_field(failure.error, ImportError, "name")
    if type(module_name) is str:
        return list_attributes(sys.modules[module_name])
    owner = get_error_field(failure.error, AttributeError, "obj")
    return [] if owner is MISSING else list_attributes(owner)


def capture_name_owners(failure: Failure) -> list[dict[str, str]]:
    """Lists the modules in scope, and `self`, that have the undefined name as an attribute."""
    missing_name = get_error_field(failure.error, NameError, "name")
    if type(missing_name) is not str:
        return []
    owners = [
        {"name": name, "memberType": get_type_name(member)}
        for name, value in get_variables(failure.project_entries[-1]).items()
        if (name == "self" or type(value) is ModuleType)
        and (member := get_static_attribute(value, missing_name)) is not MISSING
    ]
    return owners[:MAX_VARIABLES]


def capture_missing_key(failure: Failure) -> dict[str, Any] | None:
    if not issubclass(type(failure.error), KeyError):
        return None
    return summarize_value(get_error_field(failure.error, BaseException, "args")[0])


def capture_data_file_names(failure: Failure) -> list[str]:
    if not issubclass(type(failure.error), OSError):
        return []
    return sorted(sys.modules["posix"].listdir(failure.prefix))[:MAX_VARIABLES]


def capture_data_file_starts(failure: Failure) -> list[list[str]]:
    """Returns the first two lines of each data file that the program holds, open or closed."""
    if not issubclass(type(failure.error), ValueError):
        return []
    paths = [
        value.buffer.raw.name
        for entry in failure.project_entries[-MAX_FRAMES:]
        for value in get_variables(entry).values()
        if type(value) is TextIOWrapper
        and type(value.buffer) is BufferedReader
        and type(value.buffer.raw) is FileIO
    ]
    starts: list[list[str]] = []
    for path in [path for path in paths if type(path) is str][:MAX_DATA_FILES]:
        with open(path, encoding="utf-8", errors="replace") as file:
            starts.append(file.read(MAX_DATA_FILE_CHARACTERS).splitlines()[:2])
    return starts


CAPTURES: dict[str, Callable[[Failure], object]] = {
    "errorTypes": capture_error_types,
    "syntaxProblem": capture_syntax_problem,
    "frames": capture_frames,
    "libraryModule": capture_library_module,
    "variables": capture_variables,
    "expressions": capture_expressions,
    "attributes": capture_attributes,
    "nameOwners": capture_name_owners,
    "missingKey": capture_missing_key,
    "directoryEntries": capture_data_file_names,
    "dataFileStarts": capture_data_file_starts,
    "builtinNames": lambda _: [name for name in vars(builtins) if not name.startswith("_")][:300],
    "standardModules": lambda _: sorted(n for n in sys.stdlib_module_names if n[0] != "_"),
}


def capture_failure_facts(error: BaseException, project_directory: str) -> dict[str, object]:
    """Returns the facts that could be captured; one that is unavailable is omitted."""
    facts: dict[str, object] = {}
    for name, capture in CAPTURES.items():
        try:
            value = capture(Failure(error, project_directory))
        except Exception:
            continue
        if value is not None:
            facts[name] = value
    return facts
