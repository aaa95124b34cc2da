import { type ChallengeTest, ENTRY_FILE_NAME } from "@/content/content-types";
import { createProgramFiles } from "@/content/create-program-files";
import type { PythonRunner } from "@/runner/python-runner";
import { type CompletedRun, runToCompletion } from "@/runner/run-to-completion";
import { findFirstDifference } from "./compare-output";

/** Wall-clock time, so that a program that sleeps is limited too. Runtime start-up is excluded. */
export const TEST_TIMEOUT_MS = 3000;

/** An endless loop prints megabytes, which would be slow to split into lines on each render. */
const MAX_REPORTED_STDOUT_LENGTH = 20_000;

export interface TestResult {
  test: ChallengeTest;
  verdict: "passed" | "wrongOutput" | "error" | "timedOut";
  run: CompletedRun;
}

export type CheckOutcome = "passed" | "failed" | "cancelled" | "runtimeUnavailable";

interface CheckOptions {
  runner: PythonRunner;
  code: string;
  tests: ChallengeTest[];
  /** Aborting stops the current test and skips the rest. */
  signal: AbortSignal;
  onTestResult: (result: TestResult) => void;
}

export function splitStdinLines(stdin: string): string[] {
  return stdin === "" ? [] : stdin.replace(/\n$/, "").split("\n");
}

/** Resolves with null when the runtime failed before the program could start. */
async function runTest(request: CheckOptions, test: ChallengeTest): Promise<CompletedRun | null> {
  const { runner, code, signal } = request;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasTimedOut = false;
  function stopRun(): void {
    runner.stop();
  }
  const unsubscribe = runner.subscribe("start", () => {
    clearTimeout(timer);
    timer = setTimeout(() => {
      hasTimedOut = true;
      stopRun();
    }, TEST_TIMEOUT_MS);
  });
  signal.addEventListener("abort", stopRun);
  try {
    const run = await runToCompletion(runner, createProgramFiles(code), ENTRY_FILE_NAME, {
      stdinLines: splitStdinLines(test.stdin),
    });
    const hasStarted = timer !== undefined;
    if (!hasStarted && run.status === "error" && run.errorType === null) {
      return null;
    }
    return hasTimedOut ? { ...run, status: "timedOut" } : run;
  } finally {
    clearTimeout(timer);
    unsubscribe();
    signal.removeEventListener("abort", stopRun);
  }
}

function getVerdict(test: ChallengeTest, run: CompletedRun): TestResult["verdict"] {
  if (run.status === "timedOut" || run.status === "error") {
    return run.status;
  }
  const isComplete = run.droppedLineCount === 0;
  const isEqual = findFirstDifference(test.expectedStdout, run.stdout) === null;
  return isComplete && isEqual ? "passed" : "wrongOutput";
}

/** Runs `code` once for each test, in order. The caller must have acquired the runner. */
export async function checkChallenge(request: CheckOptions): Promise<CheckOutcome> {
  let outcome: CheckOutcome = "passed";
  for (const test of request.tests) {
    if (request.signal.aborted) {
      return "cancelled";
    }
    const run = await runTest(request, test);
    if (run === null) {
      return "runtimeUnavailable";
    }
    if (run.status === "stopped") {
      return "cancelled";
    }
    const verdict = getVerdict(test, run);
    if (verdict !== "passed") {
      outcome = "failed";
    }
    const stdout = run.stdout.slice(0, MAX_REPORTED_STDOUT_LENGTH);
    request.onTestResult({ test, verdict, run: { ...run, stdout } });
  }
  return outcome;
}
