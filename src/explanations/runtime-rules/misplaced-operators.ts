import type { Diagnosis } from "@/explanations/diagnosis";
import { replaceRange } from "@/explanations/source/source-file";
import { asCall, asOperation, getSibling } from "@/explanations/source/syntax-tree";
import { quoteCode } from "@/explanations/wording";
import { getOperandTypes } from "./concatenation";
import { isNumberType } from "./runtime-failure";
import type { RuntimeFailure } from "./runtime-failure";

export function diagnoseUnaryPlus({
  node,
  statement,
  message,
}: RuntimeFailure): Diagnosis | undefined {
  if (!/bad operand type for unary \+: '(str|list)'/.test(message)) {
    return undefined;
  }
  const to = node.children[1]?.from ?? node.from;
  const sign = statement.children.find(
    (child) => child.kind === "AssignOp" && getSibling(child, 1)?.from === node.from,
  );
  if (sign) {
    return {
      cause: "reversed-update-operator",
      text: "To add to a variable, write ‹+=›. With ‹=+›, the ‹+› has nothing on its left to join to.",
      edits: [replaceRange({ ...sign, to }, "+= ")],
    };
  }
  return {
    cause: "comma-and-plus",
    text: "This ‹+› has nothing on its left to join to. Use either a comma or a ‹+› between two values, not both.",
    edits: [replaceRange({ ...node, to }, "")],
  };
}

/** `len(items - 1)` for `len(items) - 1`. */
export function diagnoseOperatorInsideCall(failure: RuntimeFailure): Diagnosis | undefined {
  const { node } = failure;
  const operation = asOperation(node);
  const call = asCall(node.parent?.parent);
  const [leftType = "", rightType] = getOperandTypes(failure);
  const acceptedTypes = call?.name === "len" ? /^(str|list|tuple|dict|set)$/ : /^(list|tuple)$/;
  if (
    !operation ||
    !call ||
    call.positional.length !== 1 ||
    !/^(len|sum|min|max)$/.test(call.callee.text) ||
    !acceptedTypes.test(leftType) ||
    !isNumberType(rightType)
  ) {
    return undefined;
  }
  const code = `${call.name}(${operation.left.text})${node.text.slice(operation.left.text.length)}`;
  const outerOperator = asOperation(call.node.parent)?.operatorNode;
  return {
    cause: "operator-inside-call",
    text: `The bracket of ‹${call.name}(› closes too late, so ‹${operation.operator}› works on ${quoteCode(operation.left.text)} itself. Write ${quoteCode(code)}.`,
    edits: [replaceRange(call.node, outerOperator?.kind === "ArithOp" ? `(${code})` : code)],
  };
}
