import { parser } from "@lezer/python";
import { getIndent, getLineNumber, getLineOffset, getLineText, insertAt } from "./source-file";
import type { SourceFile, SourceLine, SourceRange, TextEdit } from "./source-file";

/** A node of the Lezer Python grammar. `kind` is its name there; comments are left out. */
export interface CodeNode extends SourceRange, SourceLine {
  kind: string;
  text: string;
  parent: CodeNode | undefined;
  children: CodeNode[];
}

export interface Call {
  node: CodeNode;
  callee: CodeNode;
  /** The last identifier of the callee, such as `append` in `items.append(1)`. */
  name: string;
  receiver: CodeNode | undefined;
  argumentList: CodeNode;
  positional: CodeNode[];
  keywords: { name: CodeNode; value: CodeNode }[];
}

/** A binary expression, or an augmented assignment whose `operator` omits the `=`. */
export interface Operation {
  node: CodeNode;
  left: CodeNode;
  operator: string;
  operatorNode: CodeNode;
  right: CodeNode;
}

export interface Subscript {
  node: CodeNode;
  container: CodeNode;
  brackets: CodeNode;
  index: CodeNode;
}

const nodesBySource = new WeakMap<SourceFile, CodeNode[]>();

/** Every node of the file in source order, each before its children. */
export function getNodes(source: SourceFile): CodeNode[] {
  const cachedNodes = nodesBySource.get(source);
  if (cachedNodes) {
    return cachedNodes;
  }
  const nodes: CodeNode[] = [];
  let parent: CodeNode | undefined;
  parser.parse(source.content).iterate({
    enter({ name, from, to }) {
      if (name === "Comment") {
        return false;
      }
      const text = source.content.slice(from, to).trimEnd();
      const line = getLineNumber(source, from);
      const node: CodeNode = {
        source,
        kind: name,
        from,
        to: from + text.length,
        line,
        text,
        parent,
        children: [],
      };
      parent?.children.push(node);
      nodes.push(node);
      parent = node;
      return true;
    },
    leave() {
      parent = parent?.parent;
    },
  });
  nodesBySource.set(source, nodes);
  return nodes;
}

export function containsRange(outer: SourceRange, inner: SourceRange): boolean {
  return outer.source === inner.source && outer.from <= inner.from && inner.to <= outer.to;
}

export function findSmallestNode(range: SourceRange): CodeNode | undefined {
  return getNodes(range.source)
    .filter((node) => containsRange(node, range))
    .at(-1);
}

/** `node` and everything below it. */
export function getDescendants(node: CodeNode): CodeNode[] {
  return getNodes(node.source).filter((candidate) => containsRange(node, candidate));
}

/** `node` and everything above it, nearest first. */
export function getAncestors(node: CodeNode): CodeNode[] {
  const ancestors: CodeNode[] = [];
  for (let current: CodeNode | undefined = node; current; current = current.parent) {
    ancestors.push(current);
  }
  return ancestors;
}

export function findAncestor(node: CodeNode, ...kinds: string[]): CodeNode | undefined {
  return getAncestors(node).find((ancestor) => kinds.includes(ancestor.kind));
}

export function findChild(node: CodeNode | undefined, kind: string): CodeNode | undefined {
  return node?.children.find((child) => child.kind === kind);
}

export function getSibling(node: CodeNode, distance: number): CodeNode | undefined {
  return node.parent?.children[node.parent.children.indexOf(node) + distance];
}

export function getStatement(node: CodeNode): CodeNode {
  return getAncestors(node).find(({ kind }) => /Statement$|Definition$/.test(kind)) ?? node;
}

/** A block's range runs on over the comments that follow it, so this uses its last token. */
export function getLastLine(node: CodeNode): number {
  const lastChild = /Statement$|Definition$|^Body$/.test(node.kind)
    ? node.children.at(-1)
    : undefined;
  return lastChild ? getLastLine(lastChild) : getLineNumber(node.source, node.to);
}

export function insertLineAfter(statement: CodeNode, code: string): TextEdit {
  const { source } = statement;
  const line = getLastLine(statement);
  const lineEnd = getLineOffset(source, line) + getLineText(source, line).length;
  return insertAt(source, lineEnd, `\n${getIndent(statement)}${code}`);
}

export function unwrapParentheses(node: CodeNode): CodeNode {
  const inner = node.kind === "ParenthesizedExpression" ? node.children[1] : undefined;
  return inner ? unwrapParentheses(inner) : node;
}

/** Splits the children of a bracketed list at its commas. */
export function splitAtCommas(list: CodeNode): CodeNode[][] {
  const groups: CodeNode[][] = [[]];
  for (const child of list.children.slice(1, -1)) {
    if (child.kind === ",") {
      groups.push([]);
    } else {
      groups.at(-1)?.push(child);
    }
  }
  return groups.filter((group) => group.length > 0);
}

export function asAttribute(
  node: CodeNode | undefined,
): { owner: CodeNode; property: CodeNode } | undefined {
  const [owner, , property] = node?.kind === "MemberExpression" ? node.children : [];
  return owner && property?.kind === "PropertyName" ? { owner, property } : undefined;
}

export function asSubscript(node: CodeNode | undefined): Subscript | undefined {
  const [container, brackets] = node?.kind === "MemberExpression" ? node.children : [];
  const index = brackets?.kind === "Subscript" ? brackets.children[1] : undefined;
  return node && container && brackets && index ? { node, container, brackets, index } : undefined;
}

export function asCall(node: CodeNode | undefined): Call | undefined {
  const [callee, argumentList] = node?.kind === "CallExpression" ? node.children : [];
  if (!node || !callee || !argumentList) {
    return undefined;
  }
  const attribute = asAttribute(callee);
  const groups = splitAtCommas(argumentList);
  return {
    node,
    callee,
    argumentList,
    name: attribute?.property.text ?? callee.text,
    receiver: attribute?.owner,
    positional: groups.flatMap(([first, second]) =>
      first && second?.kind !== "AssignOp" ? [first] : [],
    ),
    keywords: groups.flatMap(([name, sign, value]) =>
      name && value && sign?.kind === "AssignOp" ? [{ name, value }] : [],
    ),
  };
}

/** The call of which `node` is the callee. */
export function findCallOf(node: CodeNode): Call | undefined {
  const call = asCall(node.parent);
  return call?.callee === node ? call : undefined;
}

export function getCalls(source: SourceFile): Call[] {
  return getNodes(source).flatMap((node) => asCall(node) ?? []);
}

export function asOperation(node: CodeNode | undefined): Operation | undefined {
  const isUpdate = node?.kind === "UpdateStatement";
  const [left, operatorNode] = node?.children ?? [];
  const right = node?.children.at(-1);
  if (
    !node ||
    !left ||
    !operatorNode ||
    !right ||
    (!isUpdate && node.kind !== "BinaryExpression")
  ) {
    return undefined;
  }
  const operator = isUpdate ? operatorNode.text.slice(0, -1) : operatorNode.text;
  return { node, left, operator, operatorNode, right };
}

/** The content of a plain string literal, with its escapes left as written. */
export function getStringContent(node: CodeNode): string | undefined {
  return node.kind === "String" ? /^(["'])(.*)\1$/.exec(node.text)?.[2] : undefined;
}

export function wrapNodes(
  first: SourceRange,
  before: string,
  after: string,
  last = first,
): TextEdit[] {
  return [insertAt(first.source, first.from, before), insertAt(last.source, last.to, after)];
}

export function wrapInCall(node: SourceRange, functionName: string): TextEdit[] {
  return wrapNodes(node, `${functionName}(`, ")");
}

export function appendToNode(node: SourceRange, text: string): TextEdit {
  return insertAt(node.source, node.to, text);
}
