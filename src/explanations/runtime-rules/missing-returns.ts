import type { Diagnosis } from "@/explanations/diagnosis";
import {
  findReads,
  findReturns,
  getBodyStatements,
  getDefinitionName,
  getParameters,
} from "@/explanations/source/bindings";
import { getIndent, getLineRange, insertAt, replaceRange } from "@/explanations/source/source-file";
import type { TextEdit } from "@/explanations/source/source-file";
import {
  asCall,
  asSubscript,
  getDescendants,
  getSibling,
  insertLineAfter,
} from "@/explanations/source/syntax-tree";
import type { Call, CodeNode } from "@/explanations/source/syntax-tree";
import { quoteCode } from "@/explanations/wording";

export const IN_PLACE_METHOD =
  /^(sort|reverse|append|extend|insert|remove|clear|update|add|discard|shuffle)$/;

/** The last statement of each path through `statement`. */
function findFinalStatements(statement: CodeNode | undefined): CodeNode[] {
  if (statement?.kind !== "IfStatement") {
    return statement ? [statement] : [];
  }
  return statement.children.flatMap((child) =>
    child.kind === "Body" ? findFinalStatements(child.children.at(-1)) : [],
  );
}

/** The variables that a function assigns or adds to, in source order and with repeats. */
function listChangedVariables(definition: CodeNode): string[] {
  return getDescendants(definition).flatMap((node) => {
    const target = /^(Assign|Update)Statement$/.test(node.kind) ? node.children[0] : undefined;
    const call = asCall(node);
    const changed =
      call?.name === "append" ? call.receiver : (asSubscript(target)?.container ?? target);
    return changed?.kind === "VariableName" ? [changed.text] : [];
  });
}

/** `targets` are the names that the caller assigns the result to. */
function addReturn(definition: CodeNode, targets: string[]): TextEdit[] | undefined {
  const last = getBodyStatements(definition).at(-1);
  const changed = listChangedVariables(definition);
  const finalCalls = findFinalStatements(last).map((statement) => asCall(statement.children[0]));
  const printed = finalCalls.map((call) =>
    call?.name === "print" && call.positional.length === 1 ? call.positional[0] : undefined,
  );
  // An unread parameter shows that the result is a calculation that is not in the function yet.
  const isUnfinished = getParameters(definition).some(
    ({ name }) => name !== "self" && findReads(definition, name).length === 0,
  );
  if (!last || isUnfinished || last.children[0]?.kind === "String") {
    return undefined;
  }
  if (targets.length > 1) {
    const names = targets.every((name) => changed.includes(name)) ? targets : [...new Set(changed)];
    return names.length === targets.length
      ? [insertLineAfter(last, `return ${names.join(", ")}`)]
      : undefined;
  }
  if (printed.every((value) => value && (changed.length === 0 || !value.kind.endsWith("String")))) {
    return finalCalls.flatMap((call, index) =>
      call ? [replaceRange(call.node, `return ${printed[index]?.text}`)] : [],
    );
  }
  const calledName = finalCalls[0]?.name ?? "";
  if (
    last.kind === "ExpressionStatement" &&
    calledName !== "print" &&
    !IN_PLACE_METHOD.test(calledName)
  ) {
    return [insertAt(last.source, last.from, "return ")];
  }
  const isAccumulated =
    /^(For|While)Statement$/.test(last.kind) &&
    changed.filter((name) => name === changed[0]).length > 1;
  const isLastAssigned =
    new Set(changed).size === 1 || /^(Assign|Update)Statement$/.test(last.kind);
  const result = [
    targets.find((name) => changed.includes(name) && !/^(Assign|Update)/.test(last.kind)),
    isAccumulated && changed[0],
    isLastAssigned && changed.at(-1),
  ].find(Boolean);
  return result ? [insertLineAfter(last, `return ${result}`)] : undefined;
}

function returnValueOf(statement: CodeNode): TextEdit {
  const call = asCall(statement.children[0]);
  const value = call?.name === "print" ? call.argumentList.text.slice(1, -1) : statement.text;
  return replaceRange(statement, `return ${value}`);
}

/** A search whose loop ends with `return None` gives up after the first item. */
export function diagnoseEarlyGiveUp(definition: CodeNode): Diagnosis | undefined {
  const loop = getBodyStatements(definition).at(-1);
  const body = loop?.kind === "ForStatement" ? getBodyStatements(loop) : [];
  const finalStatements = findFinalStatements(body.at(-1));
  const giveUp = finalStatements.at(-1);
  const elseKeyword = giveUp?.parent && getSibling(giveUp.parent, -1);
  const isInElse = elseKeyword?.kind === "else" && giveUp?.parent?.children.length === 2;
  if (
    !loop ||
    !giveUp ||
    !/^return( None)?$/.test(giveUp.text) ||
    findReturns(definition).length < 2 ||
    (giveUp !== body.at(-1) && !isInElse)
  ) {
    return undefined;
  }
  const lines = getLineRange(loop.source, (isInElse ? elseKeyword : giveUp).line, giveUp.line);
  return {
    cause: "return-inside-loop",
    text: `${quoteCode(giveUp.text)} on line ${giveUp.line} is inside the loop, so ‹${getDefinitionName(definition)}› gives up after checking only the first item. Move it after the loop.`,
    location: giveUp,
    edits: [replaceRange(lines, `${getIndent(loop)}${giveUp.text}\n`)],
  };
}

export function diagnoseMissingReturn(
  definition: CodeNode,
  { name, node: { parent } }: Call,
): Diagnosis {
  const targets =
    parent?.kind === "AssignStatement"
      ? parent.children.filter(({ kind }) => kind === "VariableName").map(({ text }) => text)
      : [];
  const returns = findReturns(definition);
  if (returns.every(({ children }) => children.length === 1)) {
    const edits = returns.length === 0 ? addReturn(definition, targets) : undefined;
    const printHint = definition.text.includes("print(") ? " ‹print› only shows a value." : "";
    return {
      cause: "missing-return",
      text: `The function ‹${name}› doesn't return a value, so calling it gives ‹None›.${printHint} Use ‹return› to hand the result back.`,
      location: edits ? undefined : definition,
      edits,
    };
  }
  const droppedCalls = getDescendants(definition).filter(
    (node) =>
      node.kind === "ExpressionStatement" &&
      !getSibling(node, 1) &&
      node.children[0] &&
      getDescendants(node).some((part) => asCall(part)?.name === name),
  );
  return {
    cause: "partial-return",
    text: `‹${name}› reached its end without meeting a ‹return› this time, so it gave back ‹None›. Make sure that every path through it returns a value.`,
    location: droppedCalls[0] ?? definition,
    edits: droppedCalls.length > 0 ? droppedCalls.map(returnValueOf) : undefined,
  };
}
