import { createFakeRunner } from "@test/fakes/runner";
import { createPrintStep, DONE } from "@test/run-scripts";
import { afterEach, expect, test, vi } from "vitest";
import { createPlainResult } from "@/runner/create-plain-result";
import { createRunnerEmitter } from "@/runner/runner-emitter";
import { checkChallenge, splitStdinLines, TEST_TIMEOUT_MS } from "./check-challenge";

const tests = [
  { stdin: "1\n", expectedStdout: "ok\n" },
  { stdin: "2\n3\n", expectedStdout: "ok\n" },
];
const PRINT_OK = createPrintStep("ok\n");

function createRunner(firstScript) {
  const runner = createFakeRunner();
  runner.enqueueScript(firstScript);
  runner.setScript([PRINT_OK, DONE]);
  return runner;
}

async function runCheck(runner, signal = new AbortController().signal) {
  const verdicts = [];
  const outcome = await checkChallenge({
    runner,
    code: "code",
    tests,
    signal,
    onTestResult: (result) => verdicts.push(result.verdict),
  });
  return { outcome, verdicts };
}

afterEach(() => vi.useRealTimers());

test("runs each test with its own input and no data files", async () => {
  const runner = createRunner([PRINT_OK, DONE]);
  await runCheck(runner);
  expect(runner.runs.map((run) => run.options)).toEqual([
    { stdinLines: ["1"] },
    { stdinLines: ["2", "3"] },
  ]);
});

test("ignores prompts and stderr", async () => {
  const runner = createRunner([
    { event: "inputRequest", prompt: "Number: " },
    { event: "stderr", payload: "debug\n" },
    PRINT_OK,
    DONE,
  ]);
  expect(await runCheck(runner)).toEqual({ outcome: "passed", verdicts: ["passed", "passed"] });
});

test.each([
  ["different output", [createPrintStep("no\n"), DONE], "wrongOutput"],
  ["dropped output", [{ event: "linesDropped", payload: 9 }, PRINT_OK, DONE], "wrongOutput"],
  ["a late error", [PRINT_OK, { event: "done", result: { status: "error" } }], "error"],
])("fails on %s and runs the remaining tests", async (_, script, verdict) => {
  const expected = { outcome: "failed", verdicts: [verdict, "passed"] };
  expect(await runCheck(createRunner(script))).toEqual(expected);
});

test("times out one test and runs the next", async () => {
  vi.useFakeTimers();
  const check = runCheck(createRunner([PRINT_OK]));
  await vi.advanceTimersByTimeAsync(TEST_TIMEOUT_MS);
  expect(await check).toEqual({ outcome: "failed", verdicts: ["timedOut", "passed"] });
});

test("stops the run and skips the remaining tests when aborted", async () => {
  const runner = createRunner([]);
  const controller = new AbortController();
  const check = runCheck(runner, controller.signal);
  controller.abort();
  expect(await check).toEqual({ outcome: "cancelled", verdicts: [] });
  expect(runner.runs).toHaveLength(1);
});

test("gives no verdict when the runtime fails to load", async () => {
  const { emit, subscribe } = createRunnerEmitter();
  const runner = { subscribe, run: () => emit("done", createPlainResult("error", 0)) };
  expect(await runCheck(runner)).toEqual({ outcome: "runtimeUnavailable", verdicts: [] });
});

test.each([
  ["", []],
  ["\n", [""]],
  ["a", ["a"]],
  ["a\n\n", ["a", ""]],
])("splitStdinLines(%j)", (stdin, expected) => {
  expect(splitStdinLines(stdin)).toEqual(expected);
});
