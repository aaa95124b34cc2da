"""getpass turns off a terminal's echo; here the app's input field hides the answer instead."""

from typing import Any

from _pynook import host


def patch_getpass(module: Any) -> None:
    def getpass(
        prompt: str = "Password: ", stream: object = None, *, echo_char: str | None = None
    ) -> str:
        host.hide_next_input()
        return input(prompt)

    module.getpass = getpass
