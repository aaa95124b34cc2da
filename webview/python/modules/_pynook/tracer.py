"""Records the execution of project code as steps on the "trace" stream.

`sys.monitoring` is used instead of `sys.settrace` because it can switch itself off for library
code, survives a RecursionError in a callback, and leaves `sys.settrace` to the program.
"""

import sys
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
        events = _monitoring.events
        callbacks: dict[int, Any] = {
            events.PY_START: self._handle_start,
            events.LINE: self._handle_line,
            events.JUMP: self._handle_jump,
            events.PY_RETURN: self._handle_return,
            events.PY_YIELD: self._handle_yield,
            events.RAISE: self._handle_raise,
        }
        _monitoring.use_tool_id(_TOOL_ID, "pynook")
        for event, callback in callbacks.items():
            _monitoring.register_callback(_TOOL_ID, event, callback)
        _monitoring.set_events(_TOOL_ID, sum(callbacks))

    def __exit__(
        self, _: object, error: BaseException | None, traceback: TracebackType | None
    ) -> None:
        _monitoring.set_events(_TOOL_ID, 0)
        _monitoring.free_tool_id(_TOOL_ID)
        if self._entry_frame is None:
            return
        stack = self._read_traceback(traceback)
        if stack and not issubclass(type(error), SystemExit):
            visible_stack = stack[:-1][:MAX_INNER_FRAME_COUNT] + stack[-1:]
            self._writer.write_step("end", len(stack), visible_stack)
        else:
            self._writer.write_step("end", 1, [(self._entry_frame, 0)])

    def _is_traced(self, code: CodeType) -> bool:
        is_project_code = code.co_filename.startswith(self._project_prefix)
        return is_project_code and not code.co_name.startswith(_COMPILER_SCOPE_PREFIXES)

    def _handle_start(self, code: CodeType, _offset: int) -> object:
        if not self._is_traced(code):
            return _monitoring.DISABLE
        frame = sys._getframe(1)
        self._writer.forget_frame(frame)
        self._entry_frame = self._entry_frame or frame
        return None

    def _handle_line(self, code: CodeType, _line: int) -> object:
        return self._record_event(code, "line")

    def _handle_jump(self, code: CodeType, source: int, destination: int) -> object:
        # A loop on one line, such as `while True: pass`, emits no further LINE event.
        if destination > source or not self._is_traced(code):
            return _monitoring.DISABLE
        if _find_line(code, source) != _find_line(code, destination):
            return _monitoring.DISABLE
        return self._record_event(code, "line")

    def _handle_return(self, code: CodeType, _offset: int, value: object) -> object:
        return self._record_event(code, "return", value)

    def _handle_yield(self, code: CodeType, _offset: int, value: object) -> object:
        return self._record_event(code, "yield", value)

    def _handle_raise(self, code: CodeType, _offset: int, error: BaseException) -> None:
        if not self._is_traced(code) or issubclass(type(error), _CONTROL_FLOW_EXCEPTIONS):
            return
        # RAISE repeats in each frame that the exception passes; only the innermost is a step.
        traceback = vars(BaseException)["__traceback__"].__get__(error)
        while traceback is not None and (traceback := traceback.tb_next) is not None:
            if self._is_traced(traceback.tb_frame.f_code):
                return
        self._record_event(code, "raise", error)

    def _record_event(self, code: CodeType, kind: str, value: Any = None) -> object:
        try:
            if not self._is_traced(code) or not _is_step(code, kind):
                return _monitoring.DISABLE
            self._write_step(sys._getframe(2), kind, value)
        except RecursionError:
            pass  # The program is close to the recursion limit, and must reach it by itself.
        return None

    def _write_step(self, frame: FrameType, kind: str, value: Any) -> None:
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
            if self._is_traced(frame.f_code):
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
            if self._is_traced(traceback.tb_frame.f_code):
                lines[traceback.tb_frame] = traceback.tb_lineno or 0
            traceback = traceback.tb_next
        return list(reversed(lines.items()))


def _is_step(code: CodeType, kind: str) -> bool:
    """Excludes the results of modules and class bodies, and the suspension at an `await`."""
    if kind == "return":
        return bool(code.co_flags & CO_OPTIMIZED)
    return kind != "yield" or bool(code.co_flags & CO_GENERATOR)


def _find_line(code: CodeType, offset: int) -> int | None:
    return next((line for start, end, line in code.co_lines() if start <= offset < end), None)
