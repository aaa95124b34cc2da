import type { Diagnosis } from "@/explanations/diagnosis";
import { replaceRange } from "@/explanations/source/source-file";
import { asCall, wrapNodes } from "@/explanations/source/syntax-tree";
import { quoteCode } from "@/explanations/wording";
import { getGroups, getType } from "./runtime-failure";
import type { RuntimeFailure } from "./runtime-failure";

export function diagnoseBuiltinArgumentCount(failure: RuntimeFailure): Diagnosis | undefined {
  const call = asCall(failure.node);
  if (
    !call ||
    !/takes .*argument|expected .*arguments?, got|missing required argument/.test(failure.message)
  ) {
    return undefined;
  }
  const { name, positional, receiver } = call;
  const [first, second] = positional;
  const last = positional.at(-1);
  if (first && second && last && /^(input|write)$/.test(name)) {
    const pieces = positional.map((piece) =>
      getType(failure, piece) === "str" ? piece.text : `str(${piece.text})`,
    );
    const joined = pieces.reduce(
      (result, piece) =>
        `${result}${name === "write" || /\s["']$/.test(result) || /^f?["'][\s?:.,!]/.test(piece) ? "" : ' + " "'} + ${piece}`,
    );
    return {
      cause: "several-prompt-arguments",
      text: `‹${name}()› takes one piece of text, unlike ‹print()›. Join the pieces with ‹+› instead of commas.`,
      edits: [replaceRange({ ...first, to: last.to }, joined)],
    };
  }
  const types = new Set(positional.map((argument) => getType(failure, argument)));
  if (name === "append" && types.size > 1) {
    return {
      cause: "record-as-arguments",
      text: `‹append()› takes one argument, but this call gives it ${positional.length}. To keep them together as one item, put another pair of brackets around them. To add each as its own item, give ‹extend()› a list.`,
    };
  }
  if (
    first &&
    second &&
    /^(append|sum|list|set|tuple|sorted|len|join|choice|mean|median)$/.test(name)
  ) {
    const text = `‹${name}()› takes one argument, but this call gives it ${positional.length}. ${name === "append" ? "To add several items, give ‹extend()› a list." : "Put the values in a list with square brackets."}`;
    const rename =
      name === "append" && receiver
        ? [replaceRange({ ...call.callee, from: receiver.to }, ".extend")]
        : [];
    return {
      cause: "several-items-as-arguments",
      text,
      edits: name === "len" ? undefined : [...rename, ...wrapNodes(first, "[", "]", last)],
    };
  }
  if (name === "random" && positional.length === 2 && receiver) {
    return {
      cause: "random-with-limits",
      text: "‹random()› takes no arguments and gives a decimal from 0 to 1. For a whole number between two limits, use ‹randint()›.",
      edits: [replaceRange(call.callee, `${receiver.text}.randint`)],
    };
  }
  if (name === "insert" && positional.length === 1 && receiver) {
    return {
      cause: "insert-without-position",
      text: "‹insert()› needs a position and an item. To add to the end of a list, use ‹append()›.",
      edits: [replaceRange(call.callee, `${receiver.text}.append`)],
    };
  }
  const [expected] = getGroups(failure, /(?:takes|expected) (.*?arguments?)/);
  return {
    cause: "wrong-argument-count",
    text: expected
      ? `${quoteCode(`${name}()`)} takes ${expected}, but this call gives it ${positional.length + call.keywords.length}. Check what is between its brackets.`
      : `${quoteCode(`${name}()`)} needs more arguments than this call gives it.`,
  };
}
