import type { Diagnosis } from "@/explanations/diagnosis";
import type { FailureFacts } from "@/explanations/failure-facts";
import { getOffset } from "@/explanations/source/source-file";
import type { SourceFile } from "@/explanations/source/source-file";
import { asCall, findSmallestNode, getStatement } from "@/explanations/source/syntax-tree";
import type { CodeNode } from "@/explanations/source/syntax-tree";
import type { RunResult } from "@/runner/python-runner";
import { ARGUMENT_COUNT_RULES } from "./argument-counts";
import { ARGUMENT_TYPE_RULES } from "./argument-types";
import { ATTRIBUTE_RULES, diagnoseAssignedMethod } from "./attributes";
import { CALLING_RULES } from "./calling";
import { CONTAINER_TYPE_RULES } from "./container-types";
import { diagnoseExhaustedFile, diagnoseHeaderRow } from "./file-contents";
import { FILE_RULES, diagnoseTextAsFile } from "./files";
import { IMPORT_RULES, diagnoseShadowedModule } from "./imports";
import { INDEX_RULES } from "./indexes";
import { KEY_RULES } from "./keys";
import { MISSPELLED_NAME_RULES } from "./misspelled-names";
import { diagnoseNoneValue } from "./none-values";
import { OBJECT_ATTRIBUTE_RULES } from "./object-attributes";
import { OPERAND_RULES } from "./operands";
import { PROGRAM_FLOW_RULES, diagnoseRaiseStatement } from "./program-flow";
import { RECURSION_RULES } from "./recursion";
import type { RuntimeFailure, RuntimeRule } from "./runtime-failure";
import { UNASSIGNED_NAME_RULES, UNBOUND_LOCAL_RULES } from "./unassigned-names";
import { UNIMPORTED_NAME_RULES } from "./unimported-names";
import { UNCALLED_FUNCTION_RULES } from "./uncalled-functions";
import { VALUE_RULES } from "./values";
import { ZERO_DIVISION_RULES } from "./zero-division";
import { diagnoseAdjacentStrings } from "./adjacent-strings";
import { LOOP_VARIABLE_RULES } from "./loop-variables";

const RULES_BY_ERROR_TYPE = new Map<string, RuntimeRule[]>([
  ["UnboundLocalError", UNBOUND_LOCAL_RULES],
  ["NameError", [...UNASSIGNED_NAME_RULES, ...UNIMPORTED_NAME_RULES, ...MISSPELLED_NAME_RULES]],
  [
    "TypeError",
    [
      diagnoseShadowedModule,
      ...UNCALLED_FUNCTION_RULES,
      diagnoseNoneValue,
      ...LOOP_VARIABLE_RULES,
      ...CALLING_RULES,
      ...OPERAND_RULES,
      ...CONTAINER_TYPE_RULES,
      ...ARGUMENT_COUNT_RULES,
      ...ARGUMENT_TYPE_RULES,
    ],
  ],
  [
    "AttributeError",
    [
      diagnoseShadowedModule,
      ...UNCALLED_FUNCTION_RULES,
      diagnoseNoneValue,
      ...LOOP_VARIABLE_RULES,
      diagnoseTextAsFile,
      diagnoseAssignedMethod,
      ...OBJECT_ATTRIBUTE_RULES,
      ...ATTRIBUTE_RULES,
    ],
  ],
  ["ImportError", [diagnoseShadowedModule, ...IMPORT_RULES]],
  ["ValueError", [...FILE_RULES, diagnoseHeaderRow, diagnoseExhaustedFile, ...VALUE_RULES]],
  ["OSError", FILE_RULES],
  ["IndexError", [diagnoseExhaustedFile, ...INDEX_RULES]],
  ["KeyError", KEY_RULES],
  ["ZeroDivisionError", [diagnoseExhaustedFile, ...ZERO_DIVISION_RULES]],
  ["RecursionError", RECURSION_RULES],
]);

function findFrameNode(
  sources: SourceFile[],
  frame: FailureFacts["frames"][number],
): CodeNode | undefined {
  const source = sources.find(({ fileName }) => fileName === frame.fileName);
  const node =
    source &&
    findSmallestNode({
      source,
      from: getOffset(source, frame.line, frame.column),
      to: getOffset(source, frame.endLine, frame.endColumn),
    });
  // In a method chain over several lines, Python reports only the attribute's name.
  return node?.kind === "PropertyName" ? node.parent : node;
}

export function diagnoseRuntimeError(
  sources: SourceFile[],
  result: RunResult,
  facts: FailureFacts,
): Diagnosis | undefined {
  const [node, ...callerNodes] = facts.frames.map((frame) => findFrameNode(sources, frame));
  if (!node || result.errorType === null) {
    return undefined;
  }
  const failure: RuntimeFailure = {
    errorType: result.errorType,
    message: result.errorMessage ?? "",
    facts,
    sources,
    node,
    statement: getStatement(node),
    callSites: callerNodes.flatMap((callerNode) => asCall(callerNode) ?? []),
  };
  const typeRules =
    facts.errorTypes.map((type) => RULES_BY_ERROR_TYPE.get(type)).find(Boolean) ?? [];
  for (const rule of [
    diagnoseRaiseStatement,
    diagnoseAdjacentStrings,
    ...typeRules,
    ...PROGRAM_FLOW_RULES,
  ]) {
    const diagnosis = rule(failure);
    if (diagnosis) {
      return diagnosis;
    }
  }
  return undefined;
}
