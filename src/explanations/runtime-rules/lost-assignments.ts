import type { Diagnosis } from "@/explanations/diagnosis";
import { findDefinition, getBindings, getScope } from "@/explanations/source/bindings";
import { maskCode } from "@/explanations/source/masked-code";
import {
  getIndent,
  getLineOffset,
  getLineText,
  insertAt,
  replaceRange,
} from "@/explanations/source/source-file";
import { asAttribute, containsRange, getCalls } from "@/explanations/source/syntax-tree";
import { findSimilarWord } from "@/explanations/spelling";
import { quoteCode } from "@/explanations/wording";
import type { RuntimeFailure } from "./runtime-failure";

const LITERAL = /^(?:-?[\d.]+|"[^"]*"|'[^']*'|True|False|\[[^A-Za-z]*\]|\{\})$/;

function isNeverAssigned({ node, facts }: RuntimeFailure): boolean {
  const names = facts.variables.map(({ code }) => code);
  return (
    getBindings(node.source, node.text).every(({ kind }) => kind === "update") &&
    !findSimilarWord(node.text, names)
  );
}

export function diagnoseCommentedAssignment(failure: RuntimeFailure): Diagnosis | undefined {
  const { node, callSites } = failure;
  const { source } = node;
  if (node.kind !== "VariableName" || !isNeverAssigned(failure)) {
    return undefined;
  }
  const pattern = new RegExp(String.raw`^(#.*?)\s*(?<![\w.])(${node.text} ?= ?([^=].*))$`);
  const lastLine = Math.max(node.line, callSites.at(-1)?.node.line ?? 0);
  const [comment, ...otherComments] = maskCode(source).lines.flatMap((line) => {
    const text = getLineText(source, line.line).trim();
    const [, note, assignment = "", value = ""] = pattern.exec(text) ?? [];
    const indent = getIndent(line);
    const from = getLineOffset(source, line.line) + indent.length;
    return note && line.code === "" && line.line < lastLine
      ? [{ ...line, indent, from, to: from + text.length, note, assignment, value }]
      : [];
  });
  if (!comment) {
    return undefined;
  }
  const { note, assignment, value, indent } = comment;
  const isVisible = indent === "" || containsRange(getScope(node), comment);
  const code = /^#+$/.test(note) ? assignment : `${note}\n${indent}${assignment}`;
  return {
    cause: "assignment-in-comment",
    text: `‹${node.text}› never gets a value, because ${quoteCode(assignment)} on line ${comment.line} is part of a comment. Python ignores everything after ‹#›. Put it on a line of its own, without the ‹#›.`,
    location: comment,
    edits:
      LITERAL.test(value) && isVisible && otherComments.length === 0
        ? [replaceRange(comment, code)]
        : undefined,
  };
}

/** The name is used as an object, and one statement creates such an object without storing it. */
export function diagnoseUnstoredObject(failure: RuntimeFailure): Diagnosis | undefined {
  const { node, sources } = failure;
  const attribute = asAttribute(node.parent);
  if (!attribute || !isNeverAssigned(failure)) {
    return undefined;
  }
  const [call, ...otherCalls] = getCalls(node.source).filter(({ name, node: callNode }) => {
    const definition = findDefinition(sources, name);
    const hasAttribute =
      definition?.kind === "ClassDefinition"
        ? definition.text.includes(attribute.property.text)
        : name === "Turtle";
    return (
      hasAttribute &&
      callNode.parent?.kind === "ExpressionStatement" &&
      containsRange(getScope(callNode), node)
    );
  });
  return (
    call && {
      cause: "object-not-stored",
      text: `‹${node.text}› is never given a value. Line ${call.node.line} creates a ‹${call.name}› but doesn't store it. Write ${quoteCode(`${node.text} = ${call.node.text}`)}.`,
      location: call.node,
      edits:
        otherCalls.length === 0
          ? [insertAt(node.source, call.node.from, `${node.text} = `)]
          : undefined,
    }
  );
}
