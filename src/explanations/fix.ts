import { diffArrays } from "diff";

/** One run of changed lines. `line` is its first line in the file that ran, starting at 1. */
interface LineChange {
  line: number;
  removedLines: string[];
  addedLines: string[];
}

export interface Fix {
  fileName: string;
  /** The lines of the file that ran. */
  originalLines: string[];
  changes: LineChange[];
}

function splitLines(content: string): string[] {
  return content.replace(/^\uFEFF/, "").split(/\r?\n/);
}

export function createFix(fileName: string, originalContent: string, fixedContent: string): Fix {
  const originalLines = splitLines(originalContent);
  const changes: LineChange[] = [];
  let line = 1;
  let change: LineChange | undefined;
  for (const part of diffArrays(originalLines, splitLines(fixedContent))) {
    if (!part.added && !part.removed) {
      change = undefined;
    } else {
      if (!change) {
        change = { line, removedLines: [], addedLines: [] };
        changes.push(change);
      }
      (part.added ? change.addedLines : change.removedLines).push(...part.value);
    }
    line += part.added ? 0 : part.value.length;
  }
  return { fileName, originalLines, changes };
}

/** An insertion removes nothing, so the lines on both sides of it must be unchanged instead. */
function isUnchanged(change: LineChange, originalLines: string[], lines: string[]): boolean {
  const index = change.line - 1;
  const indexes =
    change.removedLines.length > 0
      ? change.removedLines.map((_, offset) => index + offset)
      : [index - 1, index];
  return indexes.every((lineIndex) => lines[lineIndex] === originalLines[lineIndex]);
}

/** Returns the fixed content, or null if a line that `fix` touches has changed since the run. */
export function applyFix(fix: Fix, currentContent: string): string | null {
  const lines = splitLines(currentContent);
  if (!fix.changes.every((change) => isUnchanged(change, fix.originalLines, lines))) {
    return null;
  }
  for (const change of [...fix.changes].reverse()) {
    lines.splice(change.line - 1, change.removedLines.length, ...change.addedLines);
  }
  return lines.join(currentContent.includes("\r\n") ? "\r\n" : "\n");
}
