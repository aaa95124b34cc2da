"""Evaluate arithmetic by walking its syntax tree."""

import ast
import math
import operator

OPERATORS = {
    ast.Add: operator.add,
    ast.Sub: operator.sub,
    ast.Mult: operator.mul,
    ast.Div: operator.truediv,
    ast.Mod: operator.mod,
    ast.Pow: math.pow,
}
# Each takes one argument. Angles are in radians.
FUNCTIONS = {
    "sqrt": math.sqrt,
    "sin": math.sin,
    "cos": math.cos,
    "tan": math.tan,
    "log": math.log10,
    "ln": math.log,
}


def evaluate_node(node, variables):
    """Return the value of node, children first."""
    match node:
        case ast.Constant(int() | float() as number):
            return float(number)
        case ast.Name(name) if name in variables:
            return variables[name]
        case ast.UnaryOp(ast.UAdd(), operand):
            return evaluate_node(operand, variables)
        case ast.UnaryOp(ast.USub(), operand):
            return -evaluate_node(operand, variables)
        case ast.BinOp(op=op) if type(op) in OPERATORS:
            left = evaluate_node(node.left, variables)
            right = evaluate_node(node.right, variables)
            return OPERATORS[type(op)](left, right)
        case ast.Call(ast.Name(name), [argument], []):
            if name in FUNCTIONS:
                value = evaluate_node(argument, variables)
                return FUNCTIONS[name](value)
    raise SyntaxError("unsupported expression node")


def evaluate_text(text, variables):
    source = text.lower().replace("^", "**")
    source = source.replace("×", "*").replace("÷", "/")
    tree = ast.parse(source, mode="eval")
    result = evaluate_node(tree.body, variables)
    if not math.isfinite(result):
        raise OverflowError("result is not finite")
    return result
