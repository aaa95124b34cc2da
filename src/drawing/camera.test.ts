import { expect, test } from "vitest";
import { createLine, toJsonLines } from "@test/drawing-fixtures";
import { fitCamera, moveCamera, NO_MOVE, zoomAbout } from "./camera";
import { appendDrawingCommands } from "./drawing";

// 400 points square inside the margins.
const SIZE = { width: 432, height: 432 };

function fitCommands(commands: unknown[]) {
  return fitCamera(appendDrawingCommands(null, toJsonLines(commands)), SIZE);
}

test("centres the drawing and fits its longer side", () => {
  expect(fitCommands([createLine(799, 100)])).toEqual({ x: 399.5, y: 50, scale: 0.5 });
});

test("leaves out what lies beyond the program's window", () => {
  const window = { op: "window", points: [-200, -200, 200, 200] };
  const commands = [window, createLine(-5000, 0), createLine(5000, 0)];
  expect(fitCommands(commands)).toEqual({ x: 0, y: 0, scale: 1 });
});

test("centres an empty drawing on the origin", () => {
  expect(fitCommands([])).toEqual({ x: 0, y: 0, scale: 2.5 });
});

test("keeps the point under the fingers fixed while zooming", () => {
  const camera = moveCamera({ x: 10, y: 20, scale: 2 }, zoomAbout(NO_MOVE, 4, 80, -40), 1);
  expect([camera.x + 80 / camera.scale, camera.y - 40 / camera.scale]).toEqual([50, 0]);
});

test("limits the zoom relative to the fitted scale", () => {
  const camera = { x: 0, y: 0, scale: 2 };
  expect(moveCamera(camera, { ...NO_MOVE, zoom: 1000 }, 2).scale).toBe(128);
  expect(moveCamera(camera, { ...NO_MOVE, zoom: 0.001 }, 2).scale).toBe(0.5);
});
