import type { Diagnosis } from "@/explanations/diagnosis";
import { replaceRange } from "@/explanations/source/source-file";
import {
  asAttribute,
  asCall,
  asSubscript,
  getNodes,
  wrapInCall,
} from "@/explanations/source/syntax-tree";
import { quoteCode } from "@/explanations/wording";
import type { AttributeFailure } from "./attribute-failure";
import { changeToList } from "./container-types";
import { describeLine, describeValue, findOrigin, getValue, isNumberType } from "./runtime-failure";

const TEXT_METHOD =
  /^(lower|upper|title|capitalize|strip|split|replace|startswith|endswith|isdigit|isnumeric|isalpha)$/;

export function diagnoseDictionaryAttribute(failure: AttributeFailure): Diagnosis | undefined {
  const { node, owner, property, call, ownerType } = failure;
  const keys = getValue(failure, owner)?.items?.map(({ text }) => text) ?? [];
  if (
    ownerType === "dict" &&
    !call &&
    (keys.includes(property.text) ||
      (node.parent?.children[0] === node && node.parent.kind === "AssignStatement"))
  ) {
    const uses = getNodes(node.source).filter(
      (other) =>
        other === node ||
        (asAttribute(other)?.owner.text === owner.text &&
          keys.includes(asAttribute(other)?.property.text)),
    );
    return {
      cause: "dot-on-dictionary",
      text: `${quoteCode(owner.text)} is a dictionary, so its values are reached with square brackets, not a dot: ${quoteCode(`${owner.text}["${property.text}"]`)}.`,
      location: node,
      edits: uses.map((use) =>
        replaceRange(use, `${owner.text}["${asAttribute(use)?.property.text}"]`),
      ),
    };
  }
  if (ownerType !== "dict" || !call || !/^(append|add|put|push|set|insert)$/.test(property.text)) {
    return undefined;
  }
  const [key, value] = call.positional;
  const origin = findOrigin(failure, owner);
  if (!value && origin.text === "{}") {
    const isSet = property.text === "add";
    const text = `‹{}› on ${describeLine(failure, origin)} makes an empty dictionary, which has no ‹${property.text}›. For an empty ${isSet ? "set, write ‹set()›" : "list, write ‹[]›"}.`;
    // A dictionary with computed keys is an entry to merge, and one with fixed keys is a record.
    if (key?.kind !== "DictionaryExpression" || key.children[1]?.kind === "String") {
      const isUsedAsDictionary = getNodes(node.source).some(
        (other) =>
          (asSubscript(other)?.container.text === owner.text &&
            asSubscript(other)?.index.kind === "String") ||
          (asAttribute(other)?.owner.text === owner.text &&
            /\.(items|keys|values|get)$/.test(other.text)),
      );
      if (!isUsedAsDictionary) {
        const edits = [replaceRange(origin, isSet ? "set()" : "[]")];
        return { cause: "empty-braces", text, edits };
      }
    }
  }
  const edit =
    key && value
      ? replaceRange(call.node, `${owner.text}[${key.text}] = ${value.text}`)
      : replaceRange(property, "update");
  return {
    cause: "append-to-dictionary",
    text: `${quoteCode(owner.text)} is a dictionary, which has no ‹${property.text}›. Add to it by assigning to a key: ${quoteCode(`${owner.text}[key] = value`)}.`,
    edits: value || key?.kind === "DictionaryExpression" ? [edit] : undefined,
  };
}

export function diagnoseListMethodOnOtherType(failure: AttributeFailure): Diagnosis | undefined {
  const { owner, property, call, ownerType, statement } = failure;
  const name = property.text;
  const origin = findOrigin(failure, owner);
  const subject = describeValue(failure, owner, ownerType);
  if (!call || !/^(append|extend|insert|remove|pop|sort|reverse)$/.test(name)) {
    return undefined;
  }
  const isStatement = call.node.parent === statement && statement.kind === "ExpressionStatement";
  if (name === "sort" && /^(dict|set)$/.test(ownerType)) {
    const text = `${subject}, which can't be sorted in place. ${quoteCode(`sorted(${owner.text})`)} gives a new, sorted list.`;
    return { cause: "sort-on-unordered", text };
  }
  if (ownerType === "tuple") {
    const text = `${subject}, and a tuple can't be changed, so it has no ‹${name}›. Make it a list, with square brackets.`;
    return {
      cause: "list-method-on-tuple",
      text,
      edits: origin.kind === "TupleExpression" ? changeToList(origin) : undefined,
    };
  }
  if (/^(dict_\w+|range|map|filter)$/.test(ownerType)) {
    return {
      cause: "list-method-on-iterator",
      text: `${subject}, not a list, so it has no ‹${name}›. Turn it into one with ‹list()›.`,
      edits: origin === owner ? undefined : wrapInCall(origin, "list"),
    };
  }
  if (name === "append" && origin.text === "0") {
    const text = `${subject}, because it starts as ‹0› on ${describeLine(failure, origin)}. To collect items, start with an empty list: ‹[]›.`;
    return { cause: "append-to-number", text, edits: [replaceRange(origin, "[]")] };
  }
  const argument = call.positional[0]?.text;
  // Sorting text that has several words can mean its words or its letters.
  const hasWords = name === "sort" && /[\s,]/.test(getValue(failure, owner)?.text ?? "");
  const expression = new Map([
    ["append", `${owner.text} + ${argument}`],
    ["reverse", `${owner.text}[::-1]`],
    ["remove", `${owner.text}.replace(${argument}, "")`],
    ["sort", hasWords ? `sorted(${owner.text}.split())` : `"".join(sorted(${owner.text}))`],
  ]).get(name);
  return ownerType === "str"
    ? {
        cause: "list-method-on-text",
        text: `${subject}, and ‹${name}› is for lists. A string can't be changed, so make a new one${expression ? `: ${quoteCode(expression)}` : ""}.`,
        edits:
          expression && !hasWords
            ? [replaceRange(call.node, isStatement ? `${owner.text} = ${expression}` : expression)]
            : undefined,
      }
    : undefined;
}

export function diagnoseTextMethodOnOtherType(failure: AttributeFailure): Diagnosis | undefined {
  const { owner, property, ownerType } = failure;
  const name = property.text;
  const subject = `‹${name}()› only works on text, but ${describeValue(failure, owner, ownerType)}.`;
  if (!TEXT_METHOD.test(name) || failure.ownerKind !== "object") {
    return undefined;
  }
  if (isNumberType(ownerType)) {
    const conversion = asCall(findOrigin(failure, owner));
    const origin =
      conversion && /^(int|float)$/.test(conversion.name)
        ? ` ‹${conversion.name}()› on ${describeLine(failure, conversion.node)} already made it a number.`
        : "";
    return {
      cause: "text-method-on-number",
      text: `${subject}${origin} Use ‹${name}()› before converting, or turn the number into text with ‹str()›.`,
    };
  }
  const loop = getNodes(owner.source).find(
    ({ kind, children, from, to }) =>
      kind === "ForStatement" &&
      children[3]?.text === owner.text &&
      from < owner.from &&
      owner.to <= to,
  )?.children[1];
  return {
    cause: "text-method-on-list",
    text: `${subject} Use it on one item at a time${loop ? `: here that is ‹${loop.text}›` : ", in a loop"}.`,
    edits: loop && [replaceRange(owner, loop.text)],
  };
}
