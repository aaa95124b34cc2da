"""Compiles modules to bytecode. It runs inside Pyodide, so the bytecode matches the runtime."""

import marshal
import zipfile
from importlib.util import MAGIC_NUMBER

# Flags that mark the bytecode as hash-based and unchecked, then a hash that is never read.
PYC_HEADER = MAGIC_NUMBER + (1).to_bytes(4, "little") + bytes(8)


def compile_archive(input_path: str, output_path: str, filename_prefix: str) -> None:
    """Write each .py file of one zip archive to another as .pyc, and copy the other files."""
    with zipfile.ZipFile(input_path) as source, zipfile.ZipFile(output_path, "w") as output:
        for name in source.namelist():
            content = source.read(name)
            if name.endswith(".py"):
                code = compile(content, filename_prefix + name, "exec", dont_inherit=True)
                output.writestr(name + "c", PYC_HEADER + marshal.dumps(code))
            elif not name.endswith("/"):
                output.writestr(name, content)
