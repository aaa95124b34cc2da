"""Recomputes the side-effect-free expressions of a failing statement."""

import _ast
import _operator
from _collections_abc import Callable, Iterator, Mapping
from typing import Any

from _pynook.facts_values import (
    COLLECTION_TYPES,
    MAX_INTEGER_BITS,
    MAX_SCANNED_ITEMS,
    MISSING,
    SCALAR_TYPES,
    get_static_attribute,
    has_exact_type,
    summarize_value,
    take_items,
)

MAX_EXPRESSIONS = 80
MAX_EXPRESSION_LENGTH = 200
MAX_OPERAND_LENGTH = 10_000

ARITHMETIC: dict[type, Callable[[Any, Any], Any]] = {
    _ast.Add: _operator.add,
    _ast.Sub: _operator.sub,
    _ast.Mult: _operator.mul,
    _ast.Div: _operator.truediv,
    _ast.FloorDiv: _operator.floordiv,
    _ast.Mod: _operator.mod,
}
PURE_FUNCTIONS = (int, float, str, abs, round)
PURE_TEXT_METHODS = {"split", "strip", "lower", "upper", "title", "capitalize"}


def is_small_scalar(value: Any) -> bool:
    if type(value) is int:
        return value.bit_length() <= MAX_INTEGER_BITS
    if has_exact_type(value, (str, bytes)):
        return len(value) <= MAX_OPERAND_LENGTH
    return has_exact_type(value, SCALAR_TYPES)


def evaluate_subscript(container: Any, key: Any) -> Any:
    if has_exact_type(container, (list, tuple, str)) and type(key) is int:
        return container[key]
    if type(container) is dict and is_small_scalar(key):
        # A hash lookup could call `__eq__` on one of the program's own keys.
        for candidate, value in take_items(container.items(), MAX_SCANNED_ITEMS):
            if type(candidate) is type(key) and candidate == key:
                return value
    return MISSING


def evaluate_call(node: _ast.Call, scope: Mapping[str, Any]) -> Any:
    arguments = [evaluate_expression(argument, scope) for argument in node.args]
    function = evaluate_expression(node.func, scope)
    if function is len and has_exact_type(arguments[0], (str, *COLLECTION_TYPES)):
        return len(arguments[0])
    if node.keywords or not all(is_small_scalar(argument) for argument in arguments):
        return MISSING
    if len(arguments) == 1 and any(function is candidate for candidate in PURE_FUNCTIONS):
        return function(*arguments)
    if isinstance(node.func, _ast.Attribute) and node.func.attr in PURE_TEXT_METHODS:
        text = evaluate_expression(node.func.value, scope)
        if type(text) is str and is_small_scalar(text):
            return function(text, *arguments)
    return MISSING


def evaluate_node(node: _ast.AST, scope: Mapping[str, Any]) -> Any:
    match node:
        case _ast.Constant():
            return node.value
        case _ast.Name():
            return scope.get(node.id, MISSING)
        case _ast.Attribute():
            owner = evaluate_expression(node.value, scope)
            return MISSING if owner is MISSING else get_static_attribute(owner, node.attr)
        case _ast.Subscript():
            container = evaluate_expression(node.value, scope)
            return evaluate_subscript(container, evaluate_expression(node.slice, scope))
        case _ast.UnaryOp(op=_ast.USub()):
            operand = evaluate_expression(node.operand, scope)
            return -operand if is_small_scalar(operand) else MISSING
        case _ast.BinOp():
            operands = [evaluate_expression(side, scope) for side in (node.left, node.right)]
            if all(has_exact_type(x, (int, float)) and is_small_scalar(x) for x in operands):
                return ARITHMETIC[type(node.op)](*operands)
            return MISSING
        case _ast.Call():
            return evaluate_call(node, scope)
        case _:
            return MISSING


def evaluate_expression(node: _ast.AST, scope: Mapping[str, Any]) -> Any:
    """Returns MISSING for an expression that raises or that could have a side effect."""
    try:
        return evaluate_node(node, scope)
    except ArithmeticError, LookupError, TypeError, ValueError:
        return MISSING


def find_expressions(node: Any, first_line: int, last_line: int) -> Iterator[Any]:
    """Yields each one-line expression of the statements that overlap the line range."""
    if isinstance(node, _ast.stmt) and (
        node.lineno > last_line or (node.end_lineno or node.lineno) < first_line
    ):
        return
    if isinstance(node, _ast.expr) and node.lineno == node.end_lineno:
        yield node
    for field in node._fields:
        value = getattr(node, field, None)
        for child in value if isinstance(value, list) else [value]:
            if isinstance(child, _ast.AST):
                yield from find_expressions(child, first_line, last_line)


def summarize_expressions(
    source_lines: list[bytes], first_line: int, last_line: int, scope: Mapping[str, Any]
) -> list[dict[str, Any]]:
    tree = compile(b"\n".join(source_lines), "<facts>", "exec", _ast.PyCF_ONLY_AST)
    summaries: dict[str, dict[str, Any]] = {}
    expressions = take_items(find_expressions(tree, first_line, last_line), MAX_SCANNED_ITEMS)
    for node in sorted(expressions, key=lambda item: abs(item.lineno - first_line)):
        code = source_lines[node.lineno - 1][node.col_offset : node.end_col_offset].decode()
        value = evaluate_expression(node, scope)
        if value is not MISSING and len(code) <= MAX_EXPRESSION_LENGTH:
            summaries[code] = {"code": code, **summarize_value(value)}
    return take_items(summaries.values(), MAX_EXPRESSIONS)
