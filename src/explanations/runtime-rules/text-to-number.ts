import type { Diagnosis } from "@/explanations/diagnosis";
import { findBinding, findReads, getAllBindings } from "@/explanations/source/bindings";
import { replaceRange } from "@/explanations/source/source-file";
import type { TextEdit } from "@/explanations/source/source-file";
import {
  asCall,
  asOperation,
  getAncestors,
  getCalls,
  getStringContent,
  unwrapParentheses,
  wrapInCall,
  wrapNodes,
} from "@/explanations/source/syntax-tree";
import type { CodeNode } from "@/explanations/source/syntax-tree";
import { quoteCode } from "@/explanations/wording";
import {
  describeLine,
  describeValue,
  findOrigin,
  getType,
  getValue,
  isInputCall,
  isNumberType,
  traceValue,
} from "./runtime-failure";
import type { RuntimeFailure } from "./runtime-failure";

type Converter = "int" | "float";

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

function chooseConverter(failure: RuntimeFailure, operand: CodeNode): Converter {
  const trace = traceValue(failure, operand);
  const hasPoint = trace.some((node) =>
    (getValue(failure, node)?.text ?? getStringContent(node))?.includes("."),
  );
  return hasPoint ||
    trace.some((node) => node.kind === "VariableName" && DECIMAL_QUANTITY.test(node.text))
    ? "float"
    : "int";
}

/** Converts where the text is created, unless other lines still need it as text. */
function convertOperand(
  failure: RuntimeFailure,
  operand: CodeNode,
  converter: Converter,
): TextEdit[] {
  const trace = traceValue(failure, operand);
  const origin = trace.at(-1) ?? operand;
  const bindings = trace.flatMap((node) =>
    node.kind === "VariableName" ? (findBinding(node) ?? []) : [],
  );
  const uses = bindings.flatMap((binding) =>
    findReads(binding.scope, binding.node.text).filter(
      (use) => findBinding(use)?.scope === binding.scope,
    ),
  );
  const hasTextUse = uses.some((use) => classifyUse(failure, use) === "text");
  const content = getStringContent(origin);
  const isFixableAtOrigin =
    origin.source === operand.source && (isInputCall(origin) || content !== undefined);
  if (origin.kind === "BinaryExpression" && origin !== operand) {
    return findTextOperands(failure, origin).flatMap((part) =>
      trace.includes(part) || part.text === operand.text
        ? []
        : convertOperand(failure, part, converter),
    );
  }
  if (!isFixableAtOrigin || hasTextUse) {
    const numericUses = uses.filter(
      (use) => use.text === operand.text && classifyUse(failure, use) === "number",
    );
    return [operand, ...numericUses].flatMap((use) => wrapInCall(use, converter));
  }
  const otherInputs = bindings
    .flatMap(({ node, scope }) =>
      getAllBindings(node.source).filter(
        (other) => other.node.text === node.text && other.scope === scope,
      ),
    )
    .flatMap(({ value }) => (value && isInputCall(value) ? [value] : []));
  return [
    ...(content === undefined
      ? wrapInCall(origin, converter)
      : [replaceRange(origin, content.trim())]),
    ...otherInputs.flatMap((input) => wrapInCall(input, converter)),
    ...uses
      .filter((use) => use !== operand && classifyUse(failure, use) === "join")
      .flatMap((use) => wrapInCall(use, "str")),
  ];
}

export function findTextOperands(failure: RuntimeFailure, node: CodeNode): CodeNode[] {
  return getOperands(node).filter(
    (operand) => getType(failure, operand) === "str" && !isWordLiteral(operand),
  );
}

/** Uses of other `input()` answers in arithmetic, which would fail next for the same reason. */
function findRepeatedMistakes(failure: RuntimeFailure): CodeNode[] {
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

/**
 * Explains that `operands` hold text where a number is needed. `problem` ends the first sentence.
 * `requiredConverter` is for a use that accepts only one kind of number.
 */
export function diagnoseTextAsNumber(
  failure: RuntimeFailure,
  operands: CodeNode[],
  problem: string,
  requiredConverter?: Converter,
): Diagnosis | undefined {
  const [first] = operands;
  if (!first) {
    return undefined;
  }
  const wordOperand = operands.find((operand) => {
    const text = getValue(failure, operand)?.text ?? getStringContent(findOrigin(failure, operand));
    return text !== undefined && !isNumericText(text);
  });
  if (wordOperand) {
    return {
      cause: "words-as-number",
      text: `${describeValue(failure, wordOperand, "str")}, ${problem}. Check that this is the value you meant to use here.`,
    };
  }
  const origin = findOrigin(failure, first);
  const converter = requiredConverter ?? chooseConverter(failure, first);
  const others = [...operands.slice(1), ...findRepeatedMistakes(failure)];
  const edits = removeDuplicateEdits([
    ...convertOperand(failure, first, converter),
    ...others.flatMap((operand) =>
      convertOperand(
        failure,
        operand,
        (operands.includes(operand) ? requiredConverter : undefined) ??
          (asCall(operand.parent?.parent)?.name === "range"
            ? "int"
            : chooseConverter(failure, operand)),
      ),
    ),
  ]);
  const subject = `${describeValue(failure, first, "str")}, ${problem}.`;
  if (isInputCall(origin)) {
    const text = `${subject} ‹input()› on ${describeLine(failure, origin)} always gives back text (a ‹str›), even when you type digits. Convert it to a number with ‹${converter}()›.`;
    return { cause: "input-not-converted", text, edits };
  }
  if (origin.kind === "String") {
    const text = `${subject} The quotes around ${quoteCode(origin.text)} on ${describeLine(failure, origin)} make it a ‹str›. Remove them, or convert it with ‹${converter}()›.`;
    return { cause: "number-in-quotes", text, edits };
  }
  return {
    cause: "text-not-converted",
    text: `${subject} Convert the ‹str› to a number with ‹${converter}()› first.`,
    edits,
  };
}

/** Explains a list of digit strings that is used as a list of numbers. */
export function diagnoseTextItems(failure: RuntimeFailure, list: CodeNode): Diagnosis {
  const items = getValue(failure, list)?.items ?? [];
  const converter = items.some(({ text }) => text?.includes(".")) ? "float" : "int";
  const origin = findOrigin(failure, list);
  const appended = getCalls(list.source).flatMap((call) =>
    call.name === "append" && call.receiver?.text === list.text ? call.positional : [],
  );
  const textItems = [...appended, ...origin.children].filter(
    (item) =>
      getType(failure, item) === "str" &&
      (appended.includes(item) || origin.kind === "ArrayExpression"),
  );
  const edits =
    textItems.length > 0
      ? removeDuplicateEdits(textItems.flatMap((item) => convertOperand(failure, item, converter)))
      : wrapNodes(
          asCall(origin)?.name === "split" ? origin : list,
          `[${converter}(item) for item in `,
          "]",
        );
  return {
    cause: "text-items-not-converted",
    text: `${describeValue(failure, list, "list")} that holds text, and only numbers can be added up. Convert each item with ‹${converter}()›.`,
    edits: items.every(({ type, text }) => isNumberType(type) || isNumericText(text))
      ? edits
      : undefined,
  };
}
