"""Commands from Python to the worker that hosts the interpreter."""

from posix import write as write_descriptor

# Importing typing would slow Python's start, and annotations are evaluated lazily.
TYPE_CHECKING = False
if TYPE_CHECKING:
    from typing import NoReturn

# The worker opens this descriptor. Each write is one command: a name, a space and an argument.
COMMAND_DESCRIPTOR = 3


def _send_command(name: str, argument: str = "") -> None:
    write_descriptor(COMMAND_DESCRIPTOR, f"{name} {argument}".encode(errors="replace"))


def write(stream: str, text: str) -> None:
    """Send whole JSON lines on the stream "drawing" or "trace", in order with stdout."""
    _send_command(stream, text)


def sleep(seconds: float) -> None:
    """Block without using the CPU or counting toward the CPU timeout."""
    _send_command("sleep", repr(seconds))


def hide_next_input() -> None:
    """Mark the next input request as secret."""
    _send_command("secret")


def end_run() -> NoReturn:
    """End the run as finished, without running `except` or `finally` blocks."""
    _send_command("end")
    raise AssertionError("the worker returned from the end command")
