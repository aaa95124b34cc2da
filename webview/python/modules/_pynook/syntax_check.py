"""Compiles source for the editor's error marks and for fixes."""

import json


def _convert_byte_column(source: str, line: int, byte_column: int) -> int:
    """Convert a 1-based UTF-8 byte column to a 1-based code point column."""
    line_bytes = b"".join(source.encode(errors="replace").splitlines()[line - 1 : line])
    return len(line_bytes[: byte_column - 1].decode(errors="ignore")) + 1


def check_syntax(source_json: str) -> str:
    """Compile the JSON string `source_json`, and return its first problem or null as JSON."""
    source: str = json.loads(source_json).removeprefix("\ufeff")
    try:
        compile(source, "<editor>", "exec", dont_inherit=True)
    except SyntaxError as error:
        line, column = max(error.lineno or 1, 1), max(error.offset or 1, 1)
        end_line, end_column = error.end_lineno or line, max(error.end_offset or 1, 1)
        # The parser counts code points and attaches the line; later stages count bytes.
        if error.text is None:
            column = _convert_byte_column(source, line, column)
            end_column = _convert_byte_column(source, end_line, end_column)
        end_line, end_column = max((end_line, end_column), (line, column + 1))
        position = {"line": line, "column": column, "endLine": end_line, "endColumn": end_column}
        return json.dumps({"message": error.msg, **position})
    return json.dumps(None)
