import {
  findBinding,
  findReads,
  getAllBindings,
  getBindings,
} from "@/explanations/source/bindings";
import { replaceRange } from "@/explanations/source/source-file";
import type { TextEdit } from "@/explanations/source/source-file";
import {
  asCall,
  asOperation,
  containsRange,
  findAncestor,
  getAncestors,
  getStringContent,
  unwrapParentheses,
  wrapInCall,
} from "@/explanations/source/syntax-tree";
import type { CodeNode } from "@/explanations/source/syntax-tree";
import { getType, getValue, isInputCall, isNumberType, traceValue } from "./runtime-failure";
import type { RuntimeFailure } from "./runtime-failure";

export type Converter = "int" | "float";

const MAX_CONVERSION_DEPTH = 3;
const DECIMAL_QUANTITY =
  /price|cost|weight|height|temp|celsius|fahrenheit|amount|rate|bill|radius|distance|salary|wage/i;

export function isNumericText(text: string | undefined): boolean {
  return text !== undefined && /^\s*[-+]?(\d+\.?\d*|\.\d+)\s*$/.test(text);
}

/** The operands of an arithmetic expression, at any depth. */
function getOperands(node: CodeNode): CodeNode[] {
  const operation = asOperation(unwrapParentheses(node));
  return operation
    ? [...getOperands(operation.left), ...getOperands(operation.right)]
    : [unwrapParentheses(node)];
}

function isWordLiteral(node: CodeNode): boolean {
  return (
    node.kind === "FormatString" ||
    (node.kind === "String" && !isNumericText(getStringContent(node)))
  );
}

function classifyUse(
  failure: RuntimeFailure,
  use: CodeNode,
): "number" | "join" | "text" | "neutral" {
  const operation = asOperation(use.parent);
  if (!operation) {
    const isTextArgument = /^(len|write|join)$/.test(asCall(use.parent?.parent)?.name ?? "");
    if (asCall(use.parent?.parent)?.name === "range") {
      return "number";
    }
    return use.parent?.kind === "MemberExpression" ||
      use.parent?.kind === "ForStatement" ||
      isTextArgument
      ? "text"
      : "neutral";
  }
  const other = operation.left === use ? operation.right : operation.left;
  if (operation.operator === "+") {
    const chain =
      getAncestors(use)
        .filter((ancestor, index, all) =>
          all.slice(1, index + 1).every((link) => asOperation(link)?.operator === "+"),
        )
        .at(-1) ?? use;
    return getOperands(chain).some(isWordLiteral) ? "join" : "neutral";
  }
  if (/^([=!]=|in|not)$/.test(operation.operator)) {
    return other.kind === "String" ? "text" : "neutral";
  }
  const isRepetition =
    operation.operator === "*" && (other.kind === "Number" || getType(failure, other) === "int");
  const isTextOrdering = /^[<>]/.test(operation.operator) && !isNumberType(getType(failure, other));
  return isRepetition ||
    isTextOrdering ||
    /^(and|or)$/.test(operation.operator) ||
    (operation.operator === "%" && other.kind === "TupleExpression")
    ? "neutral"
    : "number";
}

export function chooseConverter(failure: RuntimeFailure, operand: CodeNode): Converter {
  const trace = traceValue(failure, operand);
  const hasPoint = trace.some((node) =>
    (getValue(failure, node)?.text ?? getStringContent(node))?.includes("."),
  );
  return hasPoint ||
    trace.some((node) => node.kind === "VariableName" && DECIMAL_QUANTITY.test(node.text))
    ? "float"
    : "int";
}

function findUses(variable: CodeNode): CodeNode[] {
  const binding = variable.kind === "VariableName" ? findBinding(variable) : undefined;
  return binding
    ? findReads(binding.scope, variable.text).filter(
        (use) => findBinding(use)?.scope === binding.scope,
      )
    : [];
}

/** The `input()` calls that are assigned to the same variable as `variable`. */
function findInputsOf(variable: CodeNode): CodeNode[] {
  const scope = variable.kind === "VariableName" ? findBinding(variable)?.scope : undefined;
  return getBindings(variable.source, variable.text).flatMap((binding) =>
    binding.scope === scope && binding.value && isInputCall(binding.value) ? [binding.value] : [],
  );
}

/** A conversion has to stay inside the `try` that catches its `ValueError`. */
function leavesTryBlock(node: CodeNode, next: CodeNode | undefined): boolean {
  const block = findAncestor(node, "TryStatement");
  return block !== undefined && next !== undefined && !containsRange(block, next);
}

/** Converts as near to where the text is created as the lines that still need it as text allow. */
export function convertOperand(
  failure: RuntimeFailure,
  operand: CodeNode,
  converter: Converter,
  depth = 0,
): TextEdit[] {
  const fullTrace = traceValue(failure, operand);
  const endIndex = fullTrace.findIndex(
    (node, index) =>
      fullTrace[index + 1]?.source !== operand.source ||
      leavesTryBlock(node, fullTrace[index + 1]) ||
      findUses(node).some((use) => classifyUse(failure, use) === "text"),
  );
  const variables = fullTrace.slice(0, endIndex);
  const origin = fullTrace[endIndex] ?? operand;
  if (
    origin.kind === "BinaryExpression" &&
    depth < MAX_CONVERSION_DEPTH &&
    !/^(and|or)$/.test(asOperation(origin)?.operator ?? "")
  ) {
    return findTextOperands(failure, origin).flatMap((part) =>
      convertOperand(failure, part, converter, depth + 1),
    );
  }
  // Converting afterwards is too late for text that was already joined or ordered as text.
  if (origin.kind === "BinaryExpression" || /^(min|max)$/.test(asCall(origin)?.name ?? "")) {
    return [];
  }
  const content = getStringContent(origin);
  const numericUses =
    variables.length === 0
      ? findUses(origin).filter((use) => classifyUse(failure, use) === "number")
      : [];
  const joinedUses = variables
    .flatMap(findUses)
    .filter((use) => use !== operand && classifyUse(failure, use) === "join");
  return [
    ...(content === undefined
      ? wrapInCall(origin, converter)
      : [replaceRange(origin, content.trim())]),
    ...[...numericUses, ...variables.flatMap(findInputsOf)].flatMap((node) =>
      wrapInCall(node, converter),
    ),
    ...joinedUses.flatMap((use) => wrapInCall(use, "str")),
  ];
}

export function findTextOperands(failure: RuntimeFailure, node: CodeNode): CodeNode[] {
  return getOperands(node).filter(
    (operand) => getType(failure, operand) === "str" && !isWordLiteral(operand),
  );
}

/** Uses of other `input()` answers in arithmetic, which would fail next for the same reason. */
export function findRepeatedMistakes(failure: RuntimeFailure): CodeNode[] {
  return getAllBindings(failure.node.source).flatMap(({ value, scope, node }) => {
    const uses =
      value && isInputCall(value)
        ? findReads(scope, node.text).filter((use) => findBinding(use)?.node === node)
        : [];
    return uses.filter((use) => classifyUse(failure, use) === "number").slice(0, 1);
  });
}

export function removeDuplicateEdits(edits: TextEdit[]): TextEdit[] {
  return edits.filter(
    (edit, index) =>
      edits.findIndex(
        ({ from, to, insert }) =>
          from === edit.from &&
          to === edit.to &&
          (insert === edit.insert ||
            (/^(int|float)\($/.test(insert) && /^(int|float)\($/.test(edit.insert))),
      ) === index,
  );
}
