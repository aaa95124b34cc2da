import type { Diagnosis } from "@/explanations/diagnosis";
import { replaceRange } from "@/explanations/source/source-file";
import {
  asCall,
  asOperation,
  findAncestor,
  getAncestors,
  getDescendants,
  getStringContent,
  wrapInCall,
} from "@/explanations/source/syntax-tree";
import type { CodeNode } from "@/explanations/source/syntax-tree";
import { quoteCode } from "@/explanations/wording";
import { isNumericText } from "./number-conversion";
import { describeLine, findOrigin, getValue, isInputCall } from "./runtime-failure";
import type { RuntimeFailure, RuntimeRule } from "./runtime-failure";
import { diagnoseTimeout } from "./endless-loops";

export function diagnoseRaiseStatement({
  node,
  errorType,
  message,
  callSites,
}: RuntimeFailure): Diagnosis | undefined {
  if (node.kind !== "RaiseStatement" || message.startsWith("exceptions must derive")) {
    return undefined;
  }
  const caller = callSites[0] ? ` The call on line ${callSites[0].node.line} led here.` : "";
  return {
    cause: "raised-by-program",
    text: `Your own ‹raise› stopped the program with ‹${errorType}›${message === "" ? "" : `: ${quoteCode(message)}`}.${caller} To carry on instead, catch it with ‹try› and ‹except ${errorType}›.`,
  };
}

/** An answer that is compared with a literal of another type never matches, so `loop` cannot end. */
function diagnoseMismatchedAnswer(failure: RuntimeFailure, loop: CodeNode): Diagnosis | undefined {
  const mismatches = getDescendants(loop).flatMap((node) => {
    const { operator = "", left, right } = asOperation(node) ?? {};
    const origin = left && /^[=!]=$/.test(operator) ? findOrigin(failure, left) : undefined;
    if (!origin || !left || !right) {
      return [];
    }
    if (isInputCall(origin) && right.kind === "Number") {
      return [{ left, right, literal: `"${right.text}"`, type: "text" }];
    }
    const digits = getStringContent(right);
    return asCall(origin)?.name === "int" && digits && isNumericText(digits)
      ? [{ left, right, literal: digits, type: "a number" }]
      : [];
  });
  const [first] = mismatches;
  return (
    first && {
      cause: "answer-type-mismatch",
      text: `The loop on line ${loop.line} kept asking until the input ran out. ${quoteCode(first.left.text)} is ${first.type}, so it never equals ${quoteCode(first.right.text)}. Compare it with ${quoteCode(first.literal)}.`,
      edits: mismatches.map(({ right, literal }) => replaceRange(right, literal)),
    }
  );
}

function diagnoseEndOfInput(failure: RuntimeFailure): Diagnosis | undefined {
  const { errorType, node, callSites } = failure;
  if (errorType !== "EOFError" || asCall(node)?.name !== "input") {
    return undefined;
  }
  const loops = [node, ...callSites.map((call) => call.node)].flatMap((site) =>
    getAncestors(site).filter(({ kind }) => /^(For|While)Statement$/.test(kind)),
  );
  const [mismatch] = loops.flatMap((loop) =>
    loop.kind === "WhileStatement" ? (diagnoseMismatchedAnswer(failure, loop) ?? []) : [],
  );
  if (mismatch) {
    return mismatch;
  }
  const [loop] = loops;
  return loop
    ? {
        cause: "input-loop-past-end",
        text: `The loop on ${describeLine(failure, loop)} called ‹input()› again after all the input had been read. Check that the loop stops when it should.`,
      }
    : {
        cause: "extra-input-call",
        text: "This ‹input()› asked for another line, but no input was left. Check that you call ‹input()› only once for each value, and keep the answer in a variable.",
      };
}

function diagnoseFailedAssertion(failure: RuntimeFailure): Diagnosis | undefined {
  const condition =
    failure.statement.kind === "AssertStatement" ? failure.statement.children[1] : undefined;
  if (failure.errorType !== "AssertionError" || !condition) {
    return undefined;
  }
  const operation = asOperation(condition);
  const values = (operation ? [operation.left, operation.right] : [condition]).flatMap((side) => {
    const preview = getValue(failure, side)?.preview;
    return preview && !/^(Number|String)$/.test(side.kind)
      ? [` ${quoteCode(side.text)} is ${quoteCode(preview)}.`]
      : [];
  });
  return {
    cause: "failed-assertion",
    text: `This ‹assert› expects ${quoteCode(condition.text)} to be true, but it isn't.${values.join("")} Check the code that works out these values.`,
  };
}

function diagnoseChangeDuringLoop({ message, node }: RuntimeFailure): Diagnosis | undefined {
  const iterable = node.kind === "ForStatement" ? node.children.at(-2) : node;
  return /changed size during iteration|keys changed during iteration/.test(message) && iterable
    ? {
        cause: "changed-during-loop",
        text: `This loop adds to or removes from ${quoteCode(iterable.text)} while it is still going through it. Loop over a copy, made with ‹list()›.`,
        edits: wrapInCall(iterable, "list"),
      }
    : undefined;
}

function diagnoseExhaustedIterator({ errorType, node }: RuntimeFailure): Diagnosis | undefined {
  const call = asCall(node);
  const iterator =
    errorType === "StopIteration" && call?.name === "next" ? call.positional[0] : undefined;
  return (
    iterator && {
      cause: "exhausted-iterator",
      text: `${quoteCode(iterator.text)} has no items left for ‹next()›. Use a ‹for› loop, which stops by itself, or give ‹next()› a default.`,
    }
  );
}

function diagnoseUnavailableFeature({ message }: RuntimeFailure): Diagnosis | undefined {
  return /not available (?:to programs )?on a phone/.test(message)
    ? {
        cause: "unavailable-feature",
        text: `${message} Your code may be right, but this part needs a computer.`,
      }
    : undefined;
}

function diagnoseOverflow({ errorType, node }: RuntimeFailure): Diagnosis | undefined {
  return errorType === "OverflowError" &&
    (asOperation(node) || /^(exp|pow|float)$/.test(asCall(node)?.name ?? ""))
    ? {
        cause: "decimal-overflow",
        text: `The answer to ${quoteCode(node.text)} is too large for a decimal number, which stops at about ‹1e308›. Check the values, or use whole numbers, which have no limit.`,
      }
    : undefined;
}

function diagnoseEndlessGrowth({
  errorType,
  node,
  statement,
}: RuntimeFailure): Diagnosis | undefined {
  const loop =
    errorType === "MemoryError" ? findAncestor(node, "ForStatement", "WhileStatement") : undefined;
  const list = asCall(statement.children[0])?.receiver;
  const iterable = loop?.children.at(-2);
  if (loop?.kind === "ForStatement" && list && iterable?.text === list.text) {
    const text = `This loop adds to ${quoteCode(list.text)} while going through it, so it never reaches the end and fills the memory. Loop over a copy, made with ‹list()›.`;
    return { cause: "list-grows-in-loop", text, edits: wrapInCall(iterable, "list") };
  }
  return loop?.kind === "WhileStatement" ? diagnoseTimeout([node.source]) : undefined;
}

/** Rules that apply whatever the exception's class. */
export const PROGRAM_FLOW_RULES: RuntimeRule[] = [
  diagnoseEndlessGrowth,
  diagnoseUnavailableFeature,
  diagnoseOverflow,
  diagnoseEndOfInput,
  diagnoseFailedAssertion,
  diagnoseChangeDuringLoop,
  diagnoseExhaustedIterator,
];
