import type { Diagnosis } from "@/explanations/diagnosis";
import { findBinding, getBodyStatements } from "@/explanations/source/bindings";
import { getLineRange, replaceRange } from "@/explanations/source/source-file";
import {
  appendToNode,
  asCall,
  asOperation,
  asSubscript,
  findAncestor,
  getDescendants,
  insertLineAfter,
} from "@/explanations/source/syntax-tree";
import { formatCount, quoteCode } from "@/explanations/wording";
import { diagnoseItemAsIndex } from "./index-types";
import { findOrigin, getValue, isInputCall } from "./runtime-failure";
import type { RuntimeFailure, RuntimeRule } from "./runtime-failure";
import { type IndexFailure, createIndexRule, subtractOne } from "./index-failure";
import { diagnoseSwappedIndexes } from "./swapped-indexes";

function diagnoseAssignmentPastEnd({
  message,
  subscript,
  statement,
  length,
  position,
  summary,
}: IndexFailure): Diagnosis | undefined {
  const value = statement.kind === "AssignStatement" ? statement.children[2] : undefined;
  const loopCall = asCall(findBinding(subscript.index)?.value);
  if (
    !message.includes("assignment") ||
    !value ||
    loopCall?.node.text.includes(`len(${subscript.container.text})`)
  ) {
    return undefined;
  }
  const isAppend = length === 0 || (position === length && subscript.index.kind !== "Number");
  return {
    cause: "assignment-past-end",
    text: `${summary} Assigning can only replace an item that exists. To add a new one, use ‹append()›.`,
    edits: isAppend
      ? [replaceRange(statement, `${subscript.container.text}.append(${value.text})`)]
      : undefined,
  };
}

function diagnoseLoopBound(failure: IndexFailure): Diagnosis | undefined {
  const { subscript, summary, length, position } = failure;
  const { container, index } = subscript;
  const offset = asOperation(index);
  const variable = offset?.left ?? index;
  const binding = variable.kind === "VariableName" ? findBinding(variable) : undefined;
  const range = binding?.kind === "loop" ? asCall(binding.value) : undefined;
  const [first, second, step] = range?.name === "range" ? range.positional : [];
  const stop = second ?? first;
  if (!binding || !stop || !first) {
    return undefined;
  }
  if (
    new RegExp(String.raw`${container.text.replace(/\W/g, "\\$&")}\.(pop|remove)\(|\bdel `).test(
      binding.statement.text,
    )
  ) {
    return {
      cause: "list-shrinks-in-loop",
      text: `${summary} The loop removes items, but its ‹range› was worked out for the original length. Build a new list of the items to keep instead.`,
      location: binding.statement,
    };
  }
  if (step?.text.startsWith("-")) {
    return {
      cause: "range-starts-past-end",
      text: `${summary} The loop counts down from one past the end. Start it one lower.`,
      edits: [subtractOne(first)],
    };
  }
  const lengthCall = `len(${container.text})`;
  if (offset?.operator === "+" && (offset.right.text === "1" || position === length)) {
    const edits = offset.right.text === "1" ? [subtractOne(stop)] : undefined;
    return {
      cause: "neighbour-past-end",
      text: `${summary} The last item has no next item, so the loop on line ${binding.node.line} has to stop earlier.`,
      location: stop,
      edits,
    };
  }
  const otherList = /^len\((.+)\)$/.exec(findOrigin(failure, stop).text)?.[1];
  if (otherList !== undefined && otherList !== container.text) {
    return {
      cause: "lists-of-different-length",
      text: `${summary} The loop counts through ${quoteCode(otherList)}, which is longer. Make them the same length, or pair them up with ‹zip()›.`,
    };
  }
  const startsAtOne =
    second !== undefined &&
    first.text === "1" &&
    (stop.text.replace(/ /g, "") === `${lengthCall}+1` ||
      Number(stop.text) === (length ?? NaN) + 1);
  if (startsAtOne) {
    return {
      cause: "counting-from-one",
      text: `${summary} The loop counts from 1, so subtract 1 to get the position.`,
      edits: getDescendants(binding.statement).flatMap((node) =>
        asSubscript(node)?.index.text === index.text
          ? [appendToNode(asSubscript(node)?.index ?? node, " - 1")]
          : [],
      ),
    };
  }
  return {
    cause: "range-past-end",
    text: `${summary} The ‹range› on line ${binding.node.line} goes too far. It should stop at ${quoteCode(lengthCall)}.`,
    location: stop,
    edits: offset
      ? undefined
      : [
          stop.kind === "BinaryExpression" &&
          stop.text.endsWith("1") &&
          asOperation(stop)?.operator === "+"
            ? subtractOne(stop)
            : replaceRange(stop, lengthCall),
        ],
  };
}

function diagnoseWhileBound({ node, subscript, summary }: IndexFailure): Diagnosis | undefined {
  const loop = findAncestor(node, "WhileStatement");
  const condition = loop?.children[1];
  const comparison =
    condition &&
    getDescendants(condition)
      .map(asOperation)
      .find(
        (operation) => operation?.operator === "<=" && operation.left.text === subscript.index.text,
      );
  return (
    comparison && {
      cause: "while-past-end",
      text: `${summary} With ‹<=› the loop on line ${comparison.node.line} runs once too often. Use ‹<›.`,
      edits: [replaceRange(comparison.operatorNode, "<")],
    }
  );
}

function diagnoseEarlyIncrement({ node, subscript, summary }: IndexFailure): Diagnosis | undefined {
  const loop = findAncestor(node, "WhileStatement");
  const body = loop ? getBodyStatements(loop) : [];
  const name = subscript.index.text;
  const update = body.find(({ text }) =>
    [`${name}+=1`, `${name}=${name}+1`].includes(text.replace(/ /g, "")),
  );
  const last = body.at(-1);
  if (!update || !last || update.from > node.from) {
    return undefined;
  }
  return {
    cause: "increment-before-use",
    text: `${summary} Line ${update.line} adds 1 to ‹${name}› before it is used, which skips the first item and runs past the last. Move it to the end of the loop.`,
    edits: loop?.text.includes("continue")
      ? undefined
      : [
          replaceRange(getLineRange(node.source, update.line, update.line), ""),
          insertLineAfter(last, update.text),
        ],
  };
}

function diagnoseIndexOutOfRange(failure: IndexFailure): Diagnosis {
  const { subscript, summary, length, position } = failure;
  const origin = findOrigin(failure, subscript.index);
  const call = asCall(origin);
  if (length === 0) {
    return {
      cause: "index-of-empty",
      text: `${summary} Put something in it first, or check ${quoteCode(`if ${subscript.container.text}:`)} before this line.`,
    };
  }
  const split = asCall(findOrigin(failure, subscript.container));
  if (split?.name === "split" && split.receiver) {
    const text = getValue(failure, split.receiver)?.text;
    const separator = length === 1 ? /[,;:|]| (?=\S)/.exec(text?.trim() ?? "")?.[0] : undefined;
    return {
      cause: "too-few-split-parts",
      text: `${summary} ‹split()› on line ${split.node.line} found fewer parts than you expect${text === undefined ? "" : ` in ${quoteCode(`'${text.trim()}'`)}`}. Check what separates them.`,
      edits: separator ? [replaceRange(split.argumentList, `("${separator}")`)] : undefined,
    };
  }
  if (call?.name === "len") {
    const isCountingDownToOne =
      findAncestor(failure.node, "WhileStatement")?.children[1]?.text ===
      `${subscript.index.text} > 0`;
    return {
      cause: "length-as-index",
      text: `${summary} The last position is always one less than the length.`,
      edits: [
        subtractOne(
          isCountingDownToOne ||
            (origin.parent?.kind === "AssignStatement" &&
              !/last|ind|idx|end|high|right|^[ij]$/.test(subscript.index.text))
            ? subscript.index
            : origin,
        ),
      ],
    };
  }
  const upperLimit = call?.name === "randint" ? call.positional[1] : undefined;
  if (upperLimit) {
    return {
      cause: "randint-past-end",
      text: `${summary} ‹randint()› can pick its upper limit too, so that limit has to be one less than the length.`,
      edits: [
        replaceRange(call?.argumentList ?? upperLimit, `(0, len(${subscript.container.text}) - 1)`),
      ],
    };
  }
  if (call?.positional[0] && isInputCall(findOrigin(failure, call.positional[0]))) {
    return {
      cause: "typed-index",
      text: `${summary} People count from 1, so subtract 1 from the number that was typed, and check that it is in range.`,
      edits: position === length ? [subtractOne(subscript.index)] : undefined,
    };
  }
  const isOnePastEnd = length !== undefined && position === length;
  // Subtracting 1 would read the same item twice.
  const { container } = subscript;
  if (isOnePastEnd && container.source.content.includes(`${container.text}[${length - 1}]`)) {
    return {
      cause: "fewer-items-than-read",
      text: `${summary} Counting starts at 0. Check each position that you use, and that ${quoteCode(container.text)} gets all the items you expect.`,
    };
  }
  return {
    cause: isOnePastEnd ? "index-equals-length" : "index-out-of-range",
    text: `${summary} ${isOnePastEnd ? `Counting starts at 0, so the last one is at ‹[${length - 1}]›, or ‹[-1]›.` : "Check the position against ‹len()› before you use it."}`,
    edits:
      isOnePastEnd &&
      subscript.index.kind === "Number" &&
      !asCall(findOrigin(failure, subscript.container))
        ? [subtractOne(subscript.index)]
        : undefined,
  };
}

function diagnoseIndexErrorInCall(failure: RuntimeFailure): Diagnosis | undefined {
  const call = asCall(failure.node);
  const owner = call?.name === "choice" ? call.positional[0] : call?.receiver;
  if (!call || !owner) {
    return undefined;
  }
  if (failure.message.startsWith("Replacement index")) {
    return {
      cause: "too-few-format-values",
      text: `This text has more ‹{}› placeholders than the ${formatCount(call.positional.length, "value")} given to ‹format()›. Give one value for each.`,
    };
  }
  if (failure.message.includes("empty")) {
    return {
      cause: "take-from-empty",
      text: `${quoteCode(owner.text)} is empty, so ‹${call.name}()› has nothing to take. Check ${quoteCode(`if ${owner.text}:`)} first.`,
    };
  }
  const length = getValue(failure, owner)?.length;
  return call.name === "pop" && length
    ? {
        cause: "pop-out-of-range",
        text: `‹pop()› takes a position, and those of ${quoteCode(owner.text)} go from 0 to ${length - 1}. To take out an item by its value, use ‹remove()›.`,
      }
    : undefined;
}

export const INDEX_RULES: RuntimeRule[] = [
  ...[
    diagnoseSwappedIndexes,
    diagnoseAssignmentPastEnd,
    ({ subscript }: IndexFailure) => diagnoseItemAsIndex(subscript),
    diagnoseLoopBound,
    diagnoseWhileBound,
    diagnoseEarlyIncrement,
    diagnoseIndexOutOfRange,
  ].map(createIndexRule),
  diagnoseIndexErrorInCall,
];
