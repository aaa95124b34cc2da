import assert from "node:assert/strict";
import type { PythonRunner, RunnerEvents } from "@/runner/python-runner";
import {
  runToCompletion,
  type CompletedRun,
  type CompletionOptions,
} from "@/runner/run-to-completion";

/** One test of the runtime suite, which Playwright runs on Chromium and Vitest on WebKit. */
export interface Scenario {
  name: string;
  run: (runner: PythonRunner) => Promise<void>;
}

export function runCode(runner: PythonRunner, content: string, options?: CompletionOptions) {
  return runToCompletion(runner, [{ fileName: "main.py", content }], "main.py", options);
}

export function assertFields(result: CompletedRun, expected: Record<string, unknown>) {
  const fields = Object.entries(result).filter(([name]) => name in expected);
  assert.deepEqual(Object.fromEntries(fields), expected);
}

export function waitForEvent<Name extends keyof RunnerEvents>(
  runner: PythonRunner,
  eventName: Name,
  isExpected: (payload: RunnerEvents[Name]) => boolean = () => true,
) {
  return new Promise<RunnerEvents[Name]>((resolve) => {
    const unsubscribe = runner.subscribe(eventName, (payload) => {
      if (isExpected(payload)) {
        unsubscribe();
        resolve(payload);
      }
    });
  });
}

export function waitForOutput(runner: PythonRunner, text: string) {
  let output = "";
  return waitForEvent(runner, "stdout", (chunk) => (output += chunk).includes(text));
}

/** Runs `code` until it prints `text`, then stops it. */
export async function stopAfterOutput(runner: PythonRunner, code: string, text: string) {
  const completion = runCode(runner, code, { cpuTimeoutMs: 60_000 });
  await Promise.race([completion, waitForOutput(runner, text)]);
  runner.stop();
  return completion;
}

interface PromptOptions extends CompletionOptions {
  answers?: string[];
}

/** Runs `code` with `answers`, then stops it at the next prompt. */
export function stopAtPrompt(runner: PythonRunner, code: string, options: PromptOptions = {}) {
  const answers = [...(options.answers ?? [])];
  async function stdinProvider() {
    if (answers.length === 0) {
      runner.stop();
    }
    return answers.shift() ?? null;
  }
  return runCode(runner, code, { ...options, stdinProvider });
}

export async function assertNextRunWorks(runner: PythonRunner) {
  const result = await runCode(runner, "print(input())", { stdinProvider: async () => "next" });
  assertFields(result, { status: "finished", stdout: "next\n" });
}
