import { expect, test } from "vitest";
import { createLine, SHOW_TURTLE, toJsonLines } from "@test/drawing-fixtures";
import { appendDrawingCommands } from "./drawing";
import type { DrawingCommand } from "./drawing-command";
import { formatSegments } from "./figure";
import { type Picture, Player } from "./player";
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

test("starts an hour's animation at its own speed, and ends it within 20 s", () => {
  const drawing = createDrawing([createLine(3600, 0, 3_600_000)]);
  const player = new Player();
  const pictures = Array.from({ length: 200 }, () => player.advance(drawing, 100));
  expect(pictures[19]?.partialLine?.points[2]).toBeCloseTo(2);
  expect(pictures.at(-1)?.commandCount).toBe(1);
});

test("waits briefly for the rest of a frame after update()", () => {
  const clear: DrawingCommand = { op: "truncate", turtle: 0, count: 0 };
  const drawing = createDrawing([DOT, { op: "pause", ms: 16 }, clear]);
  const player = new Player();
  expect(getFigures(player.advance(drawing, 50))).toHaveLength(1);
  expect(getFigures(player.advance(drawing, 500))).toHaveLength(0);
});

test("draws a retraced line once, and keeps it when the retracing is undone", () => {
  const thereAndBack = [createLine(9, 0), createLine(0, 0)];
  const undo: DrawingCommand = { op: "truncate", turtle: 0, count: 3 };
  const figures = getFigures(playToEnd([...thereAndBack, ...thereAndBack, undo]));
  expect(figures).toMatchObject([{ points: [0, 0, 9, 0, 9, 0, 0, 0] }]);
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

test("stops at the figure limit", () => {
  const picture = playToEnd(Array(MAX_FIGURE_COUNT + 1).fill(DOT));

  expect(picture).toMatchObject({ isFull: true, commandCount: MAX_FIGURE_COUNT });
});

test("cleared figures do not count towards the figure limit", () => {
  const dots = Array(MAX_FIGURE_COUNT - 1).fill(DOT);

  const picture = playToEnd([...dots, { op: "truncate", turtle: 0, count: 0 }, DOT, DOT]);

  expect(picture).toMatchObject({ isFull: false, layers: { length: 1 } });
});
