import type { Diagnosis } from "@/explanations/diagnosis";
import type { FailureFacts, ValueSummary } from "@/explanations/failure-facts";
import {
  findBinding,
  findDefinition,
  findReturns,
  getBindings,
  getDefinitionName,
  getParameters,
  getScope,
  isMethod,
} from "@/explanations/source/bindings";
import type { SourceFile } from "@/explanations/source/source-file";
import {
  asCall,
  asOperation,
  findAncestor,
  getCalls,
  getNodes,
  unwrapParentheses,
} from "@/explanations/source/syntax-tree";
import type { Call, CodeNode } from "@/explanations/source/syntax-tree";
import { describeType, quoteCode } from "@/explanations/wording";

export interface RuntimeFailure {
  errorType: string;
  message: string;
  facts: FailureFacts;
  sources: SourceFile[];
  /** The expression that raised, or its statement when Python reports nothing narrower. */
  node: CodeNode;
  statement: CodeNode;
  /** The calls that led to `node`, innermost first. */
  callSites: Call[];
}

/** Returns a diagnosis only when the facts support it. The first rule that does so is used. */
export type RuntimeRule = (failure: RuntimeFailure) => Diagnosis | undefined;

const MAX_TRACE_DEPTH = 8;
const TYPE_BY_NODE_KIND = new Map([
  ["String", "str"],
  ["FormatString", "str"],
  ["ContinuedString", "str"],
  ["Boolean", "bool"],
  ["None", "NoneType"],
  ["ArrayExpression", "list"],
  ["ArrayComprehensionExpression", "list"],
  ["TupleExpression", "tuple"],
  ["DictionaryExpression", "dict"],
  ["SetExpression", "set"],
]);
const RESULT_TYPES: [RegExp, string][] = [
  [
    /^(input|str|repr|chr|format|join|[lr]?strip|upper|lower|title|capitalize|replace|read|readline)$/,
    "str",
  ],
  [/^(int|len|ord|count|index|find|randint|randrange)$/, "int"],
  [/^(float|sqrt|uniform)$/, "float"],
  [/^(list|sorted|split|splitlines|readlines)$/, "list"],
];

export function isNumberType(type: string | undefined): boolean {
  return type === "int" || type === "float";
}

/** The value that `node` had at the failure, if the runtime could read it. */
export function getValue(failure: RuntimeFailure, node: CodeNode): ValueSummary | undefined {
  const { text } = unwrapParentheses(node);
  const failingScope = getScope(failure.node);
  const scope = getScope(node);
  const isVisibleGlobal =
    scope.kind === "Script" &&
    node.source === failingScope.source &&
    !getBindings(node.source, text).some((binding) => binding.scope === failingScope);
  const values =
    scope === failingScope || isVisibleGlobal
      ? [...failure.facts.expressions, ...failure.facts.variables]
      : [];
  return values.find((value) => value.code === text);
}

function getEvidentType(node: CodeNode): string | undefined {
  if (node.kind === "Number") {
    return node.text.includes(".") ? "float" : "int";
  }
  const calledName = asCall(node)?.name ?? "";
  return (
    TYPE_BY_NODE_KIND.get(node.kind) ??
    RESULT_TYPES.find(([pattern]) => pattern.test(calledName))?.[1]
  );
}

function findArgument(
  failure: RuntimeFailure,
  definition: CodeNode,
  name: string,
): CodeNode | undefined {
  const functionName = getDefinitionName(definition);
  const calledName =
    functionName === "__init__" ? getDefinitionName(getScope(definition)) : functionName;
  const calls = [...failure.callSites, ...failure.sources.flatMap(getCalls)];
  const call = calls.find(
    (candidate) =>
      candidate.name === calledName &&
      findAncestor(candidate.node, "FunctionDefinition") !== definition,
  );
  const index = getParameters(definition).findIndex((parameter) => parameter.name === name);
  const keyword = call?.keywords.find((argument) => argument.name.text === name);
  return keyword?.value ?? call?.positional[index - (isMethod(definition) ? 1 : 0)];
}

function findPreviousExpression(failure: RuntimeFailure, node: CodeNode): CodeNode | undefined {
  if (node.kind === "VariableName") {
    const binding = findBinding(node);
    if (binding?.kind === "parameter") {
      return findArgument(failure, binding.scope, node.text);
    }
    const value = binding?.kind === "assignment" ? binding.value : undefined;
    const actualType = getValue(failure, node)?.type;
    const assignedType = value && getEvidentType(value);
    const isStale =
      actualType &&
      assignedType &&
      actualType !== assignedType &&
      !(isNumberType(actualType) && isNumberType(assignedType));
    // A value of another type came from an assignment further down a loop or in another branch.
    const others = isStale
      ? getBindings(node.source, node.text).filter(
          (other) =>
            other.scope === binding?.scope &&
            other.kind === "assignment" &&
            other.value &&
            (getEvidentType(other.value) ?? actualType) === actualType,
        )
      : [];
    return isStale ? others.at(-1)?.value : value;
  }
  if (/^self\.\w+$/.test(node.text)) {
    const owner = findAncestor(node, "ClassDefinition");
    return getNodes(node.source)
      .find(
        (candidate) =>
          candidate.kind === "AssignStatement" &&
          candidate.children[0]?.text === node.text &&
          findAncestor(candidate, "ClassDefinition") === owner,
      )
      ?.children.at(-1);
  }
  const definition = findDefinition(failure.sources, asCall(node)?.name ?? "");
  const returns = definition ? findReturns(definition) : [];
  return returns.length === 1 && returns[0]?.children.length === 2
    ? returns[0].children[1]
    : undefined;
}

/** `node`, then each expression that its value came from, through variables, calls and returns. */
export function traceValue(failure: RuntimeFailure, node: CodeNode): CodeNode[] {
  const trace: CodeNode[] = [];
  let current: CodeNode | undefined = node;
  while (current && trace.length < MAX_TRACE_DEPTH) {
    current = unwrapParentheses(current);
    trace.push(current);
    current = findPreviousExpression(failure, current);
  }
  return trace;
}

export function findOrigin(failure: RuntimeFailure, node: CodeNode): CodeNode {
  return traceValue(failure, node).at(-1) ?? node;
}

/** Whether `node` is `input(…)`, possibly followed by string methods. */
export function isInputCall(node: CodeNode): boolean {
  const call = asCall(node);
  return call?.receiver
    ? /strip|lower|upper/.test(call.name) && isInputCall(call.receiver)
    : call?.name === "input";
}

/** The type at the failure when it was captured, and otherwise the type evident from the source. */
export function getType(failure: RuntimeFailure, node: CodeNode, depth = 0): string | undefined {
  const trace = traceValue(failure, node);
  const origin = trace.at(-1) ?? node;
  const operation = asOperation(origin);
  const knownType = getValue(failure, node)?.type ?? getEvidentType(origin);
  if (knownType !== undefined || depth > MAX_TRACE_DEPTH) {
    return knownType;
  }

  if (operation && /^[-+*/%]+$/.test(operation.operator)) {
    const types = [operation.left, operation.right].map((side) =>
      getType(failure, side, depth + 1),
    );
    const sequenceType = types.find((type) => type === "str" || type === "list");
    const numberType =
      operation.operator === "/" || types.includes("float") ? "float" : types.find(isNumberType);
    return sequenceType && /^[+*%]$/.test(operation.operator) ? sequenceType : numberType;
  }
  return undefined;
}

/** A clause such as "‹age› is text (‹'20'›)". `type` is Python's word for it, when it gave one. */
export function describeValue(
  failure: RuntimeFailure,
  node: CodeNode,
  type = getType(failure, node),
): string {
  const value = getValue(failure, node);
  const isLiteral = TYPE_BY_NODE_KIND.has(node.kind) || node.kind === "Number";
  const hasPreview = value && !isLiteral && !/^(…|None|True|False)$/.test(value.preview);
  const preview = hasPreview ? ` (${quoteCode(value.preview)})` : "";
  return `${quoteCode(node.text)} is ${describeType(type ?? "unknown")}${preview}`;
}

/** "line 3", with the file's name when `node` is not in the failing file. */
export function describeLine(failure: RuntimeFailure, node: CodeNode): string {
  return node.source === failure.node.source
    ? `line ${node.line}`
    : `line ${node.line} of ${node.source.fileName}`;
}

export function getGroups(failure: RuntimeFailure, pattern: RegExp): string[] {
  return pattern.exec(failure.message)?.slice(1) ?? [];
}
