import type { SourceFile } from "./source-file";
import {
  findAncestor,
  findChild,
  getAncestors,
  getNodes,
  getSibling,
  getStatement,
  splitAtCommas,
} from "./syntax-tree";
import type { CodeNode } from "./syntax-tree";

type BindingKind =
  | "assignment"
  | "update"
  | "loop"
  | "parameter"
  | "function"
  | "class"
  | "import"
  | "alias";

/** One place at which a name gets a value. */
export interface Binding {
  kind: BindingKind;
  node: CodeNode;
  statement: CodeNode;
  /** The enclosing function, class or file. */
  scope: CodeNode;
  /** The assigned expression, or the iterable of a loop. Absent when several names share it. */
  value?: CodeNode;
}

export interface Parameter {
  name: string;
  isRequired: boolean;
}

const bindingsBySource = new WeakMap<SourceFile, Binding[]>();
const bindingIndexBySource = new WeakMap<SourceFile, Map<string, Binding[]>>();
const variableIndexBySource = new WeakMap<SourceFile, Map<string, CodeNode[]>>();

function groupByName<Item>(items: Item[], getName: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(getName(item)) ?? [];
    group.push(item);
    groups.set(getName(item), group);
  }
  return groups;
}

function getVariableNodes(source: SourceFile, name: string): CodeNode[] {
  let nodesByName = variableIndexBySource.get(source);
  if (!nodesByName) {
    nodesByName = groupByName(
      getNodes(source).filter(({ kind }) => kind === "VariableName"),
      ({ text }) => text,
    );
    variableIndexBySource.set(source, nodesByName);
  }
  return nodesByName.get(name) ?? [];
}

export function getScope(node: CodeNode): CodeNode {
  const ancestors = getAncestors(node);
  const scope = ancestors.find(
    ({ kind }, index) =>
      kind === "Script" ||
      (index > 0 && kind === "LambdaExpression") ||
      (/^(Function|Class)Definition$/.test(kind) &&
        /^(Body|ParamList)$/.test(ancestors[index - 1]?.kind ?? "")),
  );
  return scope ?? node;
}

export function getDefinitionName(definition: CodeNode): string {
  return findChild(definition, "VariableName")?.text ?? "lambda";
}

function classifyName(node: CodeNode): Pick<Binding, "kind" | "value"> | undefined {
  const target = node.parent?.kind === "TupleExpression" ? node.parent : node;
  const siblings = target.parent?.children ?? [];
  const before = siblings.slice(0, siblings.indexOf(target)).map(({ kind }) => kind);
  const after = siblings.slice(siblings.indexOf(target) + 1);
  const isAlone = target === node && before.at(-1) !== "," && after[0]?.kind !== ",";
  if (before.lastIndexOf("for") > before.lastIndexOf("in")) {
    return { kind: "loop", value: isAlone ? after[1] : undefined };
  }
  switch (target.parent?.kind) {
    case "AssignStatement":
    case "NamedExpression": {
      const isSingleValue = isAlone && siblings.at(-2)?.kind === "AssignOp";
      const isTarget = after.some(({ kind }) => kind === "AssignOp");
      return isTarget
        ? { kind: "assignment", value: isSingleValue ? siblings.at(-1) : undefined }
        : undefined;
    }
    case "UpdateStatement":
      return before.length === 0 ? { kind: "update" } : undefined;
    case "ParamList":
      return before.at(-1) === "AssignOp" ? undefined : { kind: "parameter" };
    case "FunctionDefinition":
      return { kind: "function" };
    case "ClassDefinition":
      return { kind: "class" };
    case "ImportStatement":
      return before.includes("import") && after[0]?.kind !== "as" && before.at(-1) !== "."
        ? { kind: "import" }
        : undefined;
    default:
      return before.at(-1) === "as" ? { kind: "alias", value: getSibling(target, -2) } : undefined;
  }
}

export function getAllBindings(source: SourceFile): Binding[] {
  const bindings =
    bindingsBySource.get(source) ??
    getNodes(source).flatMap((node) => {
      const binding = node.kind === "VariableName" ? classifyName(node) : undefined;
      return binding
        ? [{ ...binding, node, statement: getStatement(node), scope: getScope(node) }]
        : [];
    });
  bindingsBySource.set(source, bindings);
  return bindings;
}

export function getBindings(source: SourceFile, name: string): Binding[] {
  let bindingsByName = bindingIndexBySource.get(source);
  if (!bindingsByName) {
    bindingsByName = groupByName(getAllBindings(source), (binding) => binding.node.text);
    bindingIndexBySource.set(source, bindingsByName);
  }
  return bindingsByName.get(name) ?? [];
}

/** The binding that most likely gave the variable at `use` its value: the nearest one above it. */
export function findBinding(use: CodeNode): Binding | undefined {
  const scope = getScope(use);
  const bindings = getBindings(use.source, use.text).filter(({ kind }) => kind !== "update");
  const comprehensionBinding = bindings.find(
    ({ node }) =>
      node.parent &&
      /Comprehension|ArgList/.test(node.parent.kind) &&
      getAncestors(use).includes(node.parent),
  );
  const earlier = bindings.filter(
    (binding) =>
      binding.scope === scope &&
      !/Comprehension|ArgList/.test(binding.node.parent?.kind ?? "") &&
      (binding.kind === "assignment" ? binding.statement.to : binding.node.to) <= use.from,
  );
  const outerScopes = getAncestors(scope)
    .slice(1)
    .filter(({ kind }) => kind !== "ClassDefinition");
  return (
    comprehensionBinding ??
    earlier.at(-1) ??
    bindings.filter((binding) => outerScopes.includes(binding.scope)).at(-1)
  );
}

/** Every occurrence of the variable `name` inside `scope`, without keyword argument names. */
export function findOccurrences(scope: CodeNode, name: string): CodeNode[] {
  return getVariableNodes(scope.source, name).filter(
    (node) =>
      scope.from <= node.from &&
      node.to <= scope.to &&
      !(node.parent?.kind === "ArgList" && getSibling(node, 1)?.kind === "AssignOp"),
  );
}

export function findReads(scope: CodeNode, name: string): CodeNode[] {
  const writes = getBindings(scope.source, name).filter(({ kind }) => kind !== "update");
  return findOccurrences(scope, name).filter(
    (node) => !writes.some((write) => write.node === node),
  );
}

/** The only function, method or class called `name` in the project. */
export function findDefinition(sources: SourceFile[], name: string): CodeNode | undefined {
  const definitions = sources
    .flatMap((source) => getBindings(source, name))
    .filter(({ kind }) => kind === "function" || kind === "class");
  return definitions.length === 1 ? definitions[0]?.statement : undefined;
}

export function findMethod(classDefinition: CodeNode, name: string): CodeNode | undefined {
  return getBindings(classDefinition.source, name).find(
    ({ kind, scope }) => kind === "function" && scope === classDefinition,
  )?.statement;
}

export function isMethod(definition: CodeNode): boolean {
  return getScope(definition).kind === "ClassDefinition";
}

export function getParameters(definition: CodeNode): Parameter[] {
  const list = findChild(definition, "ParamList");
  return (list ? splitAtCommas(list) : []).flatMap((group) =>
    group[0]?.kind === "VariableName"
      ? [{ name: group[0].text, isRequired: !group.some(({ kind }) => kind === "AssignOp") }]
      : [],
  );
}

export function getBodyStatements(node: CodeNode): CodeNode[] {
  return findChild(node, "Body")?.children.slice(1) ?? [];
}

export function findReturns(definition: CodeNode): CodeNode[] {
  return getNodes(definition.source).filter(
    (node) =>
      node.kind === "ReturnStatement" && findAncestor(node, "FunctionDefinition") === definition,
  );
}
