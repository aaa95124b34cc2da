import { createCategory, createChallenge, createEntry, createLesson } from "@test/content-fixtures";
import { describe, expect, test } from "vitest";
import { findContinuation, findNextItem, listCourseItems, searchCourse } from "./course";

const items = listCourseItems({
  categories: [
    createCategory("strings", { title: "Strings", topic: "Slice and join text" }),
    createCategory("empty"),
    createCategory("loops", { title: "Loops", topic: "Repeat with for" }),
  ],
  lessons: [
    createLesson("slices", { categoryId: "strings", keywords: ["range"] }),
    createLesson("counting", { categoryId: "loops", title: "Counting with range" }),
    createLesson("while", { categoryId: "loops" }),
  ],
  challenges: [createChallenge("initials", { categoryId: "strings" })],
  templates: [],
});

function viewLesson(id, day) {
  return createEntry(id, { itemType: "lesson", day });
}

test("listCourseItems numbers a category's lessons, then its challenges", () => {
  expect(items.map((item) => `${item.id} ${item.number}/${item.siblingCount}`)).toEqual([
    "slices 1/1",
    "initials 1/1",
    "counting 1/2",
    "while 2/2",
  ]);
});

test("findNextItem crosses categories and ends with the course", () => {
  expect(findNextItem(items, "initials").id).toBe("counting");
  expect(findNextItem(items, "while")).toBeUndefined();
});

describe("findContinuation", () => {
  test.each([
    ["no progress", [], "start", "slices"],
    ["only an unknown id", [createEntry("unknown")], "start", "slices"],
    ["a lesson", [viewLesson("counting", 2), viewLesson("slices", 1)], "continue", "counting"],
    ["a failed attempt", [createEntry("initials", { state: "attempted" })], "continue", "initials"],
    ["a solved challenge", [createEntry("initials", { state: "solved" })], "continue", "counting"],
    ["the last item, with earlier gaps", [viewLesson("while", 1)], "continue", "slices"],
  ])("after %s", (_, progress, kind, id) => {
    expect(findContinuation(items, progress)).toMatchObject({ kind, item: { id } });
  });

  test("reports a complete course", () => {
    const progress = items.map((item) => createEntry(item.id, { state: "solved" }));
    expect(findContinuation(items, progress)).toEqual({ kind: "complete" });
  });
});

test.each([
  ["RANGE", ["counting", "slices"]],
  ["join", ["slices"]],
  ["  range   loops ", ["counting"]],
  ["strings", ["slices", "initials"]],
  [".*", []],
])("searchCourse for %j", (query, expectedIds) => {
  expect(searchCourse(items, query).map((item) => item.id)).toEqual(expectedIds);
});
