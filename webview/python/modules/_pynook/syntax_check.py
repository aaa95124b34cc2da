"""Compiles source for the editor's error marks and for fixes."""

import json


def check_syntax(source_json: str) -> str:
    """Compile the JSON string `source_json`, and return its first problem or null as JSON."""
    source: str = json.loads(source_json)
    try:
        compile(source.removeprefix("\ufeff"), "<editor>", "exec", dont_inherit=True)
    except SyntaxError as error:
        line = max(error.lineno or 1, 1)
        column = max(error.offset or 1, 1)
        end_line, end_column = max(
            (error.end_lineno or line, error.end_offset or 0), (line, column + 1)
        )
        position = {"line": line, "column": column, "endLine": end_line, "endColumn": end_column}
        return json.dumps({"message": error.msg, **position})
    return json.dumps(None)
