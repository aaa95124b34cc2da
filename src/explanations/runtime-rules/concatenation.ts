import type { Diagnosis } from "@/explanations/diagnosis";
import { replaceRange } from "@/explanations/source/source-file";
import type { TextEdit } from "@/explanations/source/source-file";
import {
  asOperation,
  getAncestors,
  getNodes,
  getStringContent,
  wrapNodes,
} from "@/explanations/source/syntax-tree";
import type { CodeNode } from "@/explanations/source/syntax-tree";
import {
  describeValue,
  findOrigin,
  getGroups,
  getType,
  getValue,
  isInputCall,
  isNumberType,
} from "./runtime-failure";
import type { RuntimeFailure } from "./runtime-failure";
import { diagnoseTextAsNumber, findTextOperands, isNumericText } from "./text-to-number";

/** The types of the two operands that Python's message names, left then right. */
export function getOperandTypes(failure: RuntimeFailure): string[] {
  return [
    /unsupported operand type\(s\) for .+?: '(.+?)' and '(.+?)'/,
    /not supported between instances of '(.+?)' and '(.+?)'/,
    /can only concatenate (\w+) \(not "(.+?)"\)/,
  ].flatMap((pattern) => getGroups(failure, pattern));
}

/** The largest expression around `node` that is joined only by operators matching `pattern`. */
export function findOutermost(
  node: CodeNode,
  pattern: RegExp,
  crossesParentheses: boolean,
): CodeNode {
  const ancestors = getAncestors(node);
  const endIndex = ancestors.findIndex(
    (ancestor, index) =>
      index > 0 &&
      !pattern.test(asOperation(ancestor)?.operator ?? "") &&
      !(crossesParentheses && ancestor.kind === "ParenthesizedExpression"),
  );
  return ancestors[endIndex - 1] ?? node;
}

export function getTerms(node: CodeNode): CodeNode[] {
  const operation = asOperation(node);
  return operation?.operator === "+"
    ? [...getTerms(operation.left), ...getTerms(operation.right)]
    : [node];
}

function holdsDigits(failure: RuntimeFailure, node: CodeNode): boolean {
  const origin = findOrigin(failure, node);
  const text = getValue(failure, node)?.text ?? getStringContent(origin);
  return text === undefined
    ? isInputCall(origin) ||
        findTextOperands(failure, origin).some(
          (part) => part !== origin && isInputCall(findOrigin(failure, part)),
        )
    : isNumericText(text);
}

/** Wraps each run of numbers in one `str()`, so that `"Sum " + a + b` still adds them. */
function convertTermsToText(failure: RuntimeFailure, terms: CodeNode[]): TextEdit[] {
  const types = terms.map((term) => getType(failure, term));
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
function convertOtherJoins(failure: RuntimeFailure, chain: CodeNode): TextEdit[] {
  return getNodes(chain.source).flatMap((node) => {
    const isChain =
      node.from > chain.to &&
      asOperation(node)?.operator === "+" &&
      asOperation(node.parent)?.operator !== "+";
    const terms = isChain ? getTerms(node) : [];
    const hasWords = terms.some(
      (term) => term.kind === "String" && !isNumericText(getStringContent(term)),
    );
    return hasWords && terms.some((term) => isNumberType(getType(failure, term)))
      ? convertTermsToText(failure, terms)
      : [];
  });
}

export function diagnoseConcatenation(failure: RuntimeFailure): Diagnosis | undefined {
  const operation = asOperation(failure.node);
  const [leftType, rightType = ""] = getOperandTypes(failure);
  if (
    operation?.operator !== "+" ||
    (leftType !== "str" && rightType !== "str") ||
    leftType === "list"
  ) {
    return undefined;
  }
  const chain = findOutermost(operation.node, /^\+$/, false);
  const terms = getTerms(chain);
  const textTerms = terms.filter((term) => getType(failure, term) === "str");
  const otherType = leftType === "str" ? rightType : leftType;
  const isArithmetic =
    isNumberType(otherType) &&
    textTerms.length > 0 &&
    textTerms.every((term) => holdsDigits(failure, term));
  if (isArithmetic) {
    const operands = findTextOperands(failure, findOutermost(chain, /^[-+*/%]+$/, true));
    return diagnoseTextAsNumber(failure, operands, "so it can't be added to a number");
  }
  const culprit = leftType === "str" ? operation.right : operation.left;
  const previous = terms[terms.indexOf(culprit) - 1];
  if (
    previous &&
    culprit.kind === "Number" &&
    previous.kind === "VariableName" &&
    holdsDigits(failure, previous)
  ) {
    const text = `${describeValue(failure, previous)}, so ‹${culprit.text}› can't be added to it. Convert it with ‹int()› for the sum, then use ‹str()› to join the answer to your text.`;
    return {
      cause: "sum-inside-concatenation",
      text,
      edits: [
        replaceRange(
          { ...previous, to: culprit.to },
          `str(int(${previous.text}) + ${culprit.text})`,
        ),
      ],
    };
  }
  const isUpdate = chain.kind === "UpdateStatement";
  if (isUpdate && terms[0] && getType(failure, terms[0]) !== "str") {
    const text = `${describeValue(failure, operation.left, leftType)}, so text can't be added to it. Start it as ‹""› to build text, or convert the text with ‹int()› to add numbers.`;
    return { cause: "text-added-to-number", text };
  }
  return {
    cause: "text-plus-value",
    text: `‹+› can only join text to other text, but ${describeValue(failure, culprit, otherType)}. Turn it into text with ‹str()›, or use an f-string.`,
    edits: [...convertTermsToText(failure, terms), ...convertOtherJoins(failure, chain)],
  };
}
