import type { Diagnosis } from "@/explanations/diagnosis";
import { findOccurrences, getAllBindings, getScope } from "@/explanations/source/bindings";
import { insertLineBefore, replaceRange } from "@/explanations/source/source-file";
import {
  asCall,
  asOperation,
  containsRange,
  findChild,
  getAncestors,
} from "@/explanations/source/syntax-tree";
import type { CodeNode } from "@/explanations/source/syntax-tree";
import { findSimilarWord } from "@/explanations/spelling";
import { getType } from "./runtime-failure";
import type { RuntimeFailure } from "./runtime-failure";
import { getScopeBindings } from "./scopes";

const NUMERIC_NAME = /total|sum|count|score|points|product|balance/i;

export function getEnclosingLoops(node: CodeNode): CodeNode[] {
  return getAncestors(node).filter(
    (ancestor) =>
      /^(For|While)Statement$/.test(ancestor.kind) && getScope(ancestor) === getScope(node),
  );
}

/** The name is assigned later, and its first assignment has a spelling that nothing reads. */
export function diagnoseMisspelledFirstAssignment(failure: RuntimeFailure): Diagnosis | undefined {
  const { node } = failure;
  const scope = getScope(node);
  const binding = getAllBindings(node.source).find(
    (other) =>
      other.kind === "assignment" &&
      other.scope === scope &&
      other.node.from < node.from &&
      findSimilarWord(node.text, [other.node.text]) &&
      findOccurrences(scope, other.node.text).length === 1,
  );
  return binding && getScopeBindings(failure).some(({ kind }) => kind === "assignment")
    ? {
        cause: "misspelled-name",
        text: `‹${node.text}› has no value yet. Line ${binding.node.line} creates ‹${binding.node.text}›, which nothing uses, so that looks like a typo.`,
        edits: [replaceRange(binding.node, node.text)],
      }
    : undefined;
}

export function diagnoseMissingStartValue(failure: RuntimeFailure): Diagnosis | undefined {
  const { node, statement, facts } = failure;
  const name = node.text;
  const bindings = getScopeBindings(failure);
  const operation = asOperation(node.parent);
  const method =
    asCall(node.parent?.parent)?.receiver === node ? asCall(node.parent?.parent)?.name : undefined;
  const isUpdated = bindings.some((binding) => binding.statement === statement);
  const hasTypo =
    findSimilarWord(
      name,
      facts.variables.map(({ code }) => code),
    ) !== undefined;
  if (
    hasTypo ||
    bindings.some((binding) => binding.kind !== "update" && binding.statement !== statement)
  ) {
    return undefined;
  }
  const outermostLoop = getEnclosingLoops(node).at(-1);
  const loopText = (outermostLoop ?? statement).text;
  const isFilledByKey = new RegExp(String.raw`^\s*${name}\[[^\]\d][^\]]*\] *=`, "m").test(loopText);
  let startValue = isFilledByKey ? "{}" : undefined;
  if (loopText.includes(`${name}.append(`)) {
    startValue = "[]";
  }
  let isTypeKnown = true;
  if (isUpdated && operation && /^[-+*]$/.test(operation.operator)) {
    const otherType = [operation, ...bindings.map((binding) => asOperation(binding.statement))]
      .map(
        (update) =>
          update && getType(failure, update.left.text === name ? update.right : update.left),
      )
      .find(Boolean);
    isTypeKnown = otherType !== undefined || NUMERIC_NAME.test(name);
    const numberStart = operation.operator === "*" ? "1" : "0";
    startValue =
      new Map([
        ["str", '""'],
        ["list", "[]"],
      ]).get(otherType ?? "") ?? numberStart;
  }
  if (!startValue) {
    return undefined;
  }
  const scope = getScope(node);
  const uses = findOccurrences(scope, name);
  // A variable that only an outer loop uses may have to start again on each of its turns.
  const mayRestart =
    outermostLoop !== undefined &&
    getEnclosingLoops(node).length > 1 &&
    uses.every((use) => containsRange(outermostLoop, use));
  const isGuessable =
    isTypeKnown &&
    !mayRestart &&
    operation?.operator !== "-" &&
    (outermostLoop !== undefined ||
      method !== undefined ||
      isFilledByKey ||
      operation?.operator === "+");
  const isGlobal =
    new RegExp(String.raw`\bglobal .*\b${name}\b`).test(scope.text) &&
    scope.parent?.kind === "Script";
  // Outside any branch, the starting value is set on every path.
  const outerStatement = getAncestors(uses[0] ?? node).find(
    ({ parent }) => parent === (findChild(scope, "Body") ?? scope),
  );
  const firstUse = isGlobal ? scope : (outerStatement ?? statement);
  return {
    cause: "missing-start-value",
    text: `This line builds on ‹${name}›, but ‹${name}› has no value yet. Give it a starting value first, such as ‹${name} = ${startValue}›${outermostLoop ? ", before the loop" : ""}.`,
    location: firstUse,
    edits: isGuessable ? [insertLineBefore(firstUse, `${name} = ${startValue}`)] : undefined,
  };
}
