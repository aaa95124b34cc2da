"""Records the execution of project code as steps on the "trace" stream.

`sys.monitoring` is used instead of `sys.settrace` because it can switch itself off for library
code, survives a RecursionError in a callback, and leaves `sys.settrace` to the program.
"""

import builtins
import sys
from collections.abc import Callable
from types import CodeType, FrameType, TracebackType
from typing import Any

from _pynook import host
from _pynook.trace_steps import CO_GENERATOR, CO_OPTIMIZED, StackEntry, StepWriter
from _pynook.trace_text import format_exception

# A step holds this many innermost frames, and the outermost frame.
MAX_INNER_FRAME_COUNT = 5

_monitoring = sys.monitoring
_TOOL_ID = 4
_CONTROL_FLOW_EXCEPTIONS = (StopIteration, StopAsyncIteration, GeneratorExit, SystemExit)
_COMPILER_SCOPE_PREFIXES = ("__annotate__", "<generic parameters")


def record_trace(project_directory: str) -> TraceRecorder:
    """Returns a context manager that records the code in `project_directory` while it is open."""
    return TraceRecorder(project_directory.rstrip("/") + "/")


class TraceRecorder:
    def __init__(self, project_prefix: str) -> None:
        self._project_prefix = project_prefix
        self._writer = StepWriter(project_prefix)
        self._entry_frame: FrameType | None = None

    def __enter__(self) -> None:
        _pin_builtins()
        events = _monitoring.events
        handlers: dict[int, Callable[..., object]] = {
            events.PY_START: self._handle_start,
            events.LINE: self._handle_line,
            events.JUMP: self._handle_jump,
            events.PY_RETURN: self._handle_return,
            events.PY_YIELD: self._handle_yield,
            events.RAISE: self._handle_raise,
        }
        _monitoring.use_tool_id(_TOOL_ID, "pynook")
        for event, handler in handlers.items():
            _monitoring.register_callback(_TOOL_ID, event, _create_callback(handler))
        _monitoring.set_events(_TOOL_ID, sum(handlers))

    def __exit__(
        self, _: object, error: BaseException | None, traceback: TracebackType | None
    ) -> None:
        _monitoring.set_events(_TOOL_ID, 0)
        _monitoring.free_tool_id(_TOOL_ID)
        if self._entry_frame is None:
            return
        if type(error) is RecursionError:
            _drop_unstarted_frame(traceback)
        self._writer.values.begin_step()
        stack = self._read_traceback(traceback)
        if stack and not issubclass(type(error), SystemExit):
            visible_stack = stack[:-1][:MAX_INNER_FRAME_COUNT] + stack[-1:]
            self._writer.write_step("end", len(stack), visible_stack)
        else:
            self._writer.write_step("end", 1, [(self._entry_frame, 0)])

    def _is_traced(self, frame: FrameType) -> bool:
        code = frame.f_code
        is_project_code = code.co_filename.startswith(self._project_prefix)
        return is_project_code and not code.co_name.startswith(_COMPILER_SCOPE_PREFIXES)

    def _handle_start(self, frame: FrameType, _offset: int) -> object:
        if not self._is_traced(frame):
            return _monitoring.DISABLE
        self._writer.forget_frame(frame)
        self._entry_frame = self._entry_frame or frame
        return None

    def _handle_line(self, frame: FrameType, _line: int) -> object:
        return self._record_event(frame, "line")

    def _handle_jump(self, frame: FrameType, source: int, destination: int) -> object:
        # A loop on one line, such as `while True: pass`, emits no further LINE event.
        if destination > source or not self._is_traced(frame):
            return _monitoring.DISABLE
        if _find_line(frame.f_code, source) != _find_line(frame.f_code, destination):
            return _monitoring.DISABLE
        return self._record_event(frame, "line")

    def _handle_return(self, frame: FrameType, _offset: int, value: object) -> object:
        if not frame.f_code.co_flags & CO_OPTIMIZED:
            return _monitoring.DISABLE  # A module or a class body has no result to show.
        return self._record_event(frame, "return", value)

    def _handle_yield(self, frame: FrameType, _offset: int, value: object) -> object:
        if not frame.f_code.co_flags & CO_GENERATOR:
            return _monitoring.DISABLE  # A coroutine is suspended at an `await`.
        return self._record_event(frame, "yield", value)

    def _handle_raise(self, frame: FrameType, _offset: int, error: BaseException) -> None:
        if not self._is_traced(frame) or issubclass(type(error), _CONTROL_FLOW_EXCEPTIONS):
            return
        # RAISE repeats in each frame that the exception passes; only the innermost is a step.
        traceback = vars(BaseException)["__traceback__"].__get__(error)
        while traceback is not None and (traceback := traceback.tb_next) is not None:
            if self._is_traced(traceback.tb_frame):
                return
        self._write_step(frame, "raise", error)

    def _record_event(self, frame: FrameType, kind: str, value: object = None) -> object:
        if not self._is_traced(frame):
            return _monitoring.DISABLE
        return self._write_step(frame, kind, value)

    def _write_step(self, frame: FrameType, kind: str, value: Any) -> None:
        self._writer.values.begin_step()
        depth, stack = self._read_stack(frame)
        if self._writer.is_at_last_step:
            self._writer.write_step("limit", depth, stack)
            host.end_run()
        elif kind == "line":
            self._writer.write_step(kind, depth, stack)
        elif kind == "raise":
            self._writer.write_step(kind, depth, stack, format_exception(value))
        else:
            self._writer.write_step(kind, depth, stack, self._writer.values.describe_value(value))

    def _read_stack(self, innermost_frame: FrameType) -> tuple[int, list[StackEntry]]:
        """Returns the number of project frames and the visible ones, at a cost that is constant."""
        frames: list[FrameType] = []
        frame: FrameType | None = innermost_frame
        while frame is not None and len(frames) < MAX_INNER_FRAME_COUNT:
            if self._is_traced(frame):
                frames.append(frame)
            frame = None if frame is self._entry_frame else frame.f_back
        depth = self._writer.get_record(frames[-1]).depth + len(frames) - 1
        self._writer.get_record(innermost_frame).depth = depth
        if self._entry_frame is not None and frames[-1] is not self._entry_frame:
            frames.append(self._entry_frame)
        return depth, [(frame, frame.f_lineno or 0) for frame in frames]

    def _read_traceback(self, traceback: TracebackType | None) -> list[StackEntry]:
        """Returns the project frames of `traceback`, innermost first."""
        lines: dict[FrameType, int] = {}
        while traceback is not None:
            if self._is_traced(traceback.tb_frame):
                lines[traceback.tb_frame] = traceback.tb_lineno or 0
            traceback = traceback.tb_next
        return list(reversed(lines.items()))


def _pin_builtins() -> None:
    """Copies the builtins into the tracer's modules, since the program may replace any of them."""
    for name, module in sys.modules.items():
        if name.startswith("_pynook.trace"):
            vars(module).update(vars(builtins) | vars(module))


def _create_callback(handler: Callable[..., object]) -> Callable[..., object]:
    def call_handler(_code: CodeType, *arguments: object) -> object:
        try:
            return handler(sys._getframe(1), *arguments)
        except RecursionError:
            return None  # The program is close to the limit, and must reach it by itself.

    return call_handler


def _drop_unstarted_frame(traceback: TracebackType | None) -> None:
    """Blames a RecursionError on the call, as an ordinary run does, and not on the `def` line.

    In the deepest frame that the limit allows, the PY_START callback itself cannot be called.
    """
    while traceback is not None and (inner := traceback.tb_next) is not None:
        if inner.tb_next is None and inner.tb_lineno == inner.tb_frame.f_code.co_firstlineno:
            traceback.tb_next = None
        traceback = inner


def _find_line(code: CodeType, offset: int) -> int | None:
    return next((line for start, end, line in code.co_lines() if start <= offset < end), None)
