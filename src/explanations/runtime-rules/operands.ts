import type { Diagnosis } from "@/explanations/diagnosis";
import { findBinding } from "@/explanations/source/bindings";
import { replaceRange } from "@/explanations/source/source-file";
import {
  asCall,
  asOperation,
  getAncestors,
  getNodes,
  getStringContent,
  wrapInCall,
  wrapNodes,
} from "@/explanations/source/syntax-tree";
import type { Operation } from "@/explanations/source/syntax-tree";
import { describeType, quoteCode } from "@/explanations/wording";
import { describeValue, getType, getValue, isNumberType } from "./runtime-failure";
import type { RuntimeFailure, RuntimeRule } from "./runtime-failure";
import { findTextOperands, isNumericText } from "./number-conversion";
import { diagnoseTextAsNumber, diagnoseTextItems } from "./text-to-number";
import {
  diagnoseConcatenation,
  diagnoseEarlyConversion,
  findOutermost,
  getOperandTypes,
} from "./concatenation";
import { convertToInteger } from "./index-types";
import { diagnoseOperatorInsideCall, diagnoseUnaryPlus } from "./misplaced-operators";
import { getTerms } from "./text-conversion";

function diagnoseSumOfText(failure: RuntimeFailure): Diagnosis | undefined {
  const call = asCall(failure.node);
  const [list] = call?.positional ?? [];
  const types = getOperandTypes(failure);
  if (call?.name === "sum" && list && types[1] === "str" && getType(failure, list) === "dict") {
    const text = `Adding up the dictionary ${quoteCode(list.text)} adds its keys, which are text. To add its values, use ‹.values()›.`;
    return { cause: "sum-of-keys", text, edits: wrapNodes(list, "", ".values()") };
  }
  if (call?.name === "sum" && list && types[1] === "str") {
    return diagnoseTextItems(failure, list);
  }
  if (
    call &&
    /^(min|max)$/.test(call.name) &&
    call.positional.length > 1 &&
    types.includes("str")
  ) {
    const operands = call.positional.flatMap((argument) => findTextOperands(failure, argument));
    return diagnoseTextAsNumber(failure, operands, "so it can't be compared with a number");
  }
  if ((call && list && /^(sort|sorted|min|max)$/.test(call.name)) || call?.name === "sort") {
    const [first, second] = types.map(describeType);
    const advice =
      first === second
        ? "Tell it what to compare with ‹key=›."
        : "Make all the items the same kind.";
    return first
      ? {
          cause: "unorderable-items",
          text: `‹${call.name}› has to compare the items, and it can't compare ${first} with ${second}. ${advice}`,
        }
      : undefined;
  }
  return undefined;
}

function diagnosePercentFormat(failure: RuntimeFailure): Diagnosis | undefined {
  const operation = asOperation(failure.node);
  const template = operation && (getValue(failure, operation.left)?.text ?? "");
  if (operation?.operator !== "%" || !/format|real number is required/.test(failure.message)) {
    return undefined;
  }
  if (operation.left.kind !== "String" && !template?.includes("%")) {
    return diagnoseTextAsNumber(failure, [operation.left], "so ‹%› can't find a remainder", "int");
  }
  return {
    cause: "percent-format",
    text: "The ‹%› markers in this text don't match the values after it. Give one value for each marker, in brackets, with ‹%d› only for numbers. An f-string is often easier.",
  };
}

function diagnoseCaretPower(failure: RuntimeFailure): Diagnosis | undefined {
  const operation = asOperation(failure.node);
  const word = new Map([
    ["^", "**"],
    ["&", "and"],
    ["|", "or"],
  ]).get(operation?.operator ?? "");
  if (
    !operation ||
    !word ||
    getOperandTypes(failure).length === 0 ||
    (word !== "**" && !/^[=!<>]/.test(asOperation(operation.node.parent)?.operator ?? ""))
  ) {
    return undefined;
  }
  const sameOperators = getNodes(operation.node.source).filter(
    (node) =>
      node.kind === "BitOp" &&
      node.text === operation.operator &&
      node.line === operation.node.line,
  );
  return {
    cause: word === "**" ? "caret-as-power" : "bitwise-as-logic",
    text:
      word === "**"
        ? "In Python ‹^› doesn't mean “to the power of”. Use ‹**› for that."
        : `To combine conditions, use the word ‹${word}›. ‹${operation.operator}› works on the bits of whole numbers.`,
    edits: sameOperators.map((node) =>
      replaceRange(
        node,
        word === "**" || node.source.content[node.to] === " " ? word : ` ${word} `,
      ),
    ),
  };
}

function diagnoseTextArithmetic(failure: RuntimeFailure): Diagnosis | undefined {
  const { node, message } = failure;
  const operation = asOperation(node);
  const isTextProduct =
    /can't multiply sequence by non-int/.test(message) &&
    operation &&
    ![operation.left, operation.right].some((side) =>
      /^(list|tuple)$/.test(getType(failure, side) ?? ""),
    );
  if (!operation || (!isTextProduct && !getOperandTypes(failure).includes("str"))) {
    return undefined;
  }
  const isComparison = operation.operatorNode.kind === "CompareOp";
  const otherType = getOperandTypes(failure).find((type) => type !== "str");
  const repeated = [operation.left, operation.right].find(
    (side) => side.kind === "String" && !isNumericText(getStringContent(side)),
  );
  const count = repeated === operation.left ? operation.right : operation.left;
  if (isTextProduct && repeated && message.includes("'float'")) {
    return convertToInteger(failure, count, "Text can only be repeated a whole number of times");
  }
  if (otherType !== undefined && !isNumberType(otherType)) {
    return undefined;
  }
  const joinedText = asOperation(operation.left);
  if (
    !isComparison &&
    joinedText?.operator === "+" &&
    getTerms(operation.left).some((term) => term.kind === "String")
  ) {
    return undefined;
  }
  const operands = findTextOperands(
    failure,
    isComparison || repeated ? node : findOutermost(node, /^(?:[-*/%]+|\+)$/, true),
  );
  const inputFirst = [
    ...operands.filter((operand) => operand.kind !== "String"),
    ...operands.filter((operand) => operand.kind === "String"),
  ];
  const fallback =
    isTextProduct || getOperandTypes(failure)[0] === "str" ? operation.left : operation.right;
  const problem = isComparison
    ? "so it can't be compared with a number"
    : `so ‹${operation.operator}› can't do maths with it`;
  return diagnoseTextAsNumber(
    failure,
    inputFirst.length > 0 ? inputFirst : [fallback],
    problem,
    repeated ? "int" : undefined,
  );
}

function diagnoseListOperand(
  failure: RuntimeFailure,
  operation: Operation,
  types: string[],
): Diagnosis | undefined {
  const list = types[0] === "list" ? operation.left : operation.right;
  const loop = getAncestors(list).find(
    ({ kind, children }) =>
      kind === "ForStatement" && children[3]?.text === list.text && children[2]?.kind === "in",
  );
  const item = loop?.children[1];
  if (
    item &&
    (operation.operator !== "+" || list === operation.right || operation.right.text !== item.text)
  ) {
    const text = `${quoteCode(list.text)} is the whole list. Inside this loop, the current item is ‹${item.text}›.`;
    return { cause: "list-instead-of-item", text, edits: [replaceRange(list, item.text)] };
  }
  if (operation.operator === "+" && types[0] === "list" && types[1] !== "tuple") {
    const isStoredBack =
      operation.node.parent?.kind === "AssignStatement" &&
      operation.node.parent.children[0]?.text === list.text;
    const text = `‹+› can only join a list to another list, but ${describeValue(failure, operation.right, types[1])}. To add one item, use ‹append›, or put it in square brackets.`;
    return {
      cause: "list-plus-item",
      text,
      edits: isStoredBack ? wrapNodes(operation.right, "[", "]") : undefined,
    };
  }
  const text = `${describeValue(failure, list, "list")}, so ‹${operation.operator}› can't use it like a single number. Use one item, ‹len()› for how many there are, or ‹sum()› for their total.`;
  const isAverage =
    operation.operator === "/" &&
    list === operation.left &&
    operation.right.text === `len(${list.text})`;
  const isCount =
    (operation.operator === "/" && list === operation.right) ||
    (/^[<>]/.test(operation.operator) &&
      (/^(i|j|index)$/.test(operation.left.text) ||
        operation.right.text === "0" ||
        getValue(failure, list)?.itemTypes?.some(isNumberType) === false));
  const edits = isAverage || isCount ? wrapInCall(list, isAverage ? "sum" : "len") : undefined;
  return types.some(isNumberType) ? { cause: "list-as-number", text, edits } : undefined;
}

function diagnoseOperandMismatch(failure: RuntimeFailure): Diagnosis | undefined {
  const operation = asOperation(failure.node);
  const sides =
    operation && failure.message.startsWith("can't multiply sequence")
      ? [operation.left, operation.right]
      : [];
  const types = [
    ...getOperandTypes(failure),
    ...sides.flatMap((side) => getType(failure, side) ?? []),
  ];
  if (!operation || types.length !== 2) {
    return undefined;
  }
  const tuple = [operation.left, operation.right].find(
    (side, index) => types[index] === "tuple" && side.kind === "VariableName",
  );
  const statement = tuple && findBinding(tuple)?.statement;
  const digits = statement && /= *(\d+(?:,\d+)+|[^,]+,)$/.exec(statement.text)?.[1];
  if (statement && digits) {
    const number = /^\d{1,3}(,\d{3})+$|,$/.test(digits)
      ? digits.replaceAll(",", "")
      : digits.replace(",", ".");
    return {
      cause: "comma-in-number",
      text: `The comma in ${quoteCode(digits)} on line ${statement.line} makes ‹${tuple.text}› a tuple, not a number. Write it as ${quoteCode(number)}.`,
      edits: [replaceRange({ ...statement, from: statement.to - digits.length }, number)],
    };
  }
  const listDiagnosis = types.includes("list")
    ? diagnoseListOperand(failure, operation, types)
    : undefined;
  return (
    listDiagnosis ?? {
      cause: "operand-mismatch",
      text: `‹${operation.operator}› can't work with these two values: ${describeValue(failure, operation.left, types[0])}, and ${describeValue(failure, operation.right, types[1])}. Pick out or convert the value that you need.`,
    }
  );
}

export const OPERAND_RULES: RuntimeRule[] = [
  diagnoseUnaryPlus,
  diagnoseOperatorInsideCall,
  diagnoseCaretPower,
  diagnoseEarlyConversion,
  diagnoseConcatenation,
  diagnoseSumOfText,
  diagnosePercentFormat,
  diagnoseTextArithmetic,
  diagnoseOperandMismatch,
];
