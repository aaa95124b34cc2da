import type { Diagnosis } from "@/explanations/diagnosis";
import { findReads, getAllBindings, getBindings, getScope } from "@/explanations/source/bindings";
import {
  getLineRange,
  getRangeText,
  insertAt,
  insertLineBefore,
  replaceRange,
} from "@/explanations/source/source-file";
import type { TextEdit } from "@/explanations/source/source-file";
import {
  asOperation,
  containsRange,
  findAncestor,
  getAncestors,
  getDescendants,
  getLastLine,
  getNodes,
  getStatement,
} from "@/explanations/source/syntax-tree";
import type { CodeNode } from "@/explanations/source/syntax-tree";
import type { RuntimeFailure, RuntimeRule } from "./runtime-failure";
import {
  diagnoseClassVariable,
  diagnoseLineLeftFunction,
  diagnoseLocalUsedOutside,
  diagnoseMissingScopeDeclaration,
  diagnoseMissingSelfPrefix,
  getScopeBindings,
} from "./scopes";
import {
  getEnclosingLoops,
  diagnoseMisspelledFirstAssignment,
  diagnoseMissingStartValue,
} from "./start-values";
import { diagnosePython2Except } from "./foreign-names";
import { diagnoseCommentedAssignment, diagnoseUnstoredObject } from "./lost-assignments";
import { diagnoseTypo } from "./misspelled-names";

function moveStatementBefore(statement: CodeNode, target: CodeNode, separator: string): TextEdit[] {
  const range = getLineRange(statement.source, statement.line, getLastLine(statement));
  const targetOffset = getLineRange(target.source, target.line, target.line).from;
  return [
    insertAt(target.source, targetOffset, `${getRangeText(range).trimEnd()}\n${separator}`),
    replaceRange(range, ""),
  ];
}

function diagnoseComparisonAsAssignment(failure: RuntimeFailure): Diagnosis | undefined {
  const { node } = failure;
  const statement = getNodes(node.source).find(({ kind, children, from }) => {
    const isComparison =
      kind === "ExpressionStatement" &&
      asOperation(children[0])?.operator === "==" &&
      children[0]?.children[0]?.text === node.text;
    const isAnnotation =
      kind === "AssignStatement" &&
      children.length === 2 &&
      children[0]?.text === node.text &&
      !/^: *(int|str|float|bool|list|dict)\b(?!\()/.test(children[1]?.text ?? "");
    return from <= node.from && (isComparison || isAnnotation);
  });
  const sign = statement && /^\s*(==|:)\s*/.exec(statement.text.slice(node.text.length));
  if (!statement || !sign) {
    return undefined;
  }
  const from = statement.from + node.text.length;
  return {
    cause: sign[1] === ":" ? "colon-as-assignment" : "comparison-as-assignment",
    text: `‹${node.text}› never gets a value, because line ${statement.line} uses ‹${sign[1]}›. To store a value, use a single ‹=›.`,
    edits: [replaceRange({ source: node.source, from, to: from + sign[0].length }, " = ")],
  };
}

function diagnoseUseBeforeDefinition(failure: RuntimeFailure): Diagnosis | undefined {
  const { node, callSites, facts } = failure;
  const isLocal = failure.errorType === "UnboundLocalError";
  const use = isLocal ? node : (callSites.at(-1)?.node ?? node);
  const bindings = getBindings(node.source, node.text).filter(
    ({ scope, kind }) => scope === getScope(use) && kind !== "update",
  );
  const [binding] = bindings;
  if (!binding || binding.node.from < use.from || use.source !== node.source) {
    return undefined;
  }
  const { statement, kind } = binding;
  const target = getAncestors(use).find((ancestor) => ancestor.parent === statement.parent);
  const loop = findAncestor(binding.node, "WhileStatement");
  if (loop === getStatement(node) && kind === "assignment") {
    const operator = asOperation(node.parent)?.operator;
    return {
      cause: "loop-variable-unset",
      text: `The ‹while› line tests ‹${node.text}› before the loop has given it a value. Give it a starting value above the loop.`,
      edits: operator === "!=" ? [insertLineBefore(loop, `${node.text} = None`)] : undefined,
    };
  }
  const sharedLoop = getEnclosingLoops(node).find((candidate) =>
    containsRange(candidate, statement),
  );
  if (
    sharedLoop &&
    kind === "assignment" &&
    (!target || target === statement || target.kind !== "ExpressionStatement")
  ) {
    return {
      cause: "missing-start-value",
      text: `The first time round the loop, this line needs ‹${node.text}› before line ${statement.line} has set it. Give it a starting value before the loop.`,
      location: sharedLoop,
    };
  }
  const knownNames = [...facts.builtinNames, ...facts.variables.map(({ code }) => code)];
  const isSelfContained =
    kind !== "assignment" ||
    getDescendants(statement).every(
      (part) =>
        part.kind !== "VariableName" || part === binding.node || knownNames.includes(part.text),
    );
  const isDefinition = kind === "function" || kind === "class";
  const canMove =
    target && target !== statement && kind !== "loop" && kind !== "alias" && isSelfContained;
  const laterDefinitions = getAllBindings(node.source).filter(
    (other) =>
      other.kind === "function" &&
      other.statement.parent === statement.parent &&
      other.node.from > use.from &&
      other !== binding &&
      findReads(statement, other.node.text).length > 0,
  );
  const moved = [binding, ...(isDefinition ? laterDefinitions : [])];
  return {
    cause: isDefinition ? "call-before-definition" : "use-before-assignment",
    text: `Python runs from top to bottom. Line ${use.line} needs ‹${node.text}›, but it isn't ${isDefinition ? "defined" : "given a value"} until line ${statement.line}. Move that part above line ${use.line}.`,
    edits: canMove
      ? moved.flatMap((item) =>
          moveStatementBefore(item.statement, target, isDefinition ? "\n" : ""),
        )
      : undefined,
  };
}

function diagnoseSkippedAssignment(failure: RuntimeFailure): Diagnosis | undefined {
  const { node } = failure;
  const binding = getScopeBindings(failure).find(
    (candidate) =>
      candidate.kind !== "update" &&
      candidate.node.from < node.from &&
      candidate.statement !== failure.statement,
  );
  const deletion = getNodes(node.source).find(
    ({ kind, children }) =>
      kind === "DeleteStatement" && children.some(({ text }) => text === node.text),
  );
  if (!binding) {
    return undefined;
  }
  if (deletion && deletion.from < node.from) {
    return {
      cause: "deleted-variable",
      text: `‹${node.text}› was removed by ‹del› on line ${deletion.line}, so it can't be used after that.`,
    };
  }
  if (
    /Comprehension|ArgList/.test(binding.node.parent?.kind ?? "") ||
    binding.node.parent?.kind === "TryStatement"
  ) {
    const construct = binding.kind === "alias" ? "‹except› block" : "comprehension";
    return {
      cause: "temporary-variable",
      text: `‹${node.text}› only exists inside the ${construct} on line ${binding.node.line}. Store what you need in another variable.`,
    };
  }
  const block = findAncestor(
    binding.node,
    "IfStatement",
    "TryStatement",
    "ForStatement",
    "WhileStatement",
  );
  return (
    block && {
      cause: "skipped-assignment",
      text: `‹${node.text}› gets its value on line ${binding.node.line}, inside the ‹${block.children[0]?.text}› on line ${block.line}, but that didn't happen this time. Give it a value before line ${block.line}, or in every branch.`,
      location: block,
    }
  );
}

export const UNASSIGNED_NAME_RULES: RuntimeRule[] = [
  diagnosePython2Except,
  diagnoseClassVariable,
  diagnoseMissingSelfPrefix,
  diagnoseComparisonAsAssignment,
  diagnoseCommentedAssignment,
  diagnoseUnstoredObject,
  diagnoseMisspelledFirstAssignment,
  diagnoseMissingStartValue,
  diagnoseUseBeforeDefinition,
  diagnoseSkippedAssignment,
  diagnoseLineLeftFunction,
  diagnoseLocalUsedOutside,
];

export const UNBOUND_LOCAL_RULES: RuntimeRule[] = [
  diagnoseClassVariable,
  diagnoseMissingSelfPrefix,
  diagnoseMissingScopeDeclaration,
  diagnoseMisspelledFirstAssignment,
  diagnoseMissingStartValue,
  diagnoseUseBeforeDefinition,
  diagnoseSkippedAssignment,
  diagnoseTypo,
];
