import type { DrawingCommand } from "@/drawing/drawing-command";

export const SHOW_TURTLE: DrawingCommand = {
  op: "shape",
  turtle: 0,
  polygons: [{ points: [0, 0, -9, -5, -9, 5], fill: null, outline: null }],
  width: 1,
  isVisible: true,
};

export function createLine(x: number, y: number, ms = 0, turtle = 0): DrawingCommand {
  return { op: "line", turtle, x, y, angle: 0, ms };
}

export function toJsonLines(values: unknown[]) {
  return values.map((value) => `${JSON.stringify(value)}\n`).join("");
}
