"""Emscripten's sleep is a busy loop, which drains the battery and counts as CPU time."""

from types import ModuleType

from _pynook import host

# CPython stores a duration as signed 64-bit nanoseconds.
MAX_SECONDS = 2**63 / 1e9


def patch_time(time: ModuleType) -> None:
    builtin_sleep = time.sleep

    def sleep(seconds: float, /) -> None:
        if isinstance(seconds, int | float) and 0 < seconds < MAX_SECONDS:
            host.sleep(float(seconds))
        else:
            # The builtin raises CPython's error for an invalid duration.
            builtin_sleep(seconds)

    sleep.__doc__ = builtin_sleep.__doc__
    sleep.__module__ = "time"
    sleep.__qualname__ = "sleep"
    vars(time)["sleep"] = sleep
