"""The one screen on which every turtle draws."""

from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache
from typing import Any, NoReturn

from .canvas import Canvas, round_pixels
from .colors import Color, parse_color, report_color, resolve_color
from .dialogs import ask_number, ask_text
from .errors import TurtleGraphicsError, check_number, reject_event, reject_feature
from .shapes import Shape, create_standard_shapes

# `setup` takes fractions of the monitor. This size makes the default window 800 by 600.
_MONITOR_WIDTH, _MONITOR_HEIGHT = 1600, 800
_DEFAULT_DELAY_MS = 10
_FRAME_DURATION_MS = 16


class TurtleScreen:
    """The drawing area. Call `Screen()` to get it."""

    __module__ = "turtle"

    def __init__(self) -> None:
        self._canvas = Canvas()
        self._shapes = create_standard_shapes()
        self._turtles: list[Any] = []
        self._anonymous_turtle: Any = None
        self._mode = "standard"
        self._window_size = (_MONITOR_WIDTH // 2, _MONITOR_HEIGHT * 3 // 4)
        self._canvas_size = (400, 300)
        self._restore_defaults()

    def _restore_defaults(self) -> None:
        self._background = "white"
        self._color_mode: float = 1.0
        self._update_interval = 1
        self._delay_ms = _DEFAULT_DELAY_MS

    def _get_duration_ms(self, frame_count: int) -> float:
        """Return the duration of an action that takes `frame_count` frames when fully animated."""
        if self._update_interval == 1:
            return frame_count * self._delay_ms
        return round(self._delay_ms / self._update_interval, 3) if self._update_interval else 0

    def _set_scale(self, x_scale: float, y_scale: float) -> None:
        canvas = self._canvas
        if (x_scale, y_scale) != (canvas.x_scale, canvas.y_scale):
            canvas.send("rescale", x=x_scale / canvas.x_scale, y=y_scale / canvas.y_scale)
            canvas.x_scale, canvas.y_scale = x_scale, y_scale

    def _send_window(self, left: float, bottom: float, right: float, top: float) -> None:
        corners = self._canvas.to_pixel_list([(left, top), (right, bottom)])
        self._canvas.send("window", points=corners)

    def bgcolor(self, *args: Any) -> Color | None:
        """Set or return the background colour."""
        if not args:
            return report_color(self._background, self._color_mode)
        self._background = parse_color(args, self._color_mode)
        self._canvas.send("background", color=resolve_color(self._background or "white"))
        return None

    def clear(self) -> None:
        """Delete every drawing and turtle, and restore the screen's settings."""
        for turtle in self._turtles:
            turtle._remove()
        self._turtles = []
        self._anonymous_turtle = None
        self._restore_defaults()
        self.bgcolor(self._background)

    def reset(self) -> None:
        """Reset every turtle."""
        for turtle in self._turtles:
            turtle._adopt_screen_mode()
            turtle.reset()

    def screensize(
        self, canvwidth: int | None = None, canvheight: int | None = None, bg: Any = None
    ) -> tuple[int, int] | None:
        """Set or return the canvas size. The app fits the drawing whatever this size is."""
        if canvwidth is None and canvheight is None and bg is None:
            return self._canvas_size
        self._canvas_size = (canvwidth or self._canvas_size[0], canvheight or self._canvas_size[1])
        if bg is not None:
            self.bgcolor(bg)
        return None

    def setup(
        self, width: float = 0.5, height: float = 0.75, startx: Any = None, starty: Any = None
    ) -> None:
        """Set the window size, in pixels or as fractions of a monitor."""
        width = _to_window_length("width", width, _MONITOR_WIDTH)
        height = _to_window_length("height", height, _MONITOR_HEIGHT)
        self._window_size = (width, height)
        if self._mode != "world":
            self._send_window(-width / 2, -height / 2, width / 2, height / 2)

    def setworldcoordinates(self, llx: float, lly: float, urx: float, ury: float) -> None:
        """Give the coordinates of the window's lower left and upper right corners."""
        x_scale = self._window_size[0] / float(urx - llx)
        y_scale = self._window_size[1] / float(ury - lly)
        if self._mode != "world":
            self.mode("world")
        self._set_scale(x_scale, y_scale)
        self._send_window(llx, lly, urx, ury)

    def mode(self, mode: str | None = None) -> str | None:
        """Set or return the mode: "standard", "logo" or "world". Setting it resets the turtles."""
        if mode is None:
            return self._mode
        if mode.lower() not in ("standard", "logo", "world"):
            raise TurtleGraphicsError(f"No turtle-graphics-mode {mode}")
        was_world = self._mode == "world"
        self._mode = mode.lower()
        if was_world and self._mode != "world":
            self._set_scale(1.0, 1.0)
            self.setup(*self._window_size)
        self.reset()
        return None

    def colormode(self, cmode: float | None = None) -> float | None:
        """Set or return the top of the range of red, green and blue values: 1.0 or 255."""
        if cmode is None:
            return self._color_mode
        if cmode in (1, 255):
            self._color_mode = 1.0 if cmode == 1 else 255
        return None

    def delay(self, delay: float | None = None) -> int | None:
        """Set or return the milliseconds between animation frames."""
        if delay is None:
            return self._delay_ms
        self._delay_ms = max(0, int(delay))
        return None

    def tracer(self, n: int | None = None, delay: float | None = None) -> int | None:
        """Animate only every `n`th action. With 0, draw without animation."""
        if n is None:
            return self._update_interval
        self._update_interval = abs(int(n))
        self.delay(delay)
        return None

    @contextmanager
    def no_animation(self) -> Iterator[None]:
        """Draw without animation inside a `with` block."""
        update_interval, self._update_interval = self._update_interval, 0
        try:
            yield
        finally:
            self.update()
            self._update_interval = update_interval

    def update(self) -> None:
        """Show what has been drawn so far as one animation frame."""
        self._canvas.send("pause", ms=_FRAME_DURATION_MS)

    def register_shape(self, name: str, shape: Any = None) -> None:
        """Add a shape, given as coordinate pairs or as a `Shape`."""
        if shape is None or isinstance(shape, str):
            reject_feature("register_shape", "pictures from files are")
        self._shapes[name] = shape if isinstance(shape, Shape) else Shape("polygon", shape)

    def getshapes(self) -> list[str]:
        """Return the names of the available shapes."""
        return sorted(self._shapes)

    def turtles(self) -> list[Any]:
        """Return the turtles on the screen."""
        return self._turtles

    def window_width(self) -> int:
        """Return the window's width in pixels."""
        return self._window_size[0]

    def window_height(self) -> int:
        """Return the window's height in pixels."""
        return self._window_size[1]

    def title(self, titlestring: object) -> None:
        """Set the title of the drawing."""
        self._canvas.send("title", text=str(titlestring)[:200])

    def textinput(self, title: str, prompt: str) -> str | None:
        """Ask for a line of text."""
        return ask_text(title, prompt)

    def numinput(
        self,
        title: str,
        prompt: str,
        default: float | None = None,
        minval: float | None = None,
        maxval: float | None = None,
    ) -> float | None:
        """Ask for a number from `minval` to `maxval`."""
        return ask_number(title, prompt, default, minval, maxval)

    def mainloop(self) -> None:
        """Return at once: the drawing stays on screen after the program ends."""

    def bgpic(self, picname: str | None = None) -> str:
        if picname not in (None, "nopic"):
            reject_feature("bgpic", "pictures from files are")
        return "nopic"

    def getcanvas(self) -> NoReturn:
        reject_feature("getcanvas", "tkinter is")

    def save(self, filename: object, *, overwrite: bool = False) -> NoReturn:
        reject_feature("save", "PostScript files are")

    def listen(self, xdummy: object = None, ydummy: object = None) -> NoReturn:
        reject_event("listen")

    def onkey(self, fun: object, key: object) -> NoReturn:
        reject_event("onkey")

    def onkeypress(self, fun: object, key: object = None) -> NoReturn:
        reject_event("onkeypress")

    def onkeyrelease(self, fun: object, key: object) -> NoReturn:
        reject_event("onkeyrelease")

    def onclick(self, fun: object, btn: int = 1, add: object = None) -> NoReturn:
        reject_event("onclick")

    def onscreenclick(self, fun: object, btn: int = 1, add: object = None) -> NoReturn:
        reject_event("onscreenclick")

    def ontimer(self, fun: object, t: int = 0) -> NoReturn:
        reject_event("ontimer")

    addshape = register_shape
    clearscreen = clear
    resetscreen = reset
    done = exitonclick = bye = mainloop


@cache
def Screen() -> TurtleScreen:
    """Return the screen."""
    return TurtleScreen()


def _to_window_length(parameter_name: str, length: float, monitor_length: int) -> int:
    check_number(parameter_name, length)
    is_fraction = isinstance(length, float) and 0 <= length <= 1
    return max(1, int(round_pixels(length * monitor_length if is_fraction else length)))
