import type { TraceLine } from "@/stepper/trace-line";
import { toJsonLines } from "./drawing-fixtures";

interface StepFields {
  kind?: TraceLine[0];
  depth?: number;
  stack: TraceLine[2];
  changes?: TraceLine[4];
  values?: TraceLine[5];
  frames?: TraceLine[6];
  detail?: TraceLine[7];
}

export const MAIN_FRAME: TraceLine[6][number] = ["module", "<module>", "main.py"];

/** Returns one JSON line as the tracer writes it. Frame 0 is the module of every frame. */
export function formatTraceLine(fields: StepFields) {
  const {
    kind = "line",
    stack,
    depth = stack.length,
    changes = [],
    values = [],
    frames = [],
  } = fields;
  const line: TraceLine = [kind, depth, stack, 0, changes, values, frames, fields.detail ?? null];
  return toJsonLines([line]);
}
