import type { Diagnosis } from "@/explanations/diagnosis";
import { findBinding, findReads, getScope } from "@/explanations/source/bindings";
import { insertLineBefore } from "@/explanations/source/source-file";
import type { TextEdit } from "@/explanations/source/source-file";
import {
  appendToNode,
  asAttribute,
  asCall,
  findAncestor,
  getDescendants,
  getSibling,
  getStatement,
} from "@/explanations/source/syntax-tree";
import type { CodeNode } from "@/explanations/source/syntax-tree";
import { quoteCode } from "@/explanations/wording";
import { isNumericText } from "./number-conversion";
import { findOrigin, getGroups, getValue } from "./runtime-failure";
import type { RuntimeFailure } from "./runtime-failure";

const FIELD_SEPARATOR = /\s*[,;\t|]\s*/;

function isOpenFile(node: CodeNode): boolean {
  return node.kind === "VariableName" && asCall(findBinding(node)?.value)?.name === "open";
}

/** Whether this use of an open file reads it to the end. */
function readsToEnd(use: CodeNode): boolean {
  const call = asCall(use.parent?.parent);
  if (call?.receiver === use) {
    return /^read(lines)?$/.test(call.name) && call.positional.length === 0;
  }
  const isLoop = getSibling(use, -1)?.kind === "in" && !/\bbreak\b/.test(use.parent?.text ?? "");
  return isLoop || /^(list|sorted|reader|DictReader)$/.test(call?.name ?? "");
}

/** A value in the failing statement is empty or 0 because it comes from a second read of a file. */
export function diagnoseExhaustedFile(failure: RuntimeFailure): Diagnosis | undefined {
  const { node } = failure;
  const emptyNames = getDescendants(node).flatMap((part) => {
    const value = part.kind === "VariableName" ? getValue(failure, part) : undefined;
    return value?.length === 0 || value?.preview === "0" ? [part.text] : [];
  });
  const handles = getDescendants(getScope(node)).filter(
    (use) => use.from < node.to && isOpenFile(use),
  );
  const secondRead = handles.filter(readsToEnd).at(-1);
  const binding = secondRead && findBinding(secondRead);
  if (!secondRead || !binding) {
    return undefined;
  }
  const earlierUses = findReads(binding.scope, secondRead.text).filter(
    (use) => use.from < secondRead.from && findBinding(use) === binding,
  );
  const firstRead = earlierUses.find(readsToEnd);
  const statement = getStatement(secondRead);
  const feedsFailure =
    statement === failure.statement ||
    getDescendants(statement).some(({ text }) => emptyNames.includes(text));
  const isRewound = earlierUses.some((use) => asAttribute(use.parent)?.property.text === "seek");
  if (!firstRead || !feedsFailure || isRewound || statement.from < getStatement(firstRead).to) {
    return undefined;
  }
  const rewind = `${secondRead.text}.seek(0)`;
  return {
    cause: "file-already-read",
    text: `Line ${firstRead.line} already read ‹${secondRead.text}› to its end, so line ${secondRead.line} gets nothing from it. Go back to the start with ‹${rewind}›, or read the file once into a variable.`,
    location: statement,
    // Rewinding would bring back a header that the program skipped.
    edits: earlierUses.every(readsToEnd) ? [insertLineBefore(statement, rewind)] : undefined,
  };
}

function skipFirstRow(failure: RuntimeFailure, loop: CodeNode): TextEdit[] | undefined {
  const rows = loop.children.at(-2) ?? loop;
  const origin = asCall(findOrigin(failure, rows));
  if (/^(readlines|splitlines)$/.test(origin?.name ?? "")) {
    return [appendToNode(rows, "[1:]")];
  }
  const isReader = origin?.name === "reader";
  const iterator = isReader && origin.node === rows ? origin.positional[0] : rows;
  return iterator && (isReader || isOpenFile(rows))
    ? [insertLineBefore(loop, `next(${iterator.text})`)]
    : undefined;
}

/** The text that is not a number is a heading in a file's first line, with a number below it. */
export function diagnoseHeaderRow(failure: RuntimeFailure): Diagnosis | undefined {
  const [heading] = getGroups(
    failure,
    /^(?:invalid literal|could not convert).*?: '(.*?)(?:\\n)?'$/,
  );
  const isHeading = failure.facts.dataFileStarts.some((lines) => {
    const [headings = [], values = []] = lines.map((line) => line.split(FIELD_SEPARATOR));
    const index = headings.indexOf(heading?.trim() ?? "");
    return !headings.some(isNumericText) && isNumericText(values[index]);
  });
  if (!heading || !isHeading) {
    return undefined;
  }
  const loop = findAncestor(failure.node, "ForStatement");
  return {
    cause: "header-row",
    text: `${quoteCode(`'${heading}'`)} is a heading in the first line of the file, not a number. Skip that line before you read the values.`,
    edits: loop && skipFirstRow(failure, loop),
  };
}
