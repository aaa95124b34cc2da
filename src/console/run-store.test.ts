import { randomUUID } from "node:crypto";
import { createFakeRunner, type ScriptStep } from "@test/fakes/runner";
import { createTestStorage } from "@test/project-fixtures";
import { createPrintStep, DONE } from "@test/run-scripts";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { joinLines } from "./output/console-line";
import { createRunRecords } from "./run-records";
import { createRunStore, type RunRequest } from "./run-store";

const PRINT_HI = createPrintStep("hi\n");
const ASK_NAME: ScriptStep = { event: "inputRequest", prompt: "Name? " };

function createFixture() {
  const runner = createFakeRunner();
  const runRecords = createRunRecords(createTestStorage().storage);
  const runs = createRunStore({
    runner,
    runRecords,
    createId: randomUUID,
    getTimestamp: () => new Date().toISOString(),
  });
  return {
    runs,
    getRecords: () => runRecords.store.getState(),
    getStatus: (sessionId = "a") => runs.getSession(sessionId).getState().status,
    getText: () => joinLines(runs.getSession("a").getState().lines),
    async run(script: ScriptStep[], request: Partial<RunRequest> = {}) {
      runner.enqueueScript(script);
      runs.start({ sessionId: "a", files: [], entry: "main.py", ...request });
      await vi.advanceTimersByTimeAsync(100);
    },
  };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe("status", () => {
  test("is starting until the runtime begins the program", () => {
    const { runs, getStatus } = createFixture();

    runs.start({ sessionId: "a", files: [], entry: "main.py" });

    expect(getStatus()).toBe("starting");
  });

  test("is awaitingInput at a prompt", async () => {
    const { run, getStatus } = createFixture();

    await run([ASK_NAME]);

    expect(getStatus()).toBe("awaitingInput");
  });

  test("returns to running when a line is submitted", async () => {
    const { runs, run, getStatus } = createFixture();
    await run([ASK_NAME]);

    runs.submitInput("Ana");

    expect(getStatus()).toBe("running");
  });

  test("is stopped after Stop at a prompt", async () => {
    const { runs, run, getStatus } = createFixture();
    await run([ASK_NAME]);

    runs.stop();

    expect(getStatus()).toBe("stopped");
  });

  test("a run in another session stops the active one", async () => {
    const { run, getStatus } = createFixture();
    await run([]);

    await run([], { sessionId: "b" });

    expect([getStatus("a"), getStatus("b")]).toEqual(["stopped", "running"]);
  });
});

describe("output", () => {
  test("appears while the program runs", async () => {
    const { run, getText } = createFixture();

    await run([PRINT_HI, PRINT_HI]);

    expect(getText()).toBe("hi\nhi\n");
  });

  test("of another session's run does not appear", async () => {
    const { run, getText } = createFixture();
    await run([PRINT_HI, DONE]);

    await run([PRINT_HI, DONE], { sessionId: "b" });

    expect(getText()).toBe("hi\n");
  });

  test("is replaced by the next run", async () => {
    const { run, getText } = createFixture();
    await run([PRINT_HI, DONE]);

    await run([PRINT_HI, DONE]);

    expect(getText()).toBe("hi\n");
  });

  test("that is kept ends with its status line", async () => {
    const { run, getText } = createFixture();
    await run([PRINT_HI, DONE]);

    await run([PRINT_HI, DONE], { keepsOutput: true });

    expect(getText()).toBe("hi\nFinished · 0.01 s\nhi\n");
  });

  test("does not echo a secret answer", async () => {
    const { runs, run, getText } = createFixture();
    await run([{ event: "inputRequest", prompt: "Password: ", isSecret: true }]);

    runs.submitInput("secret");

    expect(getText()).toBe("Password: \n");
  });

  test("keeps a pending prompt when cleared", async () => {
    const { runs, run, getText } = createFixture();
    await run([PRINT_HI, ASK_NAME]);

    runs.clearOutput("a");

    expect(getText()).toBe("Name? ");
  });
});

describe("run records", () => {
  test("a record holds the run's outcome", async () => {
    const { run, getRecords } = createFixture();
    const result = {
      status: "error",
      errorType: "NameError",
      errorLine: 3,
      errorMessage: "no x",
    } as const;

    await run([{ event: "done", result }], { projectId: "a" });

    expect(getRecords()).toMatchObject([
      {
        projectId: "a",
        status: "error",
        errorType: "NameError",
        errorLine: 3,
        exitMessage: "no x",
      },
    ]);
  });

  test("the latest 200 are kept", async () => {
    const { run, getRecords } = createFixture();

    for (let index = 1; index <= 201; index += 1) {
      await run([DONE], { projectId: `${index}` });
    }

    expect([getRecords().length, getRecords().at(-1).projectId]).toEqual([200, "2"]);
  });
});
