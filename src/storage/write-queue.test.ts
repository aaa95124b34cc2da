import { beforeEach, expect, test, vi } from "vitest";
import { createWriteQueue } from "./write-queue";

beforeEach(() => void vi.useFakeTimers());

test("runs the latest task for an id after 1 s without another", async () => {
  const queue = createWriteQueue(vi.fn());
  const values = [];
  queue.schedule("key", async () => void values.push("first"));
  await vi.advanceTimersByTimeAsync(900);
  queue.schedule("key", async () => void values.push("second"));
  await vi.advanceTimersByTimeAsync(999);
  expect(values).toEqual([]);
  await vi.advanceTimersByTimeAsync(1);
  expect(values).toEqual(["second"]);
});

test("writes within 10 s when edits never pause", async () => {
  const queue = createWriteQueue(vi.fn());
  const task = vi.fn(async () => {});
  for (let index = 0; index < 20; index += 1) {
    queue.schedule("key", task);
    await vi.advanceTimersByTimeAsync(500);
  }
  expect(task).toHaveBeenCalledTimes(1);
});

test("flush also runs a task that is scheduled while it is writing", async () => {
  const queue = createWriteQueue(vi.fn());
  const laterTask = vi.fn(async () => {});
  queue.schedule("key", async () => queue.schedule("key", laterTask));
  await queue.flush();
  expect(laterTask).toHaveBeenCalledTimes(1);
});

test("a failed task does not block the others", async () => {
  const queue = createWriteQueue(vi.fn());
  const otherTask = vi.fn(async () => {});
  queue.schedule("failing", () => Promise.reject(new Error("disk is full")));
  queue.schedule("other", otherTask);
  await queue.flush();
  expect(otherTask).toHaveBeenCalledTimes(1);
});

test("retries a failed task until it succeeds, and reports the failure once", async () => {
  const onFailure = vi.fn();
  const queue = createWriteQueue(onFailure);
  const error = new Error("disk is full");
  const task = vi.fn().mockRejectedValueOnce(error).mockRejectedValueOnce(error);
  queue.schedule("key", task.mockResolvedValue(undefined));
  await vi.advanceTimersByTimeAsync(60_000);
  expect(task).toHaveBeenCalledTimes(3);
  expect(onFailure).toHaveBeenCalledTimes(1);
});

test("a task that replaces a failing one while it runs is not replaced by the retry", async () => {
  const queue = createWriteQueue(vi.fn());
  const failingTask = vi.fn(async () => {
    queue.schedule("key", async () => {});
    throw new Error("disk is full");
  });
  queue.schedule("key", failingTask);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(failingTask).toHaveBeenCalledTimes(1);
});
