import type { TextEdit } from "@/explanations/source/source-file";
import {
  asOperation,
  getNodes,
  getSibling,
  getStringContent,
  wrapNodes,
} from "@/explanations/source/syntax-tree";
import type { CodeNode } from "@/explanations/source/syntax-tree";
import { getType, isNumberType } from "./runtime-failure";
import type { RuntimeFailure } from "./runtime-failure";
import { isNumericText } from "./number-conversion";

/** The operands of a chain of `+` and `-`, which Python evaluates from left to right. */
export function getTerms(node: CodeNode): CodeNode[] {
  const operation = asOperation(node);
  return operation && /^[-+]$/.test(operation.operator)
    ? [...getTerms(operation.left), ...getTerms(operation.right)]
    : [node];
}

function isSubtracted(term: CodeNode | undefined): boolean {
  return term !== undefined && getSibling(term, -1)?.text === "-";
}

/** Wraps each run of numbers in one `str()`, so that `"Sum " + a + b` still adds them. */
export function convertTermsToText(failure: RuntimeFailure, terms: CodeNode[]): TextEdit[] {
  const types = terms.map((term, index) =>
    isSubtracted(term) || isSubtracted(terms[index + 1]) ? "int" : getType(failure, term),
  );
  return terms.flatMap((term, index) => {
    const continuesRun = isNumberType(types[index]) && isNumberType(types[index - 1]);
    if (types[index] === "str" || continuesRun) {
      return [];
    }
    const runLength = isNumberType(types[index])
      ? [...types.slice(index), "str"].findIndex((type) => !isNumberType(type))
      : 1;
    return runLength === 1 && term.kind === "ParenthesizedExpression"
      ? wrapNodes(term, "str", "")
      : wrapNodes(term, "str(", ")", terms[index + runLength - 1]);
  });
}

/** The same mistake in the file's other concatenations, where a term is known to be a number. */
export function convertOtherJoins(failure: RuntimeFailure, chain: CodeNode): TextEdit[] {
  return getNodes(chain.source).flatMap((node) => {
    const isChain =
      node.from > chain.to &&
      /^[-+]$/.test(asOperation(node)?.operator ?? "") &&
      !/^[-+]$/.test(asOperation(node.parent)?.operator ?? "");
    const terms = isChain ? getTerms(node) : [];
    const hasWords = terms.some(
      (term) => term.kind === "String" && !isNumericText(getStringContent(term)),
    );
    return hasWords && terms.some((term) => isNumberType(getType(failure, term)))
      ? convertTermsToText(failure, terms)
      : [];
  });
}
