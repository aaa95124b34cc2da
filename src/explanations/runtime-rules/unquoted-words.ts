import type { Diagnosis } from "@/explanations/diagnosis";
import { findReads, getBindings, getScope } from "@/explanations/source/bindings";
import {
  asAttribute,
  asCall,
  asOperation,
  asSubscript,
  findChild,
  getAncestors,
  getDescendants,
  wrapNodes,
} from "@/explanations/source/syntax-tree";
import type { CodeNode } from "@/explanations/source/syntax-tree";
import { getType, getValue } from "./runtime-failure";
import type { RuntimeFailure } from "./runtime-failure";

const VARIABLE_LIKE_NAME = /_|^(answer|guess|choice|name|word|letter|text|target|value|reply)$/;

function quoteWords(nodes: CodeNode[], isCertain: boolean): Diagnosis | undefined {
  const word = nodes[0]?.text;
  return isCertain
    ? {
        cause: "missing-quotes",
        text: `Without quotes, Python reads ‹${word}› as the name of a variable, and there is none. To use it as text, put quotes around it: ‹"${word}"›.`,
        edits: nodes.flatMap((node) => wrapNodes(node, '"', '"')),
      }
    : undefined;
}

/** `node` first, then the other undefined names that have the same role in its statement. */
function findUnquotedWords({ node, statement, facts }: RuntimeFailure): CodeNode[] {
  const header = findChild(statement, "Body")
    ? getAncestors(node).find(({ parent }) => parent === statement)
    : statement;
  const others = getDescendants(
    statement.kind === "IfStatement" ? statement : (header ?? node),
  ).filter(
    (other) =>
      other.kind === "VariableName" &&
      other !== node &&
      other.parent?.kind === node.parent?.kind &&
      other.parent?.kind !== "ArgList" &&
      getBindings(node.source, other.text).length === 0 &&
      !facts.builtinNames.includes(other.text),
  );
  return [node, ...others];
}

export function diagnoseUnquotedKey(failure: RuntimeFailure): Diagnosis | undefined {
  const { node } = failure;
  const container =
    asSubscript(node.parent?.parent)?.container ?? asCall(node.parent?.parent)?.receiver;
  const isKey =
    container && getValue(failure, container)?.items?.some(({ text }) => text === node.text);
  const isLiteralKey =
    node.parent?.kind === "DictionaryExpression" && node.source.content[node.to] === ":";
  return quoteWords(findUnquotedWords(failure), isKey === true || isLiteralKey);
}

export function diagnoseUnquotedWord(failure: RuntimeFailure): Diagnosis | undefined {
  const { node } = failure;
  const comparison = asOperation(node.parent);
  const isComparedWithText =
    comparison &&
    /^[=!]=$/.test(comparison.operator) &&
    comparison.right === node &&
    !VARIABLE_LIKE_NAME.test(node.text) &&
    getType(failure, comparison.left) === "str";
  const isWholeValue =
    /^(AssignStatement|ArrayExpression|ArgList|ReturnStatement|DictionaryExpression)$/.test(
      node.parent?.kind ?? "",
    );
  const isWordLike =
    /^(?:[A-Z][a-z]+|hello|hi|yes|no|red|green|blue|yellow|black|white|[rwa])$/.test(node.text);
  const target =
    node.parent?.kind === "AssignStatement" ? node.parent.children[0]?.text : undefined;
  const isUsedAsText =
    target !== undefined &&
    findReads(getScope(node), target).some(
      ({ parent }) =>
        /\.(upper|lower|title|capitalize|strip|split|replace)$/.test(parent?.text ?? "") ||
        (parent?.kind === "BinaryExpression" && /["'] *(\+|==)|(\+|==) *["']/.test(parent.text)),
    );
  if (node.parent && /^(txt|csv|json)$/.test(asAttribute(node.parent)?.property.text ?? "")) {
    return quoteWords([node.parent], true);
  }
  const words = findUnquotedWords(failure);
  const isWordList =
    node.parent?.kind === "ArrayExpression" && (words.length > 1 || /["']/.test(node.parent.text));
  return quoteWords(
    words,
    isComparedWithText === true || isUsedAsText || isWordList || (isWholeValue && isWordLike),
  );
}
