import { formatNumber } from "@/text/format-number";
import type { ConsoleLine } from "./output/console-line";
import type { RunSession } from "./run-session";

const MAX_INLINE_LINE_COUNT = 200;
const MAX_INLINE_CHARACTER_COUNT = 20_000;

/** Omits the unfinished line when it is empty or is drawn beside the input field. */
export function getVisibleLines({
  lines,
  status,
}: Pick<RunSession, "lines" | "status">): ConsoleLine[] {
  const omitsLastLine = status === "awaitingInput" || lines.at(-1)?.text === "";
  return omitsLastLine ? lines.slice(0, -1) : lines;
}

export function getDroppedLinesText(droppedLineCount: number): string {
  const subject = droppedLineCount === 1 ? "line was" : "lines were";
  return `${formatNumber(droppedLineCount)} earlier ${subject} dropped to keep the output short.`;
}

/** Returns the last lines, few enough to draw without virtualisation. */
export function getInlineLines(lines: ConsoleLine[]): ConsoleLine[] {
  const lastLines = lines.slice(-MAX_INLINE_LINE_COUNT);
  let characterCount = 0;
  const lastExcessIndex = lastLines.findLastIndex((line) => {
    characterCount += line.text.length;
    return characterCount > MAX_INLINE_CHARACTER_COUNT;
  });
  return lastLines.slice(lastExcessIndex + 1);
}
