import type { Diagnosis } from "@/explanations/diagnosis";
import {
  findDefinition,
  findMethod,
  findReturns,
  getBodyStatements,
} from "@/explanations/source/bindings";
import { replaceRange } from "@/explanations/source/source-file";
import { asCall, asOperation, wrapInCall, wrapNodes } from "@/explanations/source/syntax-tree";
import type { Call } from "@/explanations/source/syntax-tree";
import { describeType, quoteCode } from "@/explanations/wording";
import { convertToInteger } from "./index-types";
import {
  describeValue,
  findOrigin,
  getGroups,
  getType,
  getValue,
  isNumberType,
} from "./runtime-failure";
import type { RuntimeFailure, RuntimeRule } from "./runtime-failure";
import { findTextOperands, isNumericText } from "./number-conversion";
import { diagnoseTextAsNumber } from "./text-to-number";

function diagnoseIntegerArgument(failure: RuntimeFailure, call: Call): Diagnosis | undefined {
  const [type] = getGroups(failure, /^'(.+?)' object cannot be interpreted as an integer/);
  const argument =
    call.positional.find((node) => getType(failure, node) === type) ?? call.positional.at(-1);
  if (!type || !argument) {
    return undefined;
  }
  const isWord = type === "str" && !isNumericText(getValue(failure, argument)?.text ?? "0");
  const origin = findOrigin(failure, argument);
  const caller = asCall(origin.parent?.parent);
  if (
    call.name === "range" &&
    isWord &&
    caller &&
    origin !== argument &&
    caller.positional.length > 1
  ) {
    return {
      cause: "text-passed-for-count",
      text: `‹range()› needs a number, but ${describeValue(failure, argument, type)}. That value comes from the call on line ${origin.line}, so check the order of its arguments.`,
    };
  }
  if (call.name === "range" && (isWord || /^(list|tuple|dict)$/.test(type))) {
    const loop = call.node.parent;
    const variable = loop?.children[1]?.text ?? "";
    const usesIndexes =
      loop?.kind !== "ForStatement" ||
      loop.text.includes(`[${variable}`) ||
      call.positional.length > 1;
    return {
      cause: "range-of-sequence",
      text: `‹range()› needs a number, but ${describeValue(failure, argument, type)}. Use ${quoteCode(`range(len(${argument.text}))`)} for its positions, or loop over it directly for its items.`,
      edits: usesIndexes ? wrapInCall(argument, "len") : [replaceRange(call.node, argument.text)],
    };
  }
  if (call.name === "pop" && isWord && call.receiver) {
    const text = `‹pop()› takes a position, but ${describeValue(failure, argument, type)}. To take out an item by its value, use ‹remove()›.`;
    return {
      cause: "pop-by-value",
      text,
      edits:
        call.node.parent?.kind === "ExpressionStatement"
          ? [replaceRange(call.callee, `${call.receiver.text}.remove`)]
          : undefined,
    };
  }
  const [first, second] = call.positional;
  if (call.name === "insert" && first && second && getType(failure, second) === "int") {
    return {
      cause: "insert-argument-order",
      text: "‹insert()› takes the position first and the item second. Swap them.",
      edits: [replaceRange(first, second.text), replaceRange(second, first.text)],
    };
  }
  if (type === "float") {
    return convertToInteger(failure, argument, `‹${call.name}()› needs a whole number`);
  }
  return diagnoseTextAsNumber(
    failure,
    call.positional.flatMap((node) => findTextOperands(failure, node)),
    `but ‹${call.name}()› needs a whole number`,
    "int",
  );
}

function diagnoseTextArgument(failure: RuntimeFailure, call: Call): Diagnosis | undefined {
  const needsNumber =
    /must be real number, not str|type str doesn't define __round__|bad operand type for abs\(\): 'str'|'str' object cannot be interpreted as an integer or float/.test(
      failure.message,
    );
  const isRandomLimit = failure.facts.libraryModule === "random" && failure.message.includes("str");
  const operands =
    needsNumber || isRandomLimit
      ? call.positional.flatMap((node) => findTextOperands(failure, node))
      : [];
  return diagnoseTextAsNumber(
    failure,
    operands,
    `but ‹${call.name}()› needs a number`,
    call.name === "round" ? "float" : undefined,
  );
}

function diagnoseJoin(failure: RuntimeFailure, call: Call): Diagnosis | undefined {
  const [type] = getGroups(failure, /sequence item \d+: expected str instance, (.+?) found/);
  const [list] = call.positional;
  const isComprehension = call.argumentList.children.some(({ kind }) => kind === "for");
  return type && list
    ? {
        cause: "join-non-text",
        text: `‹join()› can only join text, but ${isComprehension ? "this gives it" : `${quoteCode(list.text)} contains`} ${describeType(type)}. Convert each item with ‹str()›.`,
        edits: isComprehension
          ? wrapInCall(list, "str")
          : wrapNodes(list, "str(item) for item in ", ""),
      }
    : undefined;
}

function diagnoseLength(failure: RuntimeFailure, call: Call): Diagnosis | undefined {
  const [type] = getGroups(failure, /object of type '(.+?)' has no len/);
  const [argument] = call.positional;
  if (!type || !argument || call.name !== "len") {
    return undefined;
  }
  const comparison = asOperation(argument);
  if (comparison?.operatorNode.kind === "CompareOp") {
    return {
      cause: "misplaced-bracket",
      text: "The comparison is inside the brackets of ‹len()›. Close the bracket before it.",
      edits: [
        replaceRange(
          call.node,
          `len(${comparison.left.text}) ${comparison.operator} ${comparison.right.text}`,
        ),
      ],
    };
  }
  const subject = `‹len()› counts the items of a list or text, but ${describeValue(failure, argument, type)}.`;
  if (isNumberType(type)) {
    const countsDigits = /digit|pin|code|phone|length/i.test(
      failure.statement.text.split("\n")[0] ?? "",
    );
    return {
      cause: "length-of-number",
      text: `${subject} To count its digits, convert it with ‹str()› first.`,
      edits: countsDigits ? wrapInCall(argument, "str") : undefined,
    };
  }
  const isIterator = /^(map|filter|zip|generator)$/.test(type);
  return {
    cause: "length-of-object",
    text: `${subject} ${isIterator ? "Turn it into a list first with ‹list()›." : "Use it on a list inside the object."}`,
    edits: isIterator ? wrapInCall(argument, "list") : undefined,
  };
}

function diagnoseListConversion(failure: RuntimeFailure, call: Call): Diagnosis | undefined {
  const [argument] = call.positional;
  if (!argument || !/^(int|float)\(\) argument must be .* not 'list'/.test(failure.message)) {
    return undefined;
  }
  return {
    cause: "list-conversion",
    text: `‹${call.name}()› converts one value, but ${describeValue(failure, argument, "list")}. Convert each item separately.`,
    edits:
      call.node.parent?.kind === "AssignStatement" ||
      asCall(call.node.parent?.parent)?.name === "sum"
        ? [replaceRange(call.node, `[${call.name}(item) for item in ${argument.text}]`)]
        : undefined,
  };
}

function diagnoseNonTextArgument(failure: RuntimeFailure, call: Call): Diagnosis | undefined {
  const [type] = getGroups(failure, /must be str(?: or None| or a tuple of str)?, not (\w+)/);
  const argument =
    call.positional.find((node) => getType(failure, node) === type) ?? call.positional[0];
  return type && argument
    ? {
        cause: "argument-not-text",
        text: `‹${call.name}()› needs text, but ${describeValue(failure, argument, type)}. Convert it with ‹str()›.`,
        edits: isNumberType(type) ? wrapInCall(argument, "str") : undefined,
      }
    : undefined;
}

function diagnoseNumberInText(failure: RuntimeFailure): Diagnosis | undefined {
  const [type] = getGroups(failure, /'in <string>' requires string as left operand, not (\w+)/);
  const left = asOperation(failure.node)?.left;
  return type && left
    ? {
        cause: "number-in-text",
        text: `‹in› can only look for text inside text, but ${describeValue(failure, left, type)}.${isNumberType(type) ? " Convert it with ‹str()›." : " Check the order of the two sides."}`,
        edits: isNumberType(type) ? wrapInCall(left, "str") : undefined,
      }
    : undefined;
}

function diagnoseStringMethodResult(failure: RuntimeFailure): Diagnosis | undefined {
  const [name = "", type = ""] = getGroups(
    failure,
    /(__str__|__repr__)\(?\)? (?:returned non-string \(type|must return a str, not) (\w+)/,
  );
  const owners = failure.facts.expressions.flatMap(
    (value) => findDefinition(failure.sources, value.type) ?? [],
  );
  const method =
    owners.map((owner) => findMethod(owner, name)).find(Boolean) ??
    findDefinition(failure.sources, name);
  if (!method) {
    return undefined;
  }
  const printCall = asCall(getBodyStatements(method).at(-1)?.children[0]);
  const returned = findReturns(method)[0]?.children;
  const printEdits =
    printCall?.name === "print" && printCall.positional.length === 1
      ? [replaceRange(printCall.node, `return ${printCall.positional[0]?.text}`)]
      : undefined;
  return {
    cause: "str-method-result",
    text: `‹${name}› has to ‹return› text, but yours gives back ${describeType(type)}. Return one string, such as an f-string${printCall?.name === "print" ? ", instead of printing it" : ""}.`,
    location: printCall?.node ?? returned?.[0] ?? method,
    edits:
      returned?.length === 2 && returned[1] && isNumberType(type)
        ? wrapInCall(returned[1], "str")
        : printEdits,
  };
}

function diagnoseRaisedText({ message, statement }: RuntimeFailure): Diagnosis | undefined {
  const value = statement.children[1];
  return message.startsWith("exceptions must derive") && value
    ? {
        cause: "raised-text",
        text: '‹raise› needs an exception, such as ‹ValueError("…")›, not just text. A class of your own has to be based on ‹Exception›.',
        edits: value.kind.endsWith("String") ? wrapInCall(value, "ValueError") : undefined,
      }
    : undefined;
}

const CALL_RULES = [
  diagnoseTextArgument,
  diagnoseIntegerArgument,
  diagnoseJoin,
  diagnoseLength,
  diagnoseListConversion,
  diagnoseNonTextArgument,
];

export const ARGUMENT_TYPE_RULES: RuntimeRule[] = [
  ...CALL_RULES.map((diagnose) => (failure: RuntimeFailure) => {
    const call = asCall(failure.node);
    return call && diagnose(failure, call);
  }),
  diagnoseNumberInText,
  diagnoseStringMethodResult,
  diagnoseRaisedText,
];
