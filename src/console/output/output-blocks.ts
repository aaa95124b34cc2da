import type { SourceLocation } from "@/code-view/source-location";
import type { ConsoleLine } from "./console-line";

const MAX_BLOCK_LINE_COUNT = 40;

/** Consecutive lines that are drawn as one text view. */
export interface OutputBlock {
  /** The id of the first line. */
  id: number;
  kind: "output" | "error" | "system";
  lines: [ConsoleLine, ...ConsoleLine[]];
}

/** The lines of a traceback from one project location up to the next. */
export interface TracebackFrame {
  location: SourceLocation;
  lines: ConsoleLine[];
}

const BLOCK_KINDS = {
  stdout: "output",
  stdin: "output",
  stderr: "error",
  system: "system",
} as const;

function continuesBlock(block: OutputBlock, line: ConsoleLine): boolean {
  const isSameKind = BLOCK_KINDS[line.stream] === block.kind;
  if (block.kind === "error") {
    // A chained traceback contains blank lines.
    return (isSameKind || line.text === "") && block.lines.length < MAX_BLOCK_LINE_COUNT;
  }
  // Boundaries depend on ids, not indexes, so that blocks stay the same while old lines are dropped.
  return isSameKind && !line.isContinuation && line.id % MAX_BLOCK_LINE_COUNT !== 0;
}

export function groupIntoBlocks(lines: ConsoleLine[]): OutputBlock[] {
  const blocks: OutputBlock[] = [];
  for (const line of lines) {
    const lastBlock = blocks.at(-1);
    if (lastBlock && continuesBlock(lastBlock, line)) {
      lastBlock.lines.push(line);
    } else {
      blocks.push({ id: line.id, kind: BLOCK_KINDS[line.stream], lines: [line] });
    }
  }
  return blocks;
}

export function hasSameLines(first: OutputBlock, second: OutputBlock): boolean {
  return (
    first.lines.length === second.lines.length &&
    first.lines.every((line, index) => line === second.lines[index])
  );
}

/** Returns no frames when `lines` name no project file. The first frame includes the heading. */
export function splitIntoFrames(lines: ConsoleLine[]): TracebackFrame[] {
  const starts = lines.flatMap(({ fileName, line }, index) =>
    fileName === null || line === null ? [] : [{ index, location: { fileName, line } }],
  );
  return starts.map(({ index, location }, frameIndex) => ({
    location,
    lines: lines.slice(frameIndex === 0 ? 0 : index, starts[frameIndex + 1]?.index),
  }));
}

/** Returns the index of the first error after `blockIndex`, wrapping around, or -1 if none exists. */
export function findNextErrorIndex(blocks: OutputBlock[], blockIndex: number): number {
  const errorIndexes = blocks.flatMap((block, index) =>
    block.kind === "error" && blocks[index - 1]?.kind !== "error" ? [index] : [],
  );
  return errorIndexes.find((index) => index > blockIndex) ?? errorIndexes[0] ?? -1;
}
