"""Lets a project file shadow a standard module, as on the desktop, without breaking the runtime."""

import os
import sys
from types import ModuleType

from _pynook import STARTUP_MODULE_NAMES
from _pynook.layout import PROJECT_DIRECTORY, PROJECT_PREFIX

_evicted_modules: dict[str, ModuleType] = {}


def _list_shadowed_names() -> set[str]:
    """Return the names of the loaded standard modules for which the project has a file."""
    names = (sys.stdlib_module_names & sys.modules.keys()) - STARTUP_MODULE_NAMES
    file_names = os.listdir(PROJECT_DIRECTORY) if os.access(PROJECT_DIRECTORY, os.R_OK) else []
    return {name for name in names if f"{name}.py" in file_names}


def evict_shadowed_modules() -> None:
    """Unload every preloaded module if one is shadowed, since any of them may import that one."""
    if not _list_shadowed_names():
        return
    for name in sys.modules.keys() - STARTUP_MODULE_NAMES:
        if not name.startswith("_pynook"):
            _evicted_modules[name] = sys.modules.pop(name)


class StandardModules:
    """A context in which the name of a standard module resolves to the standard library."""

    def __enter__(self) -> None:
        self._program_path = sys.path
        self._project_modules = {
            name: sys.modules.pop(name)
            for name in _list_shadowed_names()
            if getattr(sys.modules[name], "__file__", None) == f"{PROJECT_PREFIX}{name}.py"
        }
        sys.modules.update(_evicted_modules)
        sys.path = [entry for entry in sys.path if entry != PROJECT_DIRECTORY]

    def __exit__(self, *_exception: object) -> None:
        sys.path = self._program_path
        sys.modules.update(self._project_modules)
