"""The Python side of Pynook's runtime."""

import sys

# A project file cannot shadow these modules, because CPython has loaded them before the program.
# zlib is among them only because the standard library is a zip archive here.
STARTUP_MODULE_NAMES = frozenset(sys.modules) - {"zlib"}
