import { expect, test } from "vitest";
import { createLine, toJsonLines } from "@test/drawing-fixtures";
import { appendDrawingCommands, MAX_COMMAND_COUNT } from "./drawing";

test("extends a drawing without changing its earlier version", () => {
  const first = appendDrawingCommands(null, toJsonLines([createLine(10, 0, 5)]));
  const second = appendDrawingCommands(first, toJsonLines([createLine(10, 20, 7)]));
  expect(first).toMatchObject({ commands: { length: 1 }, durationMs: 5 });
  expect(first.cursors.get(0)?.y).toBe(0);
  expect(second).toMatchObject({ commands: { length: 2 }, durationMs: 12 });
  expect(second.identity).toBe(first.identity);
});

test("skips lines that are not valid commands", () => {
  const invalidLines = toJsonLines([
    null,
    { op: "explode" },
    { ...createLine(0, 0), x: "1" },
    createLine(1e300, 0),
    createLine(0, 0, -1),
    { op: "background", color: "url(#pattern)" },
  ]);
  const jsonLines = `not json\n${invalidLines}${toJsonLines([createLine(1, 2)])}`;
  expect(appendDrawingCommands(null, jsonLines).commands).toEqual([createLine(1, 2)]);
});

test("keeps no command beyond the limit", () => {
  const jsonLines = toJsonLines([{ op: "pause", ms: 0 }]).repeat(MAX_COMMAND_COUNT + 1);
  const drawing = appendDrawingCommands(null, jsonLines);
  expect(drawing).toMatchObject({ commands: { length: MAX_COMMAND_COUNT }, isLimitReached: true });
  expect(appendDrawingCommands(drawing, toJsonLines([createLine(1, 1)]))).toBe(drawing);
});

function measureMarks(commands: unknown[]) {
  return appendDrawingCommands(null, toJsonLines(commands)).markBounds;
}

test("measures a line with its width", () => {
  const pen = { op: "pen", turtle: 0, color: "#000000", fill: "none", width: 10 };

  expect(measureMarks([pen, createLine(100, 0)])).toEqual({
    left: -5,
    top: -5,
    right: 105,
    bottom: 5,
  });
});

test("does not measure the moves of a hidden turtle", () => {
  const commands = [
    { op: "move", turtle: 0, x: 100, y: 100, angle: 0, ms: 10 },
    createLine(200, 100),
    { op: "move", turtle: 0, x: -900, y: 0, angle: 0, ms: 10 },
  ];

  expect(measureMarks(commands)).toEqual({ left: 99.5, top: 99.5, right: 200.5, bottom: 100.5 });
});
