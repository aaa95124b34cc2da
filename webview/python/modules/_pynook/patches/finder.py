"""The import hook that patches standard modules and refuses those that a phone cannot run."""

import os
import sys
from importlib import import_module
from importlib.machinery import ModuleSpec, PathFinder
from types import ModuleType

from _pynook.layout import PROJECT_DIRECTORY, PROJECT_PREFIX

# Importing typing would slow Python's start, and annotations are evaluated lazily.
TYPE_CHECKING = False
if TYPE_CHECKING:
    from collections.abc import Sequence
    from typing import Any

# Each value names the function, in this package, that receives the imported module.
PATCHES = {
    "asyncio": "event_loop.patch_asyncio",
    "functools": "cache.patch_functools",
    "getpass": "secret_input.patch_getpass",
    "hashlib": "key_derivation.patch_hashlib",
    "multiprocessing.process": "unavailable.patch_multiprocessing",
    "socket": "unavailable.patch_socket",
    "ssl": "unavailable.patch_ssl",
    "subprocess": "unavailable.patch_subprocess",
    "threading": "unavailable.patch_threading",
    "time": "sleep.patch_time",
    "webbrowser": "unavailable.patch_webbrowser",
    "zoneinfo._common": "unavailable.patch_zoneinfo",
}

UNAVAILABLE_MODULE_REASONS = {
    "tkinter": "it opens desktop windows",
    "idlelib": "it opens desktop windows",
    "turtledemo": "it opens desktop windows",
    "curses": "it needs a desktop terminal",
    "readline": "it needs a desktop terminal",
    "msvcrt": "it needs Windows",
    "winreg": "it needs Windows",
    "winsound": "it needs Windows",
    "ctypes": "it calls a computer's system libraries",
    "_ctypes": "it calls a computer's system libraries",
    "_multiprocessing": "it starts other programs",
    "dbm": "its database files are not included",
    "ensurepip": "it installs packages",
    "venv": "it installs packages",
    "grp": "it needs a desktop operating system",
    "pwd": "it needs a desktop operating system",
    "resource": "it needs a desktop operating system",
    "syslog": "it needs a desktop operating system",
}

# Built in here, but shared libraries on the desktop, where a project file therefore wins.
SHADOWABLE_BUILTIN_NAMES = frozenset(
    "array binascii cmath fcntl math mmap pyexpat select termios unicodedata zlib".split()
)


def _apply_patch(module: ModuleType) -> None:
    file_name, function_name = PATCHES[module.__name__].split(".")
    getattr(import_module(f"_pynook.patches.{file_name}"), function_name)(module)


class PatchingLoader:
    def __init__(self, loader: Any) -> None:
        self._loader = loader

    def __getattr__(self, name: str) -> Any:
        return getattr(self._loader, name)

    def exec_module(self, module: ModuleType) -> None:
        self._loader.exec_module(module)
        _apply_patch(module)


class RuntimeFinder:
    def find_spec(
        self, name: str, path: Sequence[str] | None = None, target: ModuleType | None = None
    ) -> ModuleSpec | None:
        if name == "_pyodide_core":
            raise ModuleNotFoundError(f"No module named {name!r}", name=name)
        if name in SHADOWABLE_BUILTIN_NAMES:
            is_shadowed = PROJECT_DIRECTORY in sys.path and os.path.isfile(
                f"{PROJECT_PREFIX}{name}.py"
            )
            return PathFinder.find_spec(name, path) if is_shadowed else None
        if name not in PATCHES and name not in UNAVAILABLE_MODULE_REASONS:
            return None

        spec = PathFinder.find_spec(name, path)
        if spec is not None and str(spec.origin).startswith(PROJECT_PREFIX):
            return spec
        if name in UNAVAILABLE_MODULE_REASONS:
            reason = UNAVAILABLE_MODULE_REASONS[name]
            message = f"{name.lstrip('_')} is not available on a phone, because {reason}."
            raise ModuleNotFoundError(message, name=name)
        if spec is not None:
            patching_loader: Any = PatchingLoader(spec.loader)
            spec.loader = patching_loader
        return spec


def install_finder() -> None:
    sys.meta_path.insert(0, RuntimeFinder())
    for name in PATCHES.keys() & sys.modules.keys():
        _apply_patch(sys.modules[name])
