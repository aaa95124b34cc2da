import type { Diagnosis } from "@/explanations/diagnosis";
import { asCall, getCalls, getStringContent, wrapNodes } from "@/explanations/source/syntax-tree";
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
} from "./runtime-failure";
import type { RuntimeFailure } from "./runtime-failure";
import {
  type Converter,
  isNumericText,
  chooseConverter,
  convertOperand,
  findRepeatedMistakes,
  removeDuplicateEdits,
} from "./number-conversion";
import { convertOtherJoins } from "./text-conversion";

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
    return operand.kind === "FormatString" || (text !== undefined && !isNumericText(text));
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
  const firstEdits = convertOperand(failure, first, converter);
  const allEdits = removeDuplicateEdits([
    ...firstEdits,
    ...convertOtherJoins(failure, failure.node),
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
  const edits = firstEdits.length > 0 ? allEdits : undefined;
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
