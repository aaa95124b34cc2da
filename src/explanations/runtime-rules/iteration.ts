import type { Diagnosis } from "@/explanations/diagnosis";
import { replaceRange } from "@/explanations/source/source-file";
import {
  appendToNode,
  asCall,
  asOperation,
  getSibling,
  unwrapParentheses,
  wrapInCall,
  wrapNodes,
} from "@/explanations/source/syntax-tree";
import type { CodeNode } from "@/explanations/source/syntax-tree";
import { quoteCode } from "@/explanations/wording";
import { describeValue, getGroups, getType, getValue, isNumberType } from "./runtime-failure";
import type { RuntimeFailure } from "./runtime-failure";

export function diagnoseNotIterable(failure: RuntimeFailure): Diagnosis | undefined {
  const { node, statement } = failure;
  const [type] = getGroups(
    failure,
    /^(?:argument of type )?'(.+?)' (?:object )?is not (?:a container or )?iterable/,
  );
  const operation = asOperation(node);
  const call = asCall(node);
  if (!type) {
    return undefined;
  }
  if (getSibling(node, -1)?.kind === "in" && !operation?.operator.match(/^(in|not)$/)) {
    const text = `A ‹for› loop needs several items to go through, but ${describeValue(failure, node, type)}.`;
    const variable = getSibling(node, -2)?.text;
    if (
      type === "int" &&
      asCall(node)?.name !== "len" &&
      (variable === "digit" || node.parent?.text.includes(`int(${variable})`))
    ) {
      return {
        cause: "loop-over-digits",
        text: `${text} To go through its digits, convert it with ‹str()›.`,
        edits: wrapInCall(node, "str"),
      };
    }
    return isNumberType(type)
      ? {
          cause: "loop-over-number",
          text: `${text} To count up to it, use ${quoteCode(`range(${node.text})`)}.`,
          edits: type === "int" ? wrapInCall(node, "range") : undefined,
        }
      : { cause: "loop-over-single-value", text: `${text} Loop over a list inside it instead.` };
  }
  if (operation?.node.kind === "UpdateStatement" || call?.name === "extend") {
    const item = operation?.right ?? call?.positional[0] ?? node;
    const text = `${describeValue(failure, item, type)}, and this only works with several items. To add one item to a list, use ‹append›.`;
    return {
      cause: "extend-with-item",
      text,
      edits: [
        replaceRange(
          statement,
          `${(operation?.left ?? call?.receiver)?.text}.append(${item.text})`,
        ),
      ],
    };
  }
  if (operation) {
    return {
      cause: "in-single-value",
      text: `‹in› searches a list or text, but ${describeValue(failure, operation.right, type)}. To compare two values, use ‹==›.`,
    };
  }
  const [argument] = call?.positional ?? [];
  if (!call || !argument) {
    return undefined;
  }
  const hasSeveral = call.positional.length > 1 && /^(sum|list|set|tuple|sorted)$/.test(call.name);
  return {
    cause: "single-value-argument",
    text: `‹${call.name}()› needs a list of items, but ${describeValue(failure, argument, type)}. Put the values in a list with square brackets.`,
    edits: hasSeveral ? wrapNodes(argument, "[", "]", call.positional.at(-1)) : undefined,
  };
}

export function diagnoseUnpackedSingleValue(failure: RuntimeFailure): Diagnosis | undefined {
  const { statement } = failure;
  const [type] = getGroups(failure, /cannot unpack non-iterable (.+?) object/);
  const iterable = statement.kind === "ForStatement" ? statement.children.at(-2) : undefined;
  if (!type) {
    return undefined;
  }
  return iterable
    ? diagnoseLoopUnpacking(failure, iterable)
    : {
        cause: "unpack-single-value",
        text: `There are several names on the left of ‹=›, but ${describeValue(failure, unwrapParentheses(statement.children.at(-1) ?? statement), type)}: a single value. Give one value for each name.`,
      };
}

export function diagnoseLoopUnpacking(failure: RuntimeFailure, iterable: CodeNode): Diagnosis {
  const view = asCall(iterable);
  if (view?.receiver && /^(keys|values)$/.test(view.name)) {
    const text = `‹.${view.name}()› gives only the ${view.name}, one at a time. To get each key with its value, use ‹.items()›.`;
    return {
      cause: "loop-without-items",
      text,
      edits: [replaceRange(view.callee, `${view.receiver.text}.items`)],
    };
  }
  if (
    /^(dict|Counter|defaultdict|OrderedDict)$/.test(getType(failure, iterable) ?? view?.name ?? "")
  ) {
    const text = `Looping over the dictionary ${quoteCode(iterable.text)} gives only its keys. To get each key with its value, use ‹.items()›.`;
    return { cause: "loop-without-items", text, edits: [appendToNode(iterable, ".items()")] };
  }
  const itemTypes = getValue(failure, iterable)?.itemTypes;
  const isFlat =
    itemTypes?.every((type) => /^(int|float|str)$/.test(type)) ??
    getType(failure, iterable) === "str";
  // A variable called `number` or `rank` may count from 0 or from 1.
  const isIndexFirst = /^for \(?(i|j|idx|index|pos|position)\b/.test(failure.statement.text);
  return {
    cause: "loop-unpacking",
    text: `This loop has several variables, but the items of ${quoteCode(iterable.text)} don't split into that many parts.${isFlat ? " To get each position with its item, use ‹enumerate()›." : ""}`,
    edits: isFlat && isIndexFirst ? wrapInCall(iterable, "enumerate") : undefined,
  };
}
