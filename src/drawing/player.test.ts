import { expect, test } from "vitest";
import { createLine, SHOW_TURTLE, toJsonLines } from "@test/drawing-fixtures";
import { appendDrawingCommands } from "./drawing";
import type { DrawingCommand } from "./drawing-command";
import { formatSegments } from "./figure";
import { MAX_ANIMATION_MS, type Picture, Player } from "./player";
import { MAX_FIGURE_COUNT } from "./scene";

const DOT: DrawingCommand = { op: "dot", turtle: 0, size: 4, color: "#ff0000", ms: 0 };

function createDrawing(commands: DrawingCommand[]) {
  return appendDrawingCommands(null, toJsonLines(commands));
}

function getFigures(picture: Picture) {
  return picture.layers.flat().filter((figure) => figure !== null);
}

function playToEnd(commands: DrawingCommand[]) {
  return new Player().seek(createDrawing(commands), Infinity);
}

test("moves the turtle and its line part of the way", () => {
  const drawing = createDrawing([SHOW_TURTLE, createLine(100, 0, 100)]);
  const player = new Player();
  player.advance(drawing, 10);
  const picture = player.advance(drawing, 15);
  expect(picture.partialLine?.points).toEqual([0, 0, 25, 0]);
  expect(picture.cursors).toMatchObject([{ x: 25 }]);
  expect(player.advance(drawing, 75)).toMatchObject({ partialLine: null, commandCount: 2 });
});

test("accelerates a long animation", () => {
  const drawing = createDrawing([createLine(100, 0, 100 * MAX_ANIMATION_MS)]);
  expect(new Player().advance(drawing, MAX_ANIMATION_MS).commandCount).toBe(1);
});

test("does not save up time while it waits for commands", () => {
  const drawing = createDrawing([createLine(10, 0, 10)]);
  const player = new Player();
  player.advance(drawing, 5000);
  const extended = appendDrawingCommands(drawing, toJsonLines([createLine(20, 0, 100)]));
  expect(player.advance(extended, 1).commandCount).toBe(1);
});

test("joins consecutive lines of one pen into one path", () => {
  const gap: DrawingCommand = { op: "move", turtle: 0, x: 7, y: 7, angle: 0, ms: 0 };
  const figures = getFigures(
    playToEnd([createLine(1, 0), createLine(1, 2), gap, createLine(8, 8)]),
  );
  expect(figures.map(({ points }) => formatSegments(points))).toEqual(["M0 0L1 0L1 2M7 7L8 8"]);
});

test("keeps the identity of layers that have not changed", () => {
  const drawing = createDrawing(Array.from({ length: 100 }, () => DOT));
  const player = new Player();
  const earlier = player.seek(drawing, 99).layers;
  const later = player.seek(drawing, 100).layers;
  expect(later.map((layer, index) => layer === earlier[index])).toEqual([true, true, true, false]);
});

test("seeks backwards", () => {
  const drawing = createDrawing([DOT, DOT, DOT]);
  const player = new Player();
  player.seek(drawing, 3);
  expect(getFigures(player.seek(drawing, 1))).toHaveLength(1);
});

test("an erased stamp does not take another turtle's later line with it", () => {
  const picture = playToEnd([
    { op: "stamp", turtle: 0 },
    { op: "erase", turtle: 0, index: 0 },
    createLine(5, 5, 0, 1),
    { op: "truncate", turtle: 0, count: 0 },
  ]);
  expect(getFigures(picture)).toMatchObject([{ kind: "lines", turtle: 1 }]);
});

test("rescales what has been drawn when the world coordinates change", () => {
  const picture = playToEnd([createLine(10, 10), { op: "rescale", x: 2, y: 3 }, createLine(0, 0)]);
  expect(getFigures(picture)[0]?.points).toEqual([0, 0, 20, 30, 20, 30, 0, 0]);
});

test("stops at the figure limit, which cleared figures do not count towards", () => {
  const dots = Array.from({ length: MAX_FIGURE_COUNT - 1 }, () => DOT);
  const cleared = playToEnd([...dots, { op: "truncate", turtle: 0, count: 0 }, DOT, DOT]);
  expect(cleared).toMatchObject({ isFull: false, layers: { length: 1 } });
  expect(playToEnd([...dots, DOT, DOT])).toMatchObject({
    isFull: true,
    commandCount: MAX_FIGURE_COUNT,
  });
});
