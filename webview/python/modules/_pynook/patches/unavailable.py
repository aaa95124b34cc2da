"""Modules that others import, but whose operations cannot work, fail with a sentence when used."""

import _thread
import os
from collections.abc import Callable
from typing import Any, NoReturn

NO_NETWORK = "The internet and sockets are not available to programs on a phone."
NO_PROCESSES = "Starting other programs is not available on a phone."
NO_THREADS = "Threads are not available on a phone."
NO_BROWSER = "Opening a web browser is not available to programs on a phone."
NO_TIME_ZONES = (
    "Named time zones are not available on a phone. "
    "Use datetime.timezone, or astimezone() for local time."
)


def _create_refusal(error_type: type[Exception], message: str) -> Callable[..., NoReturn]:
    def refuse(*_arguments: object, **_keywords: object) -> NoReturn:
        raise error_type(message)

    return refuse


def patch_socket(socket: Any) -> None:
    refuse = _create_refusal(OSError, NO_NETWORK)
    socket.socket.__init__ = socket.socketpair = refuse
    socket.getaddrinfo = socket.gethostbyname = socket.gethostbyname_ex = refuse
    socket.gethostbyaddr = refuse


def patch_ssl(ssl: Any) -> None:
    refuse = _create_refusal(OSError, NO_NETWORK)
    ssl.create_default_context = ssl._create_default_https_context = refuse


def patch_subprocess(subprocess: Any) -> None:
    refuse = _create_refusal(OSError, NO_PROCESSES)

    def call(args: object, **_options: object) -> int:
        # Clearing the screen is the one command that works, as it does through os.system.
        return os.system("clear") if args in ("clear", "cls", ["clear"], ["cls"]) else refuse()

    def run(args: object, **_options: object) -> object:
        return subprocess.CompletedProcess(args, call(args))

    subprocess.Popen.__init__ = refuse
    subprocess.call = call
    subprocess.run = run


def patch_multiprocessing(process: Any) -> None:
    process.BaseProcess.start = _create_refusal(OSError, NO_PROCESSES)


def patch_threading(threading: Any) -> None:
    refuse = _create_refusal(RuntimeError, NO_THREADS)
    threading.Thread.start = _thread.start_new_thread = refuse


def patch_webbrowser(webbrowser: Any) -> None:
    webbrowser.open = _create_refusal(webbrowser.Error, NO_BROWSER)


def patch_zoneinfo(common: Any) -> None:
    common.load_tzdata = _create_refusal(common.ZoneInfoNotFoundError, NO_TIME_ZONES)
