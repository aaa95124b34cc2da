"""Emscripten's sleep is a busy loop, which drains the battery and counts as CPU time."""

from operator import index
from typing import Any

from _pynook import host

# CPython stores a duration as signed 64-bit nanoseconds.
MAX_SECONDS = 2**63 / 1e9


def patch_time(time: Any) -> None:
    builtin_sleep = time.sleep

    def sleep(seconds: Any, /) -> None:
        is_number = isinstance(seconds, float) or hasattr(seconds, "__index__")
        duration = seconds if isinstance(seconds, float) or not is_number else index(seconds)
        if is_number and 0 < duration < MAX_SECONDS:
            host.sleep(float(duration))
        else:
            # The builtin raises CPython's error for an invalid duration.
            builtin_sleep(seconds)

    sleep.__doc__ = builtin_sleep.__doc__
    sleep.__module__ = "time"
    sleep.__qualname__ = "sleep"
    time.sleep = sleep
