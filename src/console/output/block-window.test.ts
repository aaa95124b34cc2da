import { expect, test } from "vitest";
import { getBlockWindow } from "./block-window";

const HEIGHTS = Array(100).fill(100);

test("short output is mounted whole", () => {
  expect(getBlockWindow([20, 20], "end", 800)).toMatchObject({ heightBefore: 0, heightAfter: 0 });
});

test("following the end mounts the last two viewports", () => {
  expect(getBlockWindow(HEIGHTS, "end", 500)).toMatchObject({ startIndex: 90, heightAfter: 0 });
});

test("an offset mounts one viewport on each side", () => {
  expect(getBlockWindow(HEIGHTS, 5000, 500)).toEqual({
    startIndex: 45,
    endIndex: 61,
    heightBefore: 4500,
    heightAfter: 3900,
  });
});

test("an offset past cleared output mounts what remains", () => {
  expect(getBlockWindow([20], 5000, 500).startIndex).toBe(0);
});
