import type { RunResult } from "@/runner/python-runner";
import type { ScriptStep } from "./fakes/runner";

export const DONE: ScriptStep = { event: "done" };

/** Asks "Name? " and prints "Hi" with the answer. */
export const GREETING_SCRIPT: ScriptStep[] = [
  {
    event: "inputRequest",
    prompt: "Name? ",
    onAnswer: (name) => [createPrintStep(`Hi ${name}\n`)],
  },
  DONE,
];

export function createPrintStep(text: string): ScriptStep {
  return { event: "stdout", payload: text };
}

export function createErrorScript(stderr: string, result: Partial<RunResult> = {}): ScriptStep[] {
  return [
    { event: "stderr", payload: stderr },
    { event: "done", result: { status: "error", ...result } },
  ];
}
