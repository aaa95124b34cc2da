import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { CpuTimer } from "./cpu-timer";

function startTimer() {
  const onTimeout = vi.fn();
  const timer = new CpuTimer(30_000, onTimeout);
  timer.resume();
  return { timer, onTimeout };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test("the timeout is reported once, at the limit", () => {
  const { onTimeout } = startTimer();

  vi.advanceTimersByTime(29_900);
  expect(onTimeout).not.toHaveBeenCalled();
  vi.advanceTimersByTime(5000);

  expect(onTimeout).toHaveBeenCalledOnce();
});

test("time accumulates across a pause, which is not counted", () => {
  const { timer, onTimeout } = startTimer();

  vi.advanceTimersByTime(20_000);
  timer.pause();
  vi.advanceTimersByTime(60_000);
  timer.resume();
  vi.advanceTimersByTime(9900);
  expect(onTimeout).not.toHaveBeenCalled();
  vi.advanceTimersByTime(100);

  expect(onTimeout).toHaveBeenCalledOnce();
});

test("excluded time is not counted", () => {
  const { timer, onTimeout } = startTimer();

  timer.excludeTime(10_000);
  vi.advanceTimersByTime(39_900);

  expect(onTimeout).not.toHaveBeenCalled();
});

test("a suspension, in which the clock advances without ticks, is not counted", () => {
  const { onTimeout } = startTimer();
  const readClock = performance.now.bind(performance);

  vi.spyOn(performance, "now").mockImplementation(() => readClock() + 600_000);
  vi.advanceTimersByTime(29_000);

  expect(onTimeout).not.toHaveBeenCalled();
});
