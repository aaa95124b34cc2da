import { expect, test } from "@playwright/test";
import { ENTRY_FILE_NAME } from "@/content/content-types";
import { createProgramFiles } from "@/content/create-program-files";
import { checkChallenge } from "@/learn/challenge/check-challenge";
import { runToCompletion } from "@/runner/run-to-completion";
import { launchBrowserRunner } from "../../scripts/browser-runner";
import { content } from "../bundled-content";

let browserRunner: Awaited<ReturnType<typeof launchBrowserRunner>>;

test.beforeAll(async () => {
  browserRunner = await launchBrowserRunner();
});

test.afterAll(() => browserRunner.close());

/** Returns the first failing test's result, or null if `code` passes. */
async function findFailure(code, tests) {
  const controller = new AbortController();
  let failure = null;
  const outcome = await checkChallenge({
    runner: browserRunner.runner,
    code,
    tests,
    signal: controller.signal,
    onTestResult(result) {
      if (result.verdict !== "passed") {
        failure = result;
        controller.abort();
      }
    },
  });
  expect(outcome === "passed").toBe(failure === null);
  return failure;
}

for (const lesson of content.lessons) {
  test(`lesson ${lesson.id}: each program finishes or raises what it declares`, async () => {
    for (const { code, stdin, raises } of lesson.blocks.filter(({ kind }) => kind === "program")) {
      const files = createProgramFiles(code);
      const run = await runToCompletion(browserRunner.runner, files, ENTRY_FILE_NAME, {
        stdinLines: stdin,
      });
      expect({ status: run.status, errorType: run.errorType }, `${code}\n${run.stderr}`).toEqual({
        status: raises === null ? "finished" : "error",
        errorType: raises,
      });
    }
  });
}

for (const { id, solutionCode, starterCode, tests } of content.challenges) {
  test(`challenge ${id}: the solution passes and the starter fails`, async () => {
    expect(await findFailure(solutionCode, tests)).toBeNull();
    expect(await findFailure(starterCode, tests)).not.toBeNull();
  });
}

for (const { id, files, sampleRun } of content.templates) {
  test(`template ${id}: completes its sample run`, async () => {
    const run = await runToCompletion(browserRunner.runner, files, ENTRY_FILE_NAME, {
      stdinLines: sampleRun.stdin,
    });
    expect(run).toMatchObject({ status: "finished", stderr: "" });
    for (const expectedSubstring of sampleRun.expectedSubstrings) {
      expect([run.stdout, ...run.prompts].join("\n")).toContain(expectedSubstring);
    }
  });
}
