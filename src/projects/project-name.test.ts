import { expect, test } from "vitest";
import { createUniqueName, findProjectNameProblem } from "./project-name";

test.each(["a", `  ${"x".repeat(60)}  `, "🐍".repeat(60)])("accepts the name %j", (name) => {
  expect(findProjectNameProblem(name)).toBeNull();
});

test.each([
  ["", "Give your project a name."],
  [" \t ", "Give your project a name."],
  ["x".repeat(61), "A name can have up to 60 characters. This one has 61."],
])("refuses the name %j", (name, expectedMessage) => {
  expect(findProjectNameProblem(name)).toBe(expectedMessage);
});

test.each([
  ["  Calc ", [], "Calc"],
  ["Calc", ["Calc"], "Calc (2)"],
  ["calc", ["Calc", "CALC (2)"], "calc (3)"],
  ["x".repeat(60), ["x".repeat(60)], `${"x".repeat(56)} (2)`],
  ["🐍".repeat(60), ["🐍".repeat(60)], `${"🐍".repeat(56)} (2)`],
  [`${"x".repeat(55)} long`, [`${"x".repeat(55)} long`], `${"x".repeat(55)} (2)`],
  ["x".repeat(70), [], "x".repeat(60)],
  ["", [], "Untitled"],
])("makes %j unique among %j", (name, takenNames, expectedName) => {
  expect(createUniqueName(name, takenNames)).toBe(expectedName);
});

test("a two-digit suffix still fits in 60 characters", () => {
  const names = [];
  for (let index = 0; index < 10; index += 1) {
    names.push(createUniqueName("x".repeat(60), names));
  }
  expect(names.at(-1)).toBe(`${"x".repeat(55)} (10)`);
});
