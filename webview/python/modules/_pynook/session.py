"""The functions that the worker calls around a program.

The worker takes its memory snapshot after importing this module, so everything that is imported
here is already loaded when a run begins.
"""

import builtins
import json
import random
import sys
from contextlib import ExitStack
from importlib.machinery import SourceFileLoader
from types import TracebackType
from typing import Any

from _pynook.failure_facts import capture_failure_facts
from _pynook.failure_report import describe_failure, print_failure, remove_runtime_frames
from _pynook.layout import PROJECT_DIRECTORY, PROJECT_PREFIX
from _pynook.shadowing import evict_shadowed_modules, use_standard_modules

_original_builtins = dict(vars(builtins))
_tracing = ExitStack()


def prepare_run(request_json: str) -> None:
    """Give the interpreter the state that `python ENTRY` starts with."""
    request = json.loads(request_json)
    entry_path = PROJECT_PREFIX + request["entry"]
    random.seed()
    sys.path_importer_cache.pop(PROJECT_DIRECTORY, None)
    sys.argv[:] = [request["entry"]]
    main_globals = vars(sys.modules["__main__"])
    del main_globals["_pynook"]
    main_globals.update(
        __loader__=SourceFileLoader("__main__", entry_path), __file__=entry_path, __cached__=None
    )

    if not request["isTraced"]:
        evict_shadowed_modules()
        return
    with use_standard_modules():
        from _pynook.tracer import record_trace
    evict_shadowed_modules()
    _tracing.enter_context(record_trace(PROJECT_DIRECTORY))


def finish_run(error: BaseException | None) -> str:
    """Report the program's uncaught exception, if any, and return the outcome as JSON."""
    # The program may have replaced a builtin or lowered a limit that reporting depends on.
    program_builtins = builtins.__dict__.copy()
    builtins.__dict__.update(_original_builtins)
    sys.setrecursionlimit(sys.getrecursionlimit() + 1000)
    if error is None:
        _tracing.close()
    else:
        _tracing.__exit__(type(error), error, error.__traceback__)

    is_clean_exit = isinstance(error, SystemExit) and error.code in (None, 0)
    outcome = json.dumps(None if error is None or is_clean_exit else _report_failure(error))
    builtins.__dict__.update(program_builtins)
    return outcome


def finish_overflowed_run(_argument: None) -> str:
    """Report an overflow of the engine's stack as a RecursionError.

    The overflow unwound the WebAssembly stack but not Python's frames, so they are this
    function's callers.
    """
    sys.setrecursionlimit(sys.getrecursionlimit() + 1000)
    entry = None
    frame = sys._getframe().f_back
    while frame is not None:
        entry = TracebackType(entry, frame, frame.f_lasti, frame.f_lineno or 0)
        frame = frame.f_back
    return finish_run(RecursionError("maximum recursion depth exceeded").with_traceback(entry))


def _report_failure(error: BaseException) -> dict[str, Any]:
    remove_runtime_frames(error)
    facts = capture_failure_facts(error, PROJECT_DIRECTORY)
    with use_standard_modules():
        print_failure(error)
        return {**describe_failure(error), "errorFacts": facts}


def check_syntax(source_json: str) -> str:
    """Compile the JSON string `source_json`, and return its first problem or null as JSON."""
    source: str = json.loads(source_json)
    try:
        compile(source.removeprefix("\ufeff"), "<editor>", "exec", dont_inherit=True)
    except SyntaxError as error:
        line = max(error.lineno or 1, 1)
        column = max(error.offset or 1, 1)
        end_line, end_column = max(
            (error.end_lineno or line, error.end_offset or 0), (line, column + 1)
        )
        position = {"line": line, "column": column, "endLine": end_line, "endColumn": end_column}
        return json.dumps({"message": error.msg, **position})
    return json.dumps(None)
