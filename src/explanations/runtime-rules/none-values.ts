import type { Diagnosis } from "@/explanations/diagnosis";
import { findDefinition, findReturns } from "@/explanations/source/bindings";
import { insertAt, replaceRange } from "@/explanations/source/source-file";
import {
  asAttribute,
  asCall,
  asOperation,
  asSubscript,
  getSibling,
  getStatement,
} from "@/explanations/source/syntax-tree";
import type { Call, CodeNode } from "@/explanations/source/syntax-tree";
import { quoteCode } from "@/explanations/wording";
import { describeLine, findOrigin, getType, traceValue } from "./runtime-failure";
import type { RuntimeFailure } from "./runtime-failure";
import { IN_PLACE_METHOD, diagnoseEarlyGiveUp, diagnoseMissingReturn } from "./missing-returns";

/** The expressions whose values the failing operation used. */
export function getInputs({ node, message }: RuntimeFailure): CodeNode[] {
  const operation = asOperation(node);
  const call = asCall(node);
  const subscript = asSubscript(node);
  const owner = asAttribute(node)?.owner;
  if (
    node.parent?.kind !== "BinaryExpression" &&
    getSibling(node, -1)?.kind === "in" &&
    message.endsWith("not iterable")
  ) {
    return [node];
  }
  if (operation) {
    return [operation.left, operation.right];
  }
  if (call) {
    return [...call.positional, call.callee];
  }
  if (subscript) {
    return [subscript.container, subscript.index];
  }
  if (node.kind === "FormatReplacement") {
    return node.children.slice(1, 2);
  }
  const unpacked =
    getStatement(node).kind === "AssignStatement" ? getStatement(node).children.slice(-1) : [];
  return owner ? [owner] : [...(node.kind === "AssignStatement" ? [] : [node]), ...unpacked];
}

function diagnoseInPlaceResult(failure: RuntimeFailure, call: Call): Diagnosis {
  const { node, name, receiver, argumentList } = call;
  const subject = name === "shuffle" ? call.positional[0] : receiver;
  const statement = getStatement(node);
  const target =
    statement.kind === "AssignStatement" && node.parent === statement
      ? statement.children[0]
      : undefined;
  const options = argumentList.text.slice(1, -1);
  const copyByMethod = new Map([
    ["sort", `sorted(${subject?.text}${options === "" ? "" : `, ${options}`})`],
    ["reverse", `${subject?.text}[::-1]`],
    ["append", `${subject?.text} + [${options}]`],
    ["shuffle", receiver && `${receiver.text}.sample(${subject?.text}, len(${subject?.text}))`],
  ]);
  const copy = name === "append" && !target ? undefined : copyByMethod.get(name);
  const isStoredBack = target !== undefined && target.text === subject?.text;
  const edit = isStoredBack ? replaceRange(statement, node.text) : copy && replaceRange(node, copy);
  const advice =
    !isStoredBack && copy
      ? `For a new list, use ${quoteCode(copy)}.`
      : "Call it on a line of its own, without ‹=›.";
  return {
    cause: "in-place-result",
    text: `‹${name}()› on ${describeLine(failure, node)} changes ${quoteCode(subject?.text ?? "the list")} itself and gives back ‹None›${target ? `, so ‹${target.text}› became ‹None›` : ""}. ${advice}`,
    location: node,
    edits: edit ? [edit] : undefined,
  };
}

function diagnosePrintResult(failure: RuntimeFailure, call: Call): Diagnosis {
  const { node, statement } = failure;
  const isClosedEarly = node.from === call.node.from && statement.kind === "ExpressionStatement";
  if (isClosedEarly) {
    return {
      cause: "print-closed-early",
      text: "The bracket of ‹print(› closes too early, so the rest of the line works on what ‹print› gives back, which is ‹None›. Move that ‹)› to the end.",
      edits: [
        replaceRange({ ...call.node, from: call.node.to - 1 }, ""),
        insertAt(node.source, statement.to, ")"),
      ],
    };
  }
  const [argument, ...others] = call.positional;
  const isPrompt = argument && /[?:] ?["']$/.test(argument.text);
  const inner = isPrompt ? `input(${argument.text})` : argument?.text;
  return {
    cause: "print-result",
    text: `‹print()› on ${describeLine(failure, call.node)} only shows something. It gives back ‹None›, so there is no value to use. ${isPrompt ? "To ask a question, use ‹input()›." : "Store the value first, then print it."}`,
    location: call.node,
    edits: inner && others.length === 0 ? [replaceRange(call.node, inner)] : undefined,
  };
}

export function diagnoseNoneValue(failure: RuntimeFailure): Diagnosis | undefined {
  if (!/\bNoneType\b/.test(failure.message) || /returned non-string/.test(failure.message)) {
    return undefined;
  }
  const inputs = getInputs(failure);
  const culprit =
    inputs.find((input) => getType(failure, input) === "NoneType") ??
    inputs.find((input) => asCall(input) && getType(failure, input) === undefined) ??
    inputs.find(
      (input) => asCall(input) && findDefinition(failure.sources, asCall(input)?.name ?? ""),
    );
  if (!culprit) {
    return undefined;
  }
  const call = traceValue(failure, culprit)
    .map(asCall)
    .find((candidate) => candidate !== undefined);
  const definition = findDefinition(failure.sources, call?.name ?? "");
  const returnsNone =
    definition && findReturns(definition).some(({ text }) => text === "return None");
  const originCall = asCall(findOrigin(failure, culprit));
  const inPlaceCall = [call, originCall].find(
    (candidate) =>
      candidate &&
      IN_PLACE_METHOD.test(candidate.name) &&
      !findDefinition(failure.sources, candidate.name),
  );
  if (inPlaceCall) {
    return diagnoseInPlaceResult(failure, inPlaceCall);
  }
  const earlyGiveUp = definition && diagnoseEarlyGiveUp(definition);
  if (earlyGiveUp) {
    return earlyGiveUp;
  }
  if (call && definition && !returnsNone) {
    return diagnoseMissingReturn(definition, call);
  }
  if (call?.name === "print") {
    return diagnosePrintResult(failure, call);
  }
  const origin = call?.node ?? findOrigin(failure, culprit);
  const subject = `${quoteCode(culprit.text)} is ‹None›, which means “no value”`;
  if (call && (returnsNone || /^(get|match|search|fullmatch|fetchone)$/.test(call.name))) {
    return {
      cause: "nothing-found",
      text: `${subject}. ‹${call.name}()› on ${describeLine(failure, origin)} gives ‹None› when it finds nothing. Check for that with ‹is None› before you use the result.`,
    };
  }
  return {
    cause: "none-value",
    text: `${subject}, so this line can't use it.${origin === culprit ? "" : ` It was set on ${describeLine(failure, origin)}.`} Give it a real value first, or check for it with ‹is None›.`,
  };
}
