import { appendDrawingCommands, type Drawing } from "@/drawing/drawing";
import type { RunResult } from "@/runner/python-runner";
import { parseJsonLines } from "@/text/parse-json";
import {
  type Frame,
  MAX_MEAN_LINE_LENGTH,
  MAX_OUTPUT_LINE_COUNT,
  type OutputChunk,
  type StackEntry,
  type Step,
  type StepEvent,
  type Trace,
} from "./trace";
import { type TraceLine, traceLineSchema } from "./trace-line";
import { createValue, type TraceValue, UNKNOWN_VALUE } from "./trace-value";

/** Equals the limit in the tracer, which a program can bypass. */
export const MAX_STEP_COUNT = 10_000;
/** More output than this between two steps can never be shown, as only the tail is. */
const MAX_CHUNK_LENGTH = 2 * MAX_OUTPUT_LINE_COUNT * MAX_MEAN_LINE_LENGTH;

/** Collects the events of one traced run, which must be passed in program order. */
export class TraceBuilder {
  private readonly steps: Step[] = [];
  private readonly values: TraceValue[] = [];
  /** The latest state of each frame, by id. */
  private readonly frames: Frame[] = [];
  private readonly output: OutputChunk[] = [];
  private drawing: Drawing | null = null;
  /** The state in the tracer's "end" line, which is written before any traceback. */
  private finalState: Omit<Step, "event"> | null = null;

  appendSteps(jsonLines: string): void {
    for (const line of parseJsonLines(jsonLines, traceLineSchema)) {
      if (this.steps.length < MAX_STEP_COUNT) {
        this.appendStep(line);
      }
    }
  }

  appendOutput({ stream, text }: OutputChunk): void {
    const shownCount = (this.finalState ?? this.steps.at(-1))?.outputChunkCount ?? 0;
    const canMerge = this.output.length > shownCount && this.output.at(-1)?.stream === stream;
    const previous = canMerge ? this.output.pop() : undefined;
    this.output.push({ stream, text: ((previous?.text ?? "") + text).slice(-MAX_CHUNK_LENGTH) });
  }

  appendDrawing(jsonLines: string): void {
    this.drawing = appendDrawingCommands(this.drawing, jsonLines);
  }

  /** Returns null when no line ran, as after a syntax error in the entry file. */
  finish(result: RunResult): Trace | null {
    const [firstStep, ...laterSteps] = this.addFinalStep(result);
    return firstStep
      ? { steps: [firstStep, ...laterSteps], output: this.output, drawing: this.drawing }
      : null;
  }

  private addFinalStep(result: RunResult): Step[] {
    const lastStep = this.steps.at(-1);
    if (lastStep === undefined || lastStep.event.kind === "limit") {
      return this.steps;
    }
    // A run that was stopped or timed out has no "end" line.
    const state = this.finalState ?? { ...lastStep, ...this.countEffects() };
    const finalStep: Step = { ...state, event: { kind: "end", result } };
    if (lastStep.event.kind !== "raise" || result.status !== "error") {
      return [...this.steps, finalStep];
    }
    // The error replaces the step that raised it, whose state it keeps.
    return [...this.steps.slice(0, -1), { ...lastStep, event: finalStep.event }];
  }

  private appendStep(line: TraceLine): void {
    const [kind, depth, locations, moduleId, changes, newValues, newFrames, detail] = line;
    for (const entry of newValues) {
      this.values.push(createValue(entry, this.values));
    }
    for (const [frameKind, name, fileName] of newFrames) {
      this.frames.push({ id: this.frames.length, kind: frameKind, name, fileName, variables: [] });
    }
    for (const [frameId, name, valueId] of changes) {
      this.changeVariable(frameId, name, valueId);
    }
    const [innermost, ...callers] = locations.flatMap(([frameId, lineNumber]): StackEntry[] => {
      const frame = this.frames[frameId];
      return frame ? [{ frame, line: lineNumber > 0 ? lineNumber : null }] : [];
    });
    if (innermost === undefined) {
      return;
    }
    const state: Omit<Step, "event"> = {
      stack: [innermost, ...callers],
      omittedFrameCount: Math.max(0, depth - locations.length),
      module: moduleId === null ? null : (this.frames[moduleId] ?? null),
      ...this.countEffects(),
    };
    if (kind === "end") {
      this.finalState = state;
    } else {
      this.steps.push({ ...state, event: this.createEvent(kind, detail) });
    }
  }

  private createEvent(kind: Exclude<TraceLine[0], "end">, detail: TraceLine[7]): StepEvent {
    if (kind === "return" || kind === "yield") {
      return { kind, value: this.values[Number(detail)] ?? UNKNOWN_VALUE };
    }
    return kind === "raise" ? { kind, exceptionText: String(detail) } : { kind };
  }

  private changeVariable(frameId: number, name: string, valueId: number | null): void {
    const frame = this.frames[frameId];
    if (frame === undefined) {
      return;
    }
    const variables = [...frame.variables];
    const existingIndex = variables.findIndex((variable) => variable.name === name);
    const index = existingIndex === -1 ? variables.length : existingIndex;
    if (valueId === null) {
      variables.splice(index, 1);
    } else {
      const value = this.values[valueId] ?? UNKNOWN_VALUE;
      const previousValue = variables[index]?.value ?? null;
      variables[index] = { name, value, previousValue, changeStepIndex: this.steps.length };
    }
    this.frames[frameId] = { ...frame, variables };
  }

  private countEffects(): Pick<Step, "outputChunkCount" | "drawingCommandCount"> {
    return {
      outputChunkCount: this.output.length,
      drawingCommandCount: this.drawing?.commands.length ?? 0,
    };
  }
}
