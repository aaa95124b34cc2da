"""Runs once, before the memory snapshot, and installs the patches that later imports rely on."""

import sys

# A project file cannot shadow these modules, because CPython has loaded them before the program.
STARTUP_MODULE_NAMES = frozenset(sys.modules) - {"zlib"}


def load_runtime() -> None:
    from _pynook.patches.finder import install_finder

    install_finder()
    __import__("_pynook.session")
