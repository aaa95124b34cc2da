import type { Fix } from "./fix";

export interface DiffRow {
  kind: "removed" | "added";
  /** The line without the indentation that all lines of its change share. */
  code: string;
  /** The line number, on the first row of each change. */
  line: number | null;
}

export function listDiffRows({ changes }: Fix): DiffRow[] {
  return changes.flatMap(({ line, removedLines, addedLines }) => {
    const codeLines = [...removedLines, ...addedLines];
    const indentWidths = codeLines
      .filter((code) => code.trim() !== "")
      .map((code) => code.search(/[^ ]/));
    const sharedWidth = Math.min(...indentWidths);
    return codeLines.map((code, index) => ({
      kind: index < removedLines.length ? "removed" : "added",
      code: code.slice(sharedWidth),
      line: index === 0 ? line : null,
    }));
  });
}
