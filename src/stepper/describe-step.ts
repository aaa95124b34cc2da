import type { RunResult } from "@/runner/python-runner";
import { formatNumber } from "@/text/format-number";
import type { Frame, StackEntry, Step } from "./trace";
import { formatValue } from "./trace-value";

export interface StepDescription {
  tone: "neutral" | "success" | "warning" | "error";
  sentence: string;
  /** The exception as Python words it. */
  exceptionText?: string;
}

export interface StepLocation {
  fileName: string;
  line: number | null;
}

const ANONYMOUS_FRAME_NAMES = new Map([
  ["<lambda>", "lambda"],
  ["<genexpr>", "generator"],
]);

export function formatFrameName({ kind, name, fileName }: Frame): string {
  if (kind === "module") {
    return fileName;
  }
  return kind === "class" ? `class ${name}` : (ANONYMOUS_FRAME_NAMES.get(name) ?? `${name}()`);
}

export function getEntryLocation({ frame, line }: StackEntry): StepLocation {
  return { fileName: frame.fileName, line };
}

export function getStepLocation({ event, stack }: Step): StepLocation {
  // A syntax error in an imported file is on a line that never ran, so no frame has it.
  if (event.kind === "end" && event.result.errorFile !== null) {
    return { fileName: event.result.errorFile, line: event.result.errorLine };
  }
  return getEntryLocation(stack[0]);
}

export function describeStep(step: Step, stepCount: number): StepDescription {
  const { event } = step;
  const { line } = getStepLocation(step);
  const frameName = formatFrameName(step.stack[0].frame);
  const lineName = line === null ? "The program" : `Line ${line}`;
  switch (event.kind) {
    case "line":
      return { tone: "neutral", sentence: `${lineName} runs next` };
    case "return":
      return { tone: "neutral", sentence: `${frameName} returns ${formatValue(event.value)}` };
    case "yield":
      return { tone: "neutral", sentence: `${frameName} yields ${formatValue(event.value)}` };
    case "raise": {
      const { exceptionText } = event;
      return { tone: "warning", sentence: `${lineName} raised an error`, exceptionText };
    }
    case "limit": {
      const count = formatNumber(stepCount);
      const sentence = `Recording stopped after ${count} steps. If a loop never ends, step back and check whether its variables change.`;
      return { tone: "warning", sentence };
    }
    case "end":
      return describeResult(event.result, lineName);
  }
}

export function describeCaller({ line }: StackEntry): StepDescription {
  return { tone: "neutral", sentence: `Line ${line} made a call that has not returned` };
}

function describeResult(result: RunResult, lineName: string): StepDescription {
  switch (result.status) {
    case "finished":
      return { tone: "success", sentence: "The program has finished" };
    case "stopped":
      return { tone: "warning", sentence: "The program was stopped here" };
    case "timedOut":
      return { tone: "warning", sentence: `${lineName} took too long, so the program was stopped` };
    case "error": {
      const exceptionText = [result.errorType, result.errorMessage].filter(Boolean).join(": ");
      return { tone: "error", sentence: `${lineName} failed`, exceptionText };
    }
  }
}
