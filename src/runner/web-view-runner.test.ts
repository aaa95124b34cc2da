import { afterEach, beforeEach, expect, test, vi } from "vitest";
import type { AppMessage, PageMessage, RunEvent } from "./page-protocol";
import { runToCompletion, type CompletionOptions } from "./run-to-completion";
import { LOAD_FAILED_LINE, PAGE_TERMINATED_LINE } from "./system-lines";
import { START_TIMEOUT_MS, WebViewRunner } from "./web-view-runner";

const START: RunEvent = { type: "start" };
const FINISHED: RunEvent = { type: "done", status: "finished", failure: null };
const INPUT_REQUEST: RunEvent = { type: "inputRequest", prompt: "? ", isSecret: false };

function createHarness({ isListening = true } = {}) {
  const page = { loadCount: 0, messages: [] as AppMessage[] };
  const runner = new WebViewRunner({
    load: () => (page.loadCount += 1),
    postMessage: (message) => page.messages.push(JSON.parse(message)),
  });
  function receive(message: PageMessage) {
    runner.handleMessage(JSON.stringify(message));
  }
  if (isListening) {
    runner.preload();
    receive({ type: "listening" });
  }
  return {
    page,
    runner,
    receive,
    receiveEvents: (events: RunEvent[], runId = 1) => receive({ type: "events", runId, events }),
    listMessageTypes: () => page.messages.map((message) => message.type),
    startRun: (options?: CompletionOptions) =>
      runToCompletion(runner, [{ fileName: "main.py", content: "" }], "main.py", options),
  };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test("a run waits for the page, and has a 30 s CPU timeout", () => {
  const { page, receive, startRun } = createHarness({ isListening: false });

  void startRun();
  expect(page).toEqual({ loadCount: 1, messages: [] });
  receive({ type: "listening" });

  expect(page.messages).toMatchObject([{ type: "run", request: { cpuTimeoutMs: 30_000 } }]);
});

test("a second run is refused while one is active", async () => {
  const { startRun } = createHarness();
  void startRun();

  await expect(startRun()).rejects.toThrow("another run is active");
});

test("each batch of events is acknowledged", () => {
  const { listMessageTypes, receiveEvents, startRun } = createHarness();
  void startRun();

  receiveEvents([START]);

  expect(listMessageTypes()).toEqual(["run", "acknowledge"]);
});

test("late events of a stopped run do not reach the next run", async () => {
  const { runner, receiveEvents, startRun } = createHarness();
  void startRun();
  runner.stop();
  const secondRun = startRun();

  receiveEvents([{ type: "text", stream: "stdout", text: "late" }, FINISHED], 1);
  receiveEvents([START, FINISHED], 2);

  expect(await secondRun).toMatchObject({ status: "finished", stdout: "" });
});

test("an answer that arrives after Stop is not sent", async () => {
  const { runner, listMessageTypes, receiveEvents, startRun } = createHarness();
  void startRun({ stdinProvider: async () => "late" });

  receiveEvents([START, INPUT_REQUEST]);
  runner.stop();
  await vi.runAllTimersAsync();

  expect(listMessageTypes()).toEqual(["run", "acknowledge", "stop"]);
});

test("the duration excludes start-up and time awaiting input", async () => {
  const { receiveEvents, startRun } = createHarness();
  const completion = startRun({
    stdinProvider: () => new Promise((resolve) => setTimeout(resolve, 5000, "")),
  });

  await vi.advanceTimersByTimeAsync(900);
  receiveEvents([START]);
  await vi.advanceTimersByTimeAsync(30);
  receiveEvents([INPUT_REQUEST]);
  await vi.advanceTimersByTimeAsync(5000 + 12);
  receiveEvents([FINISHED]);

  expect((await completion).durationMs).toBe(42);
});

test("a load failure ends the run with a system line, and the next run loads again", async () => {
  const { page, receive, startRun } = createHarness();
  const completion = startRun();

  receive({ type: "loadFailed" });

  expect(await completion).toMatchObject({ status: "error", systemLines: [LOAD_FAILED_LINE] });
  void startRun();
  expect(page.loadCount).toBe(2);
});

test("a page that never answers fails the run and the syntax check", async () => {
  const { runner, startRun } = createHarness({ isListening: false });
  const outcomes = Promise.allSettled([startRun(), runner.checkSyntax("")]);

  await vi.advanceTimersByTimeAsync(START_TIMEOUT_MS);

  expect(await outcomes).toMatchObject([
    { value: { status: "error", systemLines: [LOAD_FAILED_LINE] } },
    { status: "rejected" },
  ]);
});

test("a terminated page ends the run with a system line and is loaded again", async () => {
  const { page, runner, startRun } = createHarness();
  const completion = startRun();

  runner.handleTermination();

  expect(await completion).toMatchObject({ status: "error", systemLines: [PAGE_TERMINATED_LINE] });
  expect(page.loadCount).toBe(2);
});

test("a page that is terminated while it loads is not reloaded in a loop", () => {
  const { page, runner } = createHarness({ isListening: false });
  runner.preload();

  runner.handleTermination();

  expect(page.loadCount).toBe(1);
});

test("a requested reload waits until the active run has ended", () => {
  const { page, receive, receiveEvents, startRun } = createHarness();
  void startRun();

  receive({ type: "reloadNeeded" });
  expect(page.loadCount).toBe(1);
  receiveEvents([START, FINISHED]);

  expect(page.loadCount).toBe(2);
});

test("a syntax check is sent again after a reload", async () => {
  const { runner, receive, listMessageTypes } = createHarness();
  const check = runner.checkSyntax("x = 1");

  receive({ type: "reloadNeeded" });
  receive({ type: "listening" });
  receive({ type: "syntaxResult", checkId: 1, result: { status: "checked", problem: null } });

  expect(listMessageTypes()).toEqual(["checkSyntax", "checkSyntax"]);
  expect(await check).toBeNull();
});
