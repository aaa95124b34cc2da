import type { Drawing } from "@/drawing/drawing";
import type { RunResult } from "@/runner/python-runner";
import type { TraceValue } from "./trace-value";

interface Variable {
  name: string;
  value: TraceValue;
  /** The value before the latest change. Null while the variable has its first value. */
  previousValue: TraceValue | null;
  /** The index of the first step that shows `value`. */
  changeStepIndex: number;
}

/** A module, class body or function call, with its variables at one step. */
export interface Frame {
  id: number;
  kind: "module" | "class" | "function";
  name: string;
  fileName: string;
  variables: Variable[];
}

export interface StackEntry {
  frame: Frame;
  /** Null once the program has finished. */
  line: number | null;
}

export type StepEvent =
  | { kind: "line" }
  | { kind: "return" | "yield"; value: TraceValue }
  | { kind: "raise"; exceptionText: string }
  | { kind: "limit" }
  | { kind: "end"; result: RunResult };

/** The state of the program at one moment. Steps share whatever has not changed between them. */
export interface Step {
  event: StepEvent;
  /** The innermost frames first, and the outermost frame last. */
  stack: [StackEntry, ...StackEntry[]];
  /** The frames that `stack` omits before its last entry. */
  omittedFrameCount: number;
  /** The module whose global variables the innermost frame uses. */
  module: Frame | null;
  outputChunkCount: number;
  drawingCommandCount: number;
}

export interface OutputChunk {
  stream: "stdout" | "stderr" | "stdin";
  text: string;
}

export interface Trace {
  steps: [Step, ...Step[]];
  output: OutputChunk[];
  drawing: Drawing | null;
}

export const MAX_OUTPUT_LINE_COUNT = 500;
/** Bounds the characters of a tail whose lines are very long. */
export const MAX_MEAN_LINE_LENGTH = 80;

export interface OutputTail {
  chunks: OutputChunk[];
  isCut: boolean;
}

/** Returns the last `lineCount` lines of the output at `step`, without reading the earlier ones. */
export function getOutputTail({ output }: Trace, step: Step, lineCount: number): OutputTail {
  const chunks: OutputChunk[] = [];
  let remainingLength = lineCount * MAX_MEAN_LINE_LENGTH;
  let remainingLineCount = lineCount;
  for (let index = step.outputChunkCount - 1; index >= 0; index -= 1) {
    const { stream, text: wholeText } = output[index] ?? { stream: "stdout", text: "" };
    const text = chunks.length === 0 ? wholeText.replace(/\n$/, "") : wholeText;
    const lines = text.slice(Math.max(0, text.length - remainingLength)).split("\n");
    const tail = lines.slice(-remainingLineCount).join("\n");
    const previous = chunks[0]?.stream === stream ? chunks.shift() : undefined;
    chunks.unshift({ stream, text: tail + (previous?.text ?? "") });
    if (tail.length < text.length) {
      return { chunks, isCut: true };
    }
    remainingLength -= tail.length;
    remainingLineCount -= lines.length - 1;
  }
  return { chunks, isCut: false };
}
