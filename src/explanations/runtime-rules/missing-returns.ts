import type { Diagnosis } from "@/explanations/diagnosis";
import { findReturns, getBodyStatements } from "@/explanations/source/bindings";
import { insertAt, replaceRange } from "@/explanations/source/source-file";
import type { TextEdit } from "@/explanations/source/source-file";
import {
  asCall,
  asSubscript,
  getDescendants,
  getSibling,
  insertLineAfter,
} from "@/explanations/source/syntax-tree";
import type { Call, CodeNode } from "@/explanations/source/syntax-tree";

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
  if (!last) {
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
    isAccumulated && changed[0],
    isLastAssigned && changed.at(-1),
    targets.find((name) => changed.includes(name)),
  ].find(Boolean);
  return result ? [insertLineAfter(last, `return ${result}`)] : undefined;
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
    edits:
      droppedCalls.length > 0
        ? droppedCalls.map((node) => insertAt(node.source, node.from, "return "))
        : undefined,
  };
}
