"""Lets a project file shadow a standard module, as on the desktop, without breaking the runtime."""

import os
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from types import ModuleType

from _pynook.boot import STARTUP_MODULE_NAMES
from _pynook.layout import PROJECT_DIRECTORY

_evicted_modules: dict[str, ModuleType] = {}


def _list_shadowing_names() -> set[str]:
    file_names = os.listdir(PROJECT_DIRECTORY) if os.path.isdir(PROJECT_DIRECTORY) else []
    names = {name.removesuffix(".py") for name in file_names if name.endswith(".py")}
    return (names & sys.stdlib_module_names) - STARTUP_MODULE_NAMES


def evict_shadowed_modules() -> None:
    """Unload every preloaded module if one is shadowed, since any of them may import that one."""
    if _list_shadowing_names().isdisjoint(sys.modules):
        return
    for name in sys.modules.keys() - STARTUP_MODULE_NAMES:
        if not name.startswith("_pynook"):
            _evicted_modules[name] = sys.modules.pop(name)


@contextmanager
def use_standard_modules() -> Iterator[None]:
    """Resolve the name of a standard module to the standard library inside the block."""
    program_path = sys.path
    project_modules = {
        name: sys.modules.pop(name)
        for name in _list_shadowing_names() & sys.modules.keys()
        if getattr(sys.modules[name], "__file__", None) == f"{PROJECT_DIRECTORY}/{name}.py"
    }
    sys.modules.update(_evicted_modules)
    sys.path = [entry for entry in program_path if entry != PROJECT_DIRECTORY]
    try:
        yield
    finally:
        sys.path = program_path
        sys.modules.update(project_modules)
