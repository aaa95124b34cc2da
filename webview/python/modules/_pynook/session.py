"""The functions that the worker calls around a program.

Python starts by importing this module, so it imports as little as possible. `preload_modules`
later adds what most runs need to the memory snapshot.
"""

import builtins
import sys
from importlib.machinery import SourceFileLoader
from types import TracebackType

from _pynook.layout import PROJECT_DIRECTORY, PROJECT_PREFIX
from _pynook.patches.finder import install_finder
from _pynook.shadowing import StandardModules, evict_shadowed_modules

PRELOADED_MODULE_NAMES = ("_pynook.failure_report", "_pynook.syntax_check", "datetime", "random")

_original_builtins = dict(vars(builtins))
_trace_recorder = None

install_finder()


def preload_modules(_argument: None) -> None:
    for name in PRELOADED_MODULE_NAMES:
        __import__(name)


def prepare_run(entry: str) -> None:
    """Give the interpreter the state that `python ENTRY` starts with."""
    if "random" in sys.modules:
        sys.modules["random"].seed()
    sys.path_importer_cache.pop(PROJECT_DIRECTORY, None)
    sys.argv[:] = [entry]
    entry_path = PROJECT_PREFIX + entry
    main_globals = vars(sys.modules["__main__"])
    del main_globals["_pynook"]
    main_globals.update(
        __loader__=SourceFileLoader("__main__", entry_path), __file__=entry_path, __cached__=None
    )
    evict_shadowed_modules()


def prepare_traced_run(entry: str) -> None:
    global _trace_recorder
    with StandardModules():
        from _pynook.tracer import record_trace
    prepare_run(entry)
    _trace_recorder = record_trace(PROJECT_DIRECTORY)
    _trace_recorder.__enter__()


def finish_run(error: BaseException | None) -> str:
    """Report the program's uncaught exception, and return its description or null as JSON."""
    # The program may have replaced a builtin or lowered a limit that reporting depends on.
    program_builtins = builtins.__dict__.copy()
    builtins.__dict__.update(_original_builtins)
    sys.setrecursionlimit(min(sys.getrecursionlimit(), 1_000_000) + 1000)
    try:
        if _trace_recorder is not None:
            _trace_recorder.__exit__(None, error, None if error is None else error.__traceback__)
        if error is None or isinstance(error, SystemExit) and error.code in (None, 0):
            return "null"
        with StandardModules():
            from _pynook.failure_report import report_failure
        return report_failure(error)
    finally:
        builtins.__dict__.update(program_builtins)


def finish_overflowed_run(_argument: None) -> str:
    """Report an overflow of the engine's stack as a RecursionError.

    The overflow unwound the WebAssembly stack but not Python's frames, so they are this
    function's callers.
    """
    entry = None
    frame = sys._getframe().f_back
    while frame is not None:
        entry = TracebackType(entry, frame, frame.f_lasti, frame.f_lineno or 0)
        frame = frame.f_back
    return finish_run(RecursionError("maximum recursion depth exceeded").with_traceback(entry))
