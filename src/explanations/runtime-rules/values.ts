import type { Diagnosis } from "@/explanations/diagnosis";
import { replaceRange } from "@/explanations/source/source-file";
import { appendToNode, asCall, findAncestor } from "@/explanations/source/syntax-tree";
import { findSimilarWord } from "@/explanations/spelling";
import { formatCount, quoteCode } from "@/explanations/wording";
import { diagnoseLoopUnpacking } from "./iteration";
import { describeValue, getGroups, getType, getValue } from "./runtime-failure";
import type { RuntimeFailure, RuntimeRule } from "./runtime-failure";
import { isNumericText } from "./number-conversion";
import { diagnoseTextAsNumber } from "./text-to-number";
import { diagnoseInvalidNumber, diagnoseNeedlessConversion } from "./number-parsing";

function diagnoseUnpackCount(failure: RuntimeFailure): Diagnosis | undefined {
  const { statement } = failure;
  const [problem, expected, actual] = getGroups(
    failure,
    /(too many|not enough) values to unpack \(expected (?:at least )?(\d+)(?:, got (\d+))?/,
  );
  const iterable = statement.kind === "ForStatement" ? statement.children.at(-2) : undefined;
  const value = statement.children.at(-1);
  if (!problem || !value) {
    return undefined;
  }
  if (iterable) {
    return diagnoseLoopUnpacking(failure, iterable);
  }
  if (getType(failure, value) === "str" && statement.children.at(-2)?.kind === "AssignOp") {
    const separator = getValue(failure, value)?.text?.includes(",") ? '","' : "";
    return {
      cause: "unpack-without-split",
      text: `${quoteCode(value.text)} is one piece of text, so Python tries to give one letter to each name. Break it into parts with ‹.split()› first.`,
      edits: [appendToNode(value, `.split(${separator})`)],
    };
  }
  const call = asCall(value);
  const text =
    call?.name === "split" && call.receiver ? getValue(failure, call.receiver)?.text : undefined;
  const separator = [",", ";", ":", "-", "/", " "].find(
    (candidate) => text?.trim().split(candidate).length === Number(expected),
  );
  const count =
    actual === undefined ? "more values than that" : formatCount(Number(actual), "value");
  if (text?.trim() === "") {
    return {
      cause: "split-blank-text",
      text: `There are ${expected} names on the left of ‹=›, but the text is empty, as a blank line is. Skip empty text before you split it.`,
    };
  }
  return {
    cause: call?.name === "split" ? "split-part-count" : "unpack-count",
    text: `There are ${expected} names on the left of ‹=›, but the right side gives ${count}. ${call?.name === "split" ? `Check that ${text === undefined ? "the text" : quoteCode(text)} has ${expected} parts, and what separates them.` : "Use exactly one name for each value."}`,
    edits:
      call && separator && actual === "1"
        ? [replaceRange(call.argumentList, `("${separator}")`)]
        : undefined,
  };
}

function diagnoseMissingItem(failure: RuntimeFailure): Diagnosis | undefined {
  const call = asCall(failure.node);
  const [item] = call?.positional ?? [];
  if (
    !call?.receiver ||
    !item ||
    !/not in (list|tuple)|substring not found/.test(failure.message)
  ) {
    return undefined;
  }
  const value = getValue(failure, item);
  const container = getValue(failure, call.receiver);
  const subject = `${quoteCode(value?.preview ?? item.text)} isn't in ${quoteCode(call.receiver.text)}${container ? ` (${quoteCode(container.preview)})` : ""}`;
  if (isNumericText(value?.text) && container?.itemTypes?.join() === "int") {
    return diagnoseTextAsNumber(failure, [item], "but the list holds numbers", "int");
  }
  const candidate =
    item.kind === "String" && value?.text
      ? findSimilarWord(value.text, container?.items?.flatMap(({ text }) => text ?? []) ?? [])
      : undefined;
  if (candidate) {
    return {
      cause: "misspelled-item",
      text: `${subject}, but ${quoteCode(candidate)} is. Spelling and capital letters have to match exactly.`,
      edits: [replaceRange(item, JSON.stringify(candidate))],
    };
  }
  if (call.name === "remove" && value?.type === "int" && container?.itemTypes?.join() === "str") {
    return {
      cause: "remove-by-position",
      text: `${subject}. ‹remove()› looks for a value. To take out the item at a position, use ‹pop()›.`,
      edits: [replaceRange(call.callee, `${call.receiver.text}.pop`)],
    };
  }
  return {
    cause: "item-not-found",
    text: `${subject}, so ‹${call.name}()› can't find it. Check first with ${quoteCode(`if ${item.text} in ${call.receiver.text}:`)}.`,
  };
}

function diagnoseFormatSpecifier(failure: RuntimeFailure): Diagnosis | undefined {
  const [code, type] = getGroups(failure, /Unknown format code '(.)' for object of type '(\w+)'/);
  const replacement = findAncestor(failure.node, "FormatReplacement");
  const value =
    replacement?.children[1] ??
    asCall(failure.node)?.positional.find((argument) => getType(failure, argument) === type);
  const specifier = replacement?.children.find(({ kind }) => kind === "FormatSpec");
  if (type === "str" && value) {
    return diagnoseTextAsNumber(
      failure,
      [value],
      `but the format ‹${code}› is for numbers`,
      code === "d" ? "int" : "float",
    );
  }
  if (code === "d" && value) {
    return {
      cause: "integer-format-on-decimal",
      text: `The format ‹d› is for whole numbers, but ${describeValue(failure, value, type)}. Use ‹.0f› to show it without decimals.`,
      edits: specifier && [replaceRange(specifier, specifier.text.replace(/d$/, ".0f"))],
    };
  }
  if (
    !/Invalid format specifier|Format specifier missing precision|Precision not allowed/.test(
      failure.message,
    )
  ) {
    return undefined;
  }
  const digits = specifier && /^:[^\d]*(\d)[^\d]*$/.exec(specifier.text)?.[1];
  return {
    cause: "invalid-format",
    text: "The part after the colon in the braces isn't a format that Python knows. For two decimal places, write ‹:.2f›.",
    edits: specifier && digits ? [replaceRange(specifier, `:.${digits}f`)] : undefined,
  };
}

function diagnoseInvalidArgument(failure: RuntimeFailure): Diagnosis | undefined {
  const { message } = failure;
  const call = asCall(failure.node);
  const [first, second] = call?.positional ?? [];
  if (!call || !first) {
    return undefined;
  }
  const preview = getValue(failure, first)?.preview;
  const subject =
    preview && preview !== first.text
      ? `${quoteCode(first.text)} is ${quoteCode(preview)}`
      : `it was given ${quoteCode(first.text)}`;
  if (
    /math domain error|expected a (nonnegative|positive) input|not defined for negative/.test(
      message,
    )
  ) {
    return {
      cause: "math-domain",
      text: `‹${call.name}()› has no answer for ${call.name.startsWith("log") ? "zero or " : ""}a negative number, and ${subject}. Check the value with an ‹if› first.`,
    };
  }
  if (/iterable argument is empty|empty sequence|at least one data point/.test(message)) {
    return {
      cause: "empty-sequence",
      text: `${quoteCode(first.text)} is empty, so ‹${call.name}()› has nothing to work with. Check that items were added, or test ${quoteCode(`if ${first.text}:`)} first.`,
    };
  }
  if (message.includes("empty range") && second) {
    return {
      cause: "reversed-random-limits",
      text: `‹${call.name}()› needs the smaller limit first, with at least one number between its limits.`,
      edits:
        first.kind === "Number" && second.kind === "Number"
          ? [replaceRange(first, second.text), replaceRange(second, first.text)]
          : undefined,
    };
  }
  if (message === "empty separator" && call.receiver) {
    return {
      cause: "empty-separator",
      text: "‹split()› can't split on empty text. To get the separate letters, use ‹list()›.",
      edits: [replaceRange(call.node, `list(${call.receiver.text})`)],
    };
  }
  const texts: [RegExp, string, string][] = [
    [
      /arg 3 must not be zero|step cannot be zero/,
      "zero-step",
      "The step of this ‹range› is 0, so it would never move. Use 1 to count up, or -1 to count down.",
    ],
    [
      /Sample larger than population/,
      "sample-too-large",
      `‹sample()› can't pick more items than ${quoteCode(first.text)} holds. Ask for fewer, or use ‹choices()› to allow repeats.`,
    ],
    [
      /does not match format|unconverted data remains/,
      "date-format",
      `The date doesn't match the format that you gave ‹${call.name}()›. Check the order of day, month and year, and the symbols between them.`,
    ],
    [
      /(day|month|year|hour|minute) .*(must be in|out of range)/,
      "invalid-date",
      `That date or time doesn't exist: ${message}. The order is year, month, day.`,
    ],
    [
      /^Expecting .*: line \d+ column/,
      "invalid-json",
      "This text isn't valid JSON. It may be empty, or use single quotes where JSON needs double quotes.",
    ],
  ];
  const [, cause, text] = texts.find(([pattern]) => pattern.test(message)) ?? [];
  return cause && text ? { cause, text } : undefined;
}

export const VALUE_RULES: RuntimeRule[] = [
  diagnoseNeedlessConversion,
  diagnoseInvalidNumber,
  diagnoseUnpackCount,
  diagnoseMissingItem,
  diagnoseFormatSpecifier,
  diagnoseInvalidArgument,
];
