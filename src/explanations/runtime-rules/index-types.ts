import type { Diagnosis } from "@/explanations/diagnosis";
import { findBinding, findReads } from "@/explanations/source/bindings";
import { replaceRange } from "@/explanations/source/source-file";
import {
  appendToNode,
  asCall,
  asOperation,
  asSubscript,
  getDescendants,
  getSibling,
  splitAtCommas,
  wrapInCall,
  wrapNodes,
} from "@/explanations/source/syntax-tree";
import type { CodeNode, Subscript } from "@/explanations/source/syntax-tree";
import { quoteCode } from "@/explanations/wording";
import {
  describeLine,
  describeValue,
  findOrigin,
  getGroups,
  getType,
  getValue,
} from "./runtime-failure";
import type { RuntimeFailure } from "./runtime-failure";
import { isNumericText } from "./number-conversion";
import { diagnoseTextAsNumber } from "./text-to-number";

/** Makes `node` a whole number: `//` where it comes from a division, and `int()` otherwise. */
export function convertToInteger(
  failure: RuntimeFailure,
  node: CodeNode,
  requirement: string,
): Diagnosis {
  const origin = findOrigin(failure, node);
  const division = getDescendants(origin)
    .map(asOperation)
    .find((operation) => operation?.operator === "/");
  const conversion = asCall(origin);
  const subject = `${requirement}, but ${describeValue(failure, node, "float")}.`;
  if (
    division &&
    !conversion &&
    ![division.left, division.right].some((side) => getType(failure, side) === "float")
  ) {
    const text = `${subject} ‹/› on ${describeLine(failure, division.node)} always gives a decimal number (a ‹float›). Use ‹//› to get a whole one.`;
    return {
      cause: "division-gives-decimal",
      text,
      edits: [replaceRange(division.operatorNode, "//")],
    };
  }
  const isWhole = getValue(failure, node)?.preview.endsWith(".0") ?? true;
  const edits =
    conversion?.name === "float"
      ? [replaceRange(conversion.callee, "int")]
      : wrapInCall(node, "int");
  return {
    cause: "decimal-as-integer",
    text: `${subject} Use a whole number, or convert it with ‹int()›.`,
    edits: isWhole ? edits : undefined,
  };
}

/** Handles `for item in items: items[item]`, where the loop variable is used as an index. */
export function diagnoseItemAsIndex({ container, index }: Subscript): Diagnosis | undefined {
  const binding = index.kind === "VariableName" ? findBinding(index) : undefined;
  if (binding?.kind !== "loop" || binding.value?.text !== container.text) {
    return undefined;
  }
  const uses = findReads(binding.statement, index.text);
  const lookups = uses.flatMap((use) =>
    asSubscript(use.parent?.parent)?.container.text === container.text && use.parent?.parent
      ? [use.parent.parent]
      : [],
  );
  const isOnlyRead =
    lookups.length === uses.length &&
    lookups.every((lookup) => !/^(AssignOp|UpdateOp)$/.test(getSibling(lookup, 1)?.kind ?? ""));
  return {
    cause: "item-as-index",
    text: `In ‹for ${index.text} in ${container.text}›, ‹${index.text}› is already the item itself, not its position. Use ‹${index.text}› directly, or loop over ‹range(len(${container.text}))› to get positions.`,
    edits: isOnlyRead
      ? lookups.map((lookup) => replaceRange(lookup, index.text))
      : wrapNodes(binding.value, "range(len(", "))"),
  };
}

export function diagnoseIndexType(failure: RuntimeFailure): Diagnosis | undefined {
  const subscript = asSubscript(failure.node);
  if (!subscript || !failure.message.includes("indices must be integers")) {
    return undefined;
  }
  const { container, index, brackets } = subscript;
  const [indexType] = getGroups(failure, /, not '?(\w+)/);
  const [first, second, ...rest] = splitAtCommas(brackets).map(([node]) => node?.text);
  const decimalBound =
    index.kind === "Slice"
      ? index.children.find((bound) => getType(failure, bound) === "float")
      : undefined;
  if (indexType === "float" || decimalBound) {
    return convertToInteger(failure, decimalBound ?? index, "A position has to be a whole number");
  }
  if (container.kind === "ArrayExpression" && failure.node.parent?.kind === "ArrayExpression") {
    const text = `There is no comma after ${quoteCode(container.text)}, so Python reads the next list as a position in it. Add one to separate them.`;
    return { cause: "missing-comma", text, edits: [appendToNode(container, ",")] };
  }
  const origin = findOrigin(failure, container);
  if (
    origin.text === "[]" &&
    indexType === "str" &&
    getSibling(failure.node, 1)?.kind === "AssignOp" &&
    !isNumericText(getValue(failure, index)?.text)
  ) {
    const text = `‹[]› on ${describeLine(failure, origin)} makes a list, which can't store things by name. For an empty dictionary, write ‹{}›.`;
    return { cause: "list-instead-of-dictionary", text, edits: [replaceRange(origin, "{}")] };
  }
  if (second !== undefined && rest.length === 0) {
    const isGrid = getValue(failure, container)?.itemTypes?.includes("list");
    const replacement = isGrid ? `[${first}][${second}]` : `[${first}:${second}]`;
    const text = `A comma doesn't work between these square brackets. ${isGrid ? "For a list of lists, use one pair for each level" : "For a slice, use a colon"}: ${quoteCode(container.text + replacement)}.`;
    return { cause: "comma-in-index", text, edits: [replaceRange(brackets, replacement)] };
  }
  const textIndexes = (index.kind === "Slice" ? index.children : [index]).filter((part) =>
    isNumericText(getValue(failure, part)?.text),
  );
  return (
    diagnoseItemAsIndex(subscript) ??
    diagnoseTextAsNumber(
      failure,
      textIndexes,
      "but a position has to be a whole number",
      "int",
    ) ?? {
      cause: "key-on-sequence",
      text: `${describeValue(failure, container)}, so its items are found by position, such as ‹[0]›, not by ${quoteCode(index.text)}. Only a dictionary looks things up by name.`,
    }
  );
}
