import { afterEach, beforeEach, expect, test, vi } from "vitest";
import type { RunEvent, TextEvent } from "@/runner/page-protocol";
import { EventQueue, LOSSLESS_OUTPUT_SIZE, MAX_BACKLOG_SIZE, MAX_BATCH_SIZE } from "./event-queue";

const DONE: RunEvent = { type: "done", status: "finished", failure: null };
const THOUSAND_LINES = `${"x".repeat(49)}\n`.repeat(1000);

function createText(text: string, stream: TextEvent["stream"] = "stdout"): RunEvent {
  return { type: "text", stream, text };
}

function createHarness() {
  const batches: RunEvent[][] = [];
  const queue = new EventQueue((events) => batches.push(events));
  // This batch stays unacknowledged, as it does while the app is busy.
  queue.push([{ type: "start" }]);
  function drain() {
    queue.push([DONE]);
    while (batches.at(-1)?.at(-1)?.type !== "done") {
      queue.acknowledge();
    }
    return batches.flat();
  }
  return { batches, queue, drain };
}

function joinText(events: RunEvent[], stream: TextEvent["stream"] = "stdout") {
  return events
    .map((event) => (event.type === "text" && event.stream === stream ? event.text : ""))
    .join("");
}

function pushRepeatedly(queue: EventQueue, text: string, count: number) {
  for (let index = 0; index < count; index++) {
    queue.push([createText(text)]);
  }
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test("output waits for the acknowledgement, and adjacent text is joined", () => {
  const { batches, queue } = createHarness();

  queue.push([createText("a"), createText("b"), createText("c", "stderr")]);
  expect(batches).toHaveLength(1);
  queue.acknowledge();

  expect(batches[1]).toEqual([createText("ab"), createText("c", "stderr")]);
});

test("steady output is sent at most once a frame", () => {
  const { batches, queue } = createHarness();

  for (let elapsedMs = 0; elapsedMs < 160; elapsedMs++) {
    queue.acknowledge();
    queue.push([createText("x")]);
    vi.advanceTimersByTime(1);
  }

  expect(batches.length).toBeLessThanOrEqual(12);
});

test("output below the lossless size is complete, in bounded batches", () => {
  const { batches, queue, drain } = createHarness();
  const count = Math.floor(LOSSLESS_OUTPUT_SIZE / THOUSAND_LINES.length) - 1;

  pushRepeatedly(queue, THOUSAND_LINES, count);

  expect(joinText(drain())).toHaveLength(count * THOUSAND_LINES.length);
  expect(batches.every((batch) => joinText(batch).length <= 2 * MAX_BATCH_SIZE)).toBe(true);
});

test("a flood keeps a bounded backlog and counts the dropped lines", () => {
  const { queue, drain } = createHarness();

  pushRepeatedly(queue, THOUSAND_LINES, 1000);

  const events = drain();
  const keptText = joinText(events);
  expect(keptText.length).toBeLessThan(2 * MAX_BACKLOG_SIZE);
  expect(events[1]).toEqual({ type: "linesDropped", lineCount: 1_000_000 - keptText.length / 50 });
});

test("a flood never drops drawing commands", () => {
  const { queue, drain } = createHarness();

  queue.push([createText("{}\n", "drawing")]);
  pushRepeatedly(queue, THOUSAND_LINES, 1000);

  expect(joinText(drain(), "drawing")).toBe("{}\n");
});

test("unsent data file changes are merged", () => {
  const { queue, drain } = createHarness();
  const [first, second, removed] = ["a", "b", "c"].map((fileName) => ({ fileName, base64: "" }));
  const updated = { fileName: "b", base64: "AA==" };
  const event = { type: "dataFiles", fileNames: ["a", "b"], warnings: [] };

  queue.push([{ ...event, fileNames: ["a", "b", "c"], changedFiles: [first, second, removed] }]);
  queue.push([{ ...event, changedFiles: [updated] }]);

  expect(drain()[1]).toEqual({ ...event, changedFiles: [first, updated] });
});
