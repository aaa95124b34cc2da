import { expect, test } from "vitest";
import type { Frame } from "./trace";
import type { ValueEntry } from "./trace-line";
import { createValue, type TraceValue, UNKNOWN_VALUE } from "./trace-value";
import { describeRow, listVariableRows } from "./variable-rows";

const SCALARS: ValueEntry[] = [
  ["int", "1"],
  ["int", "2"],
  ["str", "'a'"],
  ["str", "'b'"],
];
const scalars = SCALARS.map((entry) => createValue(entry, []));
const CHANGE_STEP_INDEX = 5;

function describeRows(
  entry: ValueEntry,
  previousEntry: ValueEntry | null,
  stepIndex = CHANGE_STEP_INDEX,
) {
  const previousValue: TraceValue | null = previousEntry && createValue(previousEntry, scalars);
  const value = createValue(entry, scalars);
  const variables = [{ name: "x", value, previousValue, changeStepIndex: CHANGE_STEP_INDEX }];
  const frame: Frame = { id: 0, kind: "function", name: "f", fileName: "main.py", variables };
  const rows = listVariableRows(frame, stepIndex, new Set(["main.py/f/x"]));
  return rows.map((row) => (row.kind === "value" ? describeRow(row) : `${row.count} more`));
}

test("marks a change only at the step that made it", () => {
  expect(describeRows(["int", "14"], ["int", "4"])).toEqual(["x is 14, int, changed from 4"]);
  expect(describeRows(["int", "14"], ["int", "4"], 6)).toEqual(["x is 14, int"]);
});

test("marks a variable without a previous value as new", () => {
  expect(describeRows(["int", "14"], null)).toEqual(["x is 14, int, new"]);
});

test("marks the changed and new items of a list", () => {
  expect(
    describeRows(["list", "list", 3, [0, 1, 1]], ["list", "list", 2, [0, 0]]).slice(1),
  ).toEqual(["[0] is 1, int", "[1] is 2, int, changed from 1", "[2] is 2, int, new"]);
});

test("matches dictionary items by key, not by position", () => {
  const rows = describeRows(["dict", "dict", 1, [3, 1]], ["dict", "dict", 2, [2, 0, 3, 1]]);
  expect(rows).toEqual(["x is {'b': 2}, dict, changed from {'a': 1, 'b': 2}", "'b' is 2, int"]);
});

test("names an object's attributes without quotes", () => {
  const rows = describeRows(["Dog", "object", 1, [2, 0]], null, 6);
  expect(rows).toEqual(["x is Dog(a=1), Dog", "a is 1, int"]);
});

test("counts the items that the tracer left out", () => {
  const rows = describeRows(["list", "list", 500, [0]], null, 6);
  expect(rows).toEqual(["x is [1, …], list", "[0] is 1, int", "499 more"]);
});

test("an unknown child id cannot make a value contain itself", () => {
  const value = createValue(["list", "list", 1, [scalars.length]], scalars);
  expect(value).toMatchObject({ items: [{ value: UNKNOWN_VALUE }] });
});
