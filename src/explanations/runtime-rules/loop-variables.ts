import type { Diagnosis } from "@/explanations/diagnosis";
import { findBinding, findReads, getAllBindings } from "@/explanations/source/bindings";
import { replaceRange } from "@/explanations/source/source-file";
import {
  asAttribute,
  asOperation,
  asSubscript,
  containsRange,
  getSibling,
  wrapNodes,
} from "@/explanations/source/syntax-tree";
import { quoteCode } from "@/explanations/wording";
import { describeValue, getType, getValue, isNumberType } from "./runtime-failure";
import type { RuntimeFailure, RuntimeRule } from "./runtime-failure";

/** Inside `for item in items`, a field or method of the item is asked of the whole list. */
function diagnoseListInsteadOfItem(failure: RuntimeFailure): Diagnosis | undefined {
  const { node, sources, errorType } = failure;
  const subscript = asSubscript(node);
  const attribute = asAttribute(node);
  const list = subscript?.container ?? attribute?.owner;
  const loop = getAllBindings(node.source).find(
    ({ kind, value, statement }) =>
      kind === "loop" && value?.text === list?.text && containsRange(statement, node),
  );
  const itemType = loop && getType(failure, loop.node);
  const isField = subscript?.index.kind === "String" && itemType === "dict";
  const isMember =
    errorType === "AttributeError" &&
    sources.some(({ content }) => content.includes(`class ${itemType}`));
  if (!list || !loop || getType(failure, list) !== "list" || (!isField && !isMember)) {
    return undefined;
  }
  const uses = findReads(loop.statement, list.text).filter(
    (use) =>
      use === list ||
      asSubscript(use.parent)?.index.kind === "String" ||
      (isMember && asAttribute(use.parent)),
  );
  return {
    cause: "list-instead-of-item",
    text: `${quoteCode(list.text)} is the whole list. Inside this loop, the current item is ‹${loop.node.text}›.`,
    edits: (uses.length > 0 ? uses : [list]).map((use) => replaceRange(use, loop.node.text)),
  };
}

/** Inside `for key in dictionary`, the key is used as if it were the value. */
function diagnoseKeyInsteadOfValue(failure: RuntimeFailure): Diagnosis | undefined {
  const { node } = failure;
  const operation = asOperation(node);
  const isArithmetic =
    operation &&
    [operation.left, operation.right].some(
      (side) => isNumberType(getType(failure, side)) && side.kind !== "MemberExpression",
    ) &&
    asOperation(node.parent)?.operator !== "+";
  const candidates = isArithmetic
    ? [operation.left, operation.right]
    : [asSubscript(node)?.container];
  const key = candidates.find(
    (candidate) =>
      candidate?.kind === "VariableName" && getValue(failure, candidate)?.type === "str",
  );
  const loop = key && findBinding(key);
  const dictionary = loop?.kind === "loop" ? loop.value : undefined;
  if (
    !key ||
    !loop ||
    !dictionary ||
    getType(failure, dictionary) !== "dict" ||
    getSibling(node, 1)?.kind === "AssignOp"
  ) {
    return undefined;
  }
  const uses = isArithmetic
    ? [key]
    : findReads(loop.statement, key.text).filter(
        (use) => asSubscript(use.parent)?.container === use,
      );
  return {
    cause: "key-instead-of-value",
    text: `Looping over the dictionary ${quoteCode(dictionary.text)} gives its keys, so ${describeValue(failure, key)}. To reach the value, write ${quoteCode(`${dictionary.text}[${key.text}]`)}.`,
    edits: uses.flatMap((use) => wrapNodes(use, `${dictionary.text}[`, "]")),
  };
}

export const LOOP_VARIABLE_RULES: RuntimeRule[] = [
  diagnoseListInsteadOfItem,
  diagnoseKeyInsteadOfValue,
];
