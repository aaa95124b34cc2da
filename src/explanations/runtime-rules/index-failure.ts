import type { Diagnosis } from "@/explanations/diagnosis";
import { replaceRange } from "@/explanations/source/source-file";
import type { TextEdit } from "@/explanations/source/source-file";
import { appendToNode, asOperation, asSubscript } from "@/explanations/source/syntax-tree";
import type { CodeNode, Subscript } from "@/explanations/source/syntax-tree";
import { formatCount, quoteCode } from "@/explanations/wording";
import { getValue } from "./runtime-failure";
import type { RuntimeFailure, RuntimeRule } from "./runtime-failure";

export interface IndexFailure extends RuntimeFailure {
  subscript: Subscript;
  length: number | undefined;
  position: number | undefined;
  /** Sentences that give the container's size and the position that was asked for. */
  summary: string;
}

export function createIndexRule(
  diagnose: (failure: IndexFailure) => Diagnosis | undefined,
): RuntimeRule {
  return (failure) => {
    const subscript = asSubscript(failure.node);
    if (!subscript) {
      return undefined;
    }
    const container = getValue(failure, subscript.container);
    const index = getValue(failure, subscript.index);
    const length = container?.length;
    const position = index?.type === "int" ? Number(index.preview) : undefined;
    const name = quoteCode(subscript.container.text);
    const asked = position === undefined ? quoteCode(subscript.index.text) : String(position);
    let size = `${name} has no position ${asked}. Positions start at 0.`;
    if (length !== undefined) {
      const positions =
        length === 1
          ? "its only position is 0"
          : `its positions (indexes) go from 0 to ${length - 1}`;
      size =
        length === 0
          ? `${name} is empty, so it has no position ${asked}.`
          : `${name} has ${formatCount(length, container?.type === "str" ? "character" : "item")}, so ${positions}. This line asks for position ${asked}.`;
    }
    return diagnose({ ...failure, subscript, length, position, summary: size });
  };
}

export function subtractOne(node: CodeNode): TextEdit {
  const operation = asOperation(node);
  if (operation?.operator === "+" && operation.right.text === "1") {
    return replaceRange(node, operation.left.text);
  }
  return node.kind === "Number"
    ? replaceRange(node, String(Number(node.text) - 1))
    : appendToNode(node, " - 1");
}
