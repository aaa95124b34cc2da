import fc from "fast-check";
import { expect, test } from "vitest";
import { Journal, MAX_RECORDING_LENGTH, ReplayDivergence } from "./journal";

test("every replay repeats the earlier clock readings, then records new ones", () => {
  const segments = fc.array(fc.array(fc.integer({ min: 0, max: 2 })));
  fc.assert(
    fc.property(segments, (liveSegments) => {
      const journal = new Journal();
      const recorded: number[] = [];
      for (const liveValues of liveSegments) {
        expect(recorded.map(() => journal.times.next(() => -1))).toEqual(recorded);
        expect(liveValues.map((value) => journal.times.next(() => value))).toEqual(liveValues);
        recorded.push(...liveValues);
        journal.rewindWithAnswer("");
      }
    }),
    { seed: 1 },
  );
});

test("an answer is replayed after the same output", () => {
  const journal = new Journal();
  journal.hashOutput(Uint8Array.of(1, 2));
  journal.rewindWithAnswer("yes");

  journal.hashOutput(Uint8Array.of(1));
  journal.hashOutput(Uint8Array.of(2));

  expect([journal.replayAnswer(), journal.isReplaying()]).toEqual(["yes", false]);
});

test("different output before an answer is a divergence", () => {
  const journal = new Journal();
  journal.hashOutput(Uint8Array.of(1));
  journal.rewindWithAnswer("yes");

  journal.hashOutput(Uint8Array.of(2));

  expect(() => journal.replayAnswer()).toThrow(ReplayDivergence);
});

test("a recording that exceeded its limit is never replayed", () => {
  const journal = new Journal();
  for (let value = 0; value <= MAX_RECORDING_LENGTH; value++) {
    journal.times.next(() => value);
  }

  expect(() => journal.rewindWithAnswer("")).toThrow(ReplayDivergence);
});
