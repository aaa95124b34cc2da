import { type ConsoleLine, replaceSpans } from "./console-line";

const CARET_LINE = /^[\s|]*[~^]+$/;
/** CJK and emoji, under each of which CPython prints two carets. */
const WIDE_CHARACTER =
  /[\u1100-\u115F\u2E80-\uA4CF\uAC00-\uD7A3\uF900-\uFAFF\uFF01-\uFF60\u{1F300}-\u{1FAFF}]/u;
/** CPython's indent of a source line, repeated on each wrapped row. */
const INDENT = "    ";

/** Returns one entry per column; a wide character's second column is an empty string. */
function splitIntoCells(text: string): string[] {
  return Array.from(text).flatMap((character) =>
    WIDE_CHARACTER.test(character) ? [character, ""] : [character],
  );
}

/** Returns the exclusive end of the row that begins at `start`, after a space where one fits. */
function findRowEnd(cells: string[], start: number, rowWidth: number): number {
  const limit = start + rowWidth;
  if (limit >= cells.length) {
    return limit;
  }
  const spaceIndex = cells.lastIndexOf(" ", limit - 1);
  if (spaceIndex >= start + rowWidth / 2) {
    return spaceIndex + 1;
  }
  return cells[limit] === "" ? limit - 1 : limit;
}

function interleaveRows(source: string, carets: string, columnCount: number): string {
  const cells = splitIntoCells(source);
  const rows: string[] = [];
  let start = 0;
  while (start < Math.max(cells.length, carets.length)) {
    const indent = start === 0 ? "" : INDENT;
    const end = findRowEnd(cells, start, Math.max(columnCount - indent.length, 2));
    rows.push(indent + cells.slice(start, end).join(""), indent + carets.slice(start, end));
    start = end;
  }
  return rows
    .map((row) => row.trimEnd())
    .filter((row) => row !== "")
    .join("\n");
}

/**
 * Merges each source line and its caret line into one line of alternating rows, none wider than
 * `columnCount`. A text view would wrap the two separately and misplace the carets.
 */
export function wrapCaretLines(lines: ConsoleLine[], columnCount: number): ConsoleLine[] {
  const wrappedLines: ConsoleLine[] = [];
  lines.forEach((line, index) => {
    const sourceLine = lines[index - 1];
    if (
      sourceLine === undefined ||
      !CARET_LINE.test(line.text) ||
      CARET_LINE.test(sourceLine.text)
    ) {
      wrappedLines.push(line);
      return;
    }
    const text = interleaveRows(sourceLine.text, line.text, columnCount);
    wrappedLines.splice(-1, 1, replaceSpans(sourceLine, [{ text, stream: "stderr", style: null }]));
  });
  return wrappedLines;
}
