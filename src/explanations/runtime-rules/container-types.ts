import type { Diagnosis } from "@/explanations/diagnosis";
import { replaceRange } from "@/explanations/source/source-file";
import type { TextEdit } from "@/explanations/source/source-file";
import {
  asCall,
  asSubscript,
  getDescendants,
  getSibling,
  splitAtCommas,
  wrapInCall,
} from "@/explanations/source/syntax-tree";
import type { CodeNode } from "@/explanations/source/syntax-tree";
import { describeType, quoteCode } from "@/explanations/wording";
import { describeValue, findOrigin, getGroups, getType, isNumberType } from "./runtime-failure";
import type { RuntimeFailure, RuntimeRule } from "./runtime-failure";
import { diagnoseNotIterable, diagnoseUnpackedSingleValue } from "./iteration";
import { diagnoseIndexType } from "./index-types";

function diagnoseNotSubscriptable(failure: RuntimeFailure): Diagnosis | undefined {
  const subscript = asSubscript(failure.node);
  const [type] = getGroups(
    failure,
    /^'(.+?)' object (?:is not subscriptable|does not support item)/,
  );
  if (!subscript || !type || /^(str|tuple)$/.test(type)) {
    return undefined;
  }
  const { container, index, brackets } = subscript;
  const subject = describeValue(failure, container, type);
  if (/^(dict_\w+|map|filter|zip|generator|reversed|list_reverseiterator|enumerate)$/.test(type)) {
    return {
      cause: "index-on-iterator",
      text: `${subject}, which has no positions. Turn it into a list first with ‹list()›.`,
      edits: wrapInCall(container, "list"),
    };
  }
  if (type === "set") {
    const origin = findOrigin(failure, container);
    if (index.kind === "String") {
      const text = `${subject}, not a dictionary. A dictionary needs a colon between each key and its value: ‹{"key": value}›.`;
      return { cause: "set-instead-of-dictionary", text, location: origin };
    }
    const edits = origin.kind === "SetExpression" ? changeToList(origin) : undefined;
    return {
      cause: "index-on-set",
      text: `${subject}, and a set has no order, so it has no positions. Use a list, with square brackets, when order matters.`,
      edits,
    };
  }
  if (isNumberType(type)) {
    return {
      cause: "index-on-number",
      text: `${subject}, and a number has no items to pick with ‹[ ]›. Check that this is the variable you meant. For its digits, convert it with ‹str()› first.`,
    };
  }
  const field = /^["'](\w+)["']$/.exec(index.text)?.[1];
  const hasField =
    field !== undefined && failure.sources.some(({ content }) => content.includes(`self.${field}`));
  return {
    cause: "index-on-object",
    text: `${subject}, so square brackets don't work on it. Reach what it holds with a dot${hasField ? `: ${quoteCode(`${container.text}.${field}`)}` : ""}.`,
    edits: hasField ? [replaceRange(brackets, `.${field}`)] : undefined,
  };
}

export function changeToList(literal: CodeNode): TextEdit[] {
  return [
    replaceRange({ ...literal, to: literal.from + 1 }, "["),
    replaceRange({ ...literal, from: literal.to - 1 }, "]"),
  ];
}

function diagnoseImmutableItem(failure: RuntimeFailure): Diagnosis | undefined {
  const { statement } = failure;
  const subscript = asSubscript(failure.node);
  const [type] = getGroups(failure, /^'(str|tuple)' object does(?: not|n't) support item/);
  if (!subscript || !type) {
    return undefined;
  }
  const { container, index } = subscript;
  if (type === "tuple") {
    const origin = findOrigin(failure, container);
    const text = `${describeValue(failure, container, type)}, and a tuple can't be changed once it is made. Make it a list, with square brackets.`;
    return {
      cause: "tuple-item-assignment",
      text,
      edits: origin.kind === "TupleExpression" ? changeToList(origin) : undefined,
    };
  }
  const name = container.text;
  const value = statement.children.at(-1);
  const nextIndex = index.kind === "Number" ? String(Number(index.text) + 1) : `${index.text} + 1`;
  const parts = [
    index.text === "0" ? "" : `${name}[:${index.text}]`,
    value?.text,
    index.text === "-1" ? "" : `${name}[${nextIndex}:]`,
  ];
  const canRebuild =
    statement.kind === "AssignStatement" &&
    statement.children.length === 3 &&
    index.kind !== "Slice" &&
    value &&
    getType(failure, value) !== "int";
  return {
    cause: "string-item-assignment",
    text: `${describeValue(failure, container, type)}, and a string can't be changed one letter at a time. Build a new string from slices of the old one.`,
    edits: canRebuild
      ? [replaceRange(statement, `${name} = ${parts.filter(Boolean).join(" + ")}`)]
      : undefined,
  };
}

function diagnoseUnhashable(failure: RuntimeFailure): Diagnosis | undefined {
  const [type] = getGroups(failure, /unhashable type: '(.+?)'/);
  const key = asSubscript(failure.node)?.index ?? asCall(failure.node)?.positional[0];
  const lists = getDescendants(failure.node).filter(
    (node) =>
      node.kind === "ArrayExpression" &&
      (node === key || getSibling(node, 1)?.kind === ":" || node.parent?.kind === "SetExpression"),
  );
  const edits =
    lists.length > 0
      ? lists.map((list) =>
          replaceRange(
            list,
            `(${list.text.slice(1, -1)}${splitAtCommas(list).length === 1 ? "," : ""})`,
          ),
        )
      : key && wrapInCall(key, "tuple");
  return type === undefined
    ? undefined
    : {
        cause: "unhashable-key",
        text: `A dictionary key or a set item has to be something that can't change, and ${describeType(type)} can. Use text, a number or a tuple instead.`,
        edits: type === "list" && asCall(failure.node)?.name !== "set" ? edits : undefined,
      };
}

export const CONTAINER_TYPE_RULES: RuntimeRule[] = [
  diagnoseIndexType,
  diagnoseNotIterable,
  diagnoseImmutableItem,
  diagnoseNotSubscriptable,
  diagnoseUnhashable,
  diagnoseUnpackedSingleValue,
];
