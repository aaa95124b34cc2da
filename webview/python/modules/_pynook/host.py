"""Calls from Python to the worker that hosts the interpreter."""

import json
import os
from typing import NoReturn

DEVICE_PATH = "/dev/pynook"


def write(stream: str, text: str) -> None:
    """Send `text` on `stream`, in program order with every other stream."""
    _send({"type": "write", "stream": stream, "text": text})


def end_run() -> NoReturn:
    """End the run as finished, without running `except` or `finally` blocks."""
    _send({"type": "end"})
    raise AssertionError("the worker returned from an end request")


def _send(request: dict[str, object]) -> None:
    descriptor = os.open(DEVICE_PATH, os.O_WRONLY)
    os.write(descriptor, json.dumps(request).encode())
    os.close(descriptor)
