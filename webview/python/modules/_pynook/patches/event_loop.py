"""asyncio's default event loop needs a socket pair. This one only waits for timers."""

import time
from asyncio.base_events import BaseEventLoop
from typing import Any

IDLE_SLEEP_SECONDS = 3600


class SleepingSelector:
    def select(self, timeout: float | None) -> list[Any]:
        time.sleep(IDLE_SLEEP_SECONDS if timeout is None else timeout)
        return []


class TimerEventLoop(BaseEventLoop):
    def __init__(self) -> None:
        super().__init__()
        self._selector = SleepingSelector()

    def _process_events(self, event_list: list[Any]) -> None:
        """There are no I/O events."""

    def _write_to_self(self) -> None:
        """No other thread exists that could need to wake the loop."""


def patch_asyncio(asyncio: Any) -> None:
    asyncio.unix_events._DefaultEventLoopPolicy._loop_factory = TimerEventLoop
    asyncio.EventLoop = asyncio.SelectorEventLoop = TimerEventLoop
