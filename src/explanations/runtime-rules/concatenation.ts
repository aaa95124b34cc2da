import type { Diagnosis } from "@/explanations/diagnosis";
import { replaceRange } from "@/explanations/source/source-file";
import {
  asCall,
  asOperation,
  asSubscript,
  getAncestors,
  getStringContent,
  wrapInCall,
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
import { findTextOperands, isNumericText } from "./number-conversion";
import { diagnoseTextAsNumber } from "./text-to-number";
import { getTerms, convertTermsToText, convertOtherJoins } from "./text-conversion";
import type { TextEdit } from "@/explanations/source/source-file";
import { findDefinition, findMethod } from "@/explanations/source/bindings";
import { quoteCode } from "@/explanations/wording";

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

function holdsDigits(failure: RuntimeFailure, node: CodeNode): boolean {
  const parts = findTextOperands(failure, findOrigin(failure, node));
  const text = getValue(failure, node)?.text;
  if (text !== undefined) {
    return isNumericText(text);
  }
  return (
    parts.length > 0 &&
    parts.every((part) => {
      const origin = findOrigin(failure, part);
      const partText = getValue(failure, part)?.text ?? getStringContent(origin);
      return partText === undefined
        ? /^(input|split|readline)$/.test(
            asCall(asSubscript(origin)?.container ?? origin)?.name ?? "",
          ) || isInputCall(origin)
        : isNumericText(partText);
    })
  );
}

/** `number * 3` repeats the typed digits instead of raising, so the fix has to convert it too. */
function convertTypedFactor(failure: RuntimeFailure, term: CodeNode): TextEdit[] {
  const factors = asOperation(term)?.operator === "*" ? findTextOperands(failure, term) : [];
  const typedFactors = factors.filter(
    (factor) => isInputCall(findOrigin(failure, factor)) && holdsDigits(failure, factor),
  );
  return typedFactors.length === 0
    ? []
    : [...wrapInCall(term, "str"), ...typedFactors.flatMap((factor) => wrapInCall(factor, "int"))];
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
  const chain = findOutermost(operation.node, /^[-+]$/, false);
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
  if (asCall(chain.parent?.parent)?.name === "chr" && leftType === "str") {
    const text = `${describeValue(failure, operation.left, "str")}, so a number can't be added to it. Get the letter's code with ‹ord()› first.`;
    return { cause: "letter-plus-number", text, edits: wrapInCall(operation.left, "ord") };
  }
  const ownClass = findDefinition(failure.sources, otherType ?? "");
  if (ownClass && !findMethod(ownClass, "__str__")) {
    const text = `‹+› can only join text to other text, but ${describeValue(failure, culprit, otherType)}. Join one of its attributes instead, or give the class a ‹__str__› method and use ‹str()›.`;
    return { cause: "text-plus-object", text };
  }
  const isUpdate = chain.kind === "UpdateStatement";
  if (isUpdate && terms[0] && getType(failure, terms[0]) !== "str") {
    const text = `${describeValue(failure, operation.left, leftType)}, so text can't be added to it. Start it as ‹""› to build text, or convert the text with ‹int()› to add numbers.`;
    return { cause: "text-added-to-number", text };
  }
  return {
    cause: "text-plus-value",
    text: `‹+› can only join text (a string) to other text, but ${describeValue(failure, culprit, otherType)}. Turn it into text with ‹str()›, or use an f-string.`,
    edits: [
      ...convertTermsToText(failure, terms),
      ...terms.flatMap((term) => convertTypedFactor(failure, term)),
      ...convertOtherJoins(failure, chain),
    ],
  };
}

/** Handles `str(total) / 3`, where the conversion closes before the calculation ends. */
export function diagnoseEarlyConversion(failure: RuntimeFailure): Diagnosis | undefined {
  const operation = asOperation(failure.node);
  const left = operation && asCall(getTerms(operation.left).at(-1));
  const [value] = left?.name === "str" ? left.positional : [];
  if (
    !operation ||
    !left ||
    !value ||
    !/^(-|\/\/?|\*\*?)$/.test(operation.operator) ||
    !isNumberType(getType(failure, value))
  ) {
    return undefined;
  }
  const right = asCall(operation.right);
  const rightValue = (right?.name === "str" ? right.positional[0] : undefined) ?? operation.right;
  const [first, second] = [value, rightValue].map((side) =>
    side.kind === "BinaryExpression" && side !== operation.right ? `(${side.text})` : side.text,
  );
  return {
    cause: "converted-before-calculating",
    text: `${quoteCode(left.node.text)} is already text, so ‹${operation.operator}› can't do maths with it. Do the calculation inside the brackets of ‹str()›.`,
    edits: [
      replaceRange(
        { ...left.node, to: operation.right.to },
        `str(${first} ${operation.operator} ${second})`,
      ),
    ],
  };
}
