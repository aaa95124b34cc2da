"""Prints and locates an uncaught exception as CPython does, without the runtime's frames."""

import json
import sys
import traceback
from collections import deque
from contextlib import suppress
from types import CodeType, TracebackType
from typing import Any

from _pynook.failure_facts import capture_failure_facts
from _pynook.layout import PROJECT_DIRECTORY, PROJECT_PREFIX, RUNTIME_PREFIX
from _pynook.shadowing import StandardModules

MAX_MESSAGE_LENGTH = 10_000
# CPython prints this many entries at most.
MAX_TRACEBACK_LENGTH = 1000


def _is_runtime_code(code: CodeType) -> bool:
    # The cache wrapper is C code on the desktop, where it has no frame.
    is_cache_wrapper = code.co_qualname == "_lru_cache_wrapper.<locals>.wrapper"
    return is_cache_wrapper or code.co_filename.startswith(RUNTIME_PREFIX)


def _list_entries(error: BaseException) -> deque[TracebackType]:
    """Return the innermost traceback entries that are not the runtime's, outermost first."""
    entries: deque[TracebackType] = deque(maxlen=MAX_TRACEBACK_LENGTH)
    entry = error.__traceback__
    while entry is not None:
        if not _is_runtime_code(entry.tb_frame.f_code):
            entries.append(entry)
        entry = entry.tb_next
    return entries


def _remove_runtime_frames(error: BaseException) -> None:
    """Remove the runtime's frames from `error` and from every exception chained to it."""
    pending: list[BaseException | None] = [error]
    visited_ids: set[int] = set()
    while pending:
        current = pending.pop()
        if current is None or id(current) in visited_ids:
            continue
        visited_ids.add(id(current))
        head = None
        for entry in reversed(_list_entries(current)):
            head = TracebackType(head, entry.tb_frame, entry.tb_lasti, entry.tb_lineno or 0)
        BaseException.with_traceback(current, head)
        pending += [current.__cause__, current.__context__]
        if isinstance(current, BaseExceptionGroup):
            pending += current.exceptions


class MemoizingStackSummary(traceback.StackSummary):
    """Formats a repeated frame once. Placing carets parses the line, which is slow 1,000 times."""

    def __init__(self, frames: traceback.StackSummary) -> None:
        super().__init__(frames)
        self._texts: dict[tuple[object, ...], str] = {}

    def format_frame_summary(self, frame_summary: traceback.FrameSummary, **options: Any) -> str:
        frame = frame_summary
        key = (frame.filename, frame.name, frame.lineno, frame.colno, frame.end_colno)
        if key not in self._texts:
            self._texts[key] = super().format_frame_summary(frame, **options)
        return self._texts[key]


def _format_failure(error: BaseException) -> str:
    if isinstance(error, SystemExit):
        return "" if isinstance(error.code, int) else f"{error.code}\n"
    summary = traceback.TracebackException.from_exception(error, compact=True)
    summary.stack = MemoizingStackSummary(summary.stack)
    return "".join(summary.format()).replace(f'File "{PROJECT_PREFIX}', 'File "')


def _print_failure(error: BaseException) -> None:
    if sys.excepthook is not sys.__excepthook__ and not isinstance(error, SystemExit):
        with suppress(BaseException):
            sys.excepthook(type(error), error, error.__traceback__)
            return
    # The program may have closed or replaced sys.stderr.
    with suppress(Exception):
        sys.stderr.write(_format_failure(error))


def _get_message(error: BaseException) -> str:
    try:
        return str(error.msg if isinstance(error, SyntaxError) else error)[:MAX_MESSAGE_LENGTH]
    except BaseException:
        return "<exception str() failed>"


def _find_location(error: BaseException) -> tuple[str | None, int | None]:
    """Return the file name and line of the innermost location in a project file."""
    locations = [
        (entry.tb_frame.f_code.co_filename, entry.tb_lineno) for entry in _list_entries(error)
    ]
    if isinstance(error, SyntaxError) and type(error.lineno) is int:
        locations.append((str(error.filename), error.lineno))
    for path, line in reversed(locations):
        if path.startswith(PROJECT_PREFIX):
            return path.removeprefix(PROJECT_PREFIX), max(line, 1)
    return None, None


def report_failure(error: BaseException) -> str:
    """Print the traceback of `error`, and return its description as JSON."""
    _remove_runtime_frames(error)
    facts = capture_failure_facts(error, PROJECT_DIRECTORY)
    with StandardModules():
        _print_failure(error)
    file_name, line = _find_location(error)
    description = {
        "errorType": type(error).__name__,
        "errorMessage": _get_message(error),
        "errorFile": file_name,
        "errorLine": line,
        "errorFacts": facts,
    }
    return json.dumps(description)
