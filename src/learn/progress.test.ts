import { createEntry } from "@test/content-fixtures";
import { describe, expect, test } from "vitest";
import { applyActivity, getCompletedIds, mergeProgress } from "./progress";

describe("applyActivity", () => {
  test("keeps a challenge solved after a failed attempt", () => {
    const progress = [createEntry("sum", { state: "solved" })];
    const attempt = createEntry("sum", { state: "attempted", lastCode: "broken", day: 2 });
    expect(applyActivity(progress, attempt)).toEqual([{ ...attempt, state: "solved" }]);
  });

  test.each([
    { lastCode: undefined, expected: "draft" },
    { lastCode: "", expected: "" },
    { lastCode: null, expected: null },
  ])("stores $expected when lastCode is $lastCode", ({ lastCode, expected }) => {
    const progress = [createEntry("sum", { lastCode: "draft" })];
    const [entry] = applyActivity(progress, { ...createEntry("sum"), lastCode });
    expect(entry.lastCode).toBe(expected);
  });
});

describe("mergeProgress", () => {
  test("keeps the entries of both sides", () => {
    const merged = mergeProgress([createEntry("first")], [createEntry("second")]);
    expect(merged).toEqual([createEntry("first"), createEntry("second")]);
  });

  test("keeps the furthest state, even from the older entry", () => {
    const solved = [createEntry("sum", { state: "solved", day: 1 })];
    const viewed = [createEntry("sum", { state: "viewed", day: 2 })];
    const expected = [createEntry("sum", { state: "solved", day: 2 })];
    expect(mergeProgress(solved, viewed)).toEqual(expected);
    expect(mergeProgress(viewed, solved)).toEqual(expected);
  });

  test("restores code only where this device has none", () => {
    const current = [createEntry("edited", { lastCode: "device" }), createEntry("opened")];
    const restored = ["edited", "opened"].map((id) =>
      createEntry(id, { lastCode: "backup", day: 2 }),
    );
    const codes = mergeProgress(current, restored).map((entry) => entry.lastCode);
    expect(codes).toEqual(["device", "backup"]);
  });
});

test("getCompletedIds counts viewed lessons and solved challenges", () => {
  const progress = [
    createEntry("lesson", { itemType: "lesson" }),
    createEntry("viewed"),
    createEntry("attempted", { state: "attempted" }),
    createEntry("solved", { state: "solved" }),
  ];
  expect([...getCompletedIds(progress)]).toEqual(["lesson", "solved"]);
});
