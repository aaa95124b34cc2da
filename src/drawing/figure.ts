import type { Cursor } from "./cursor";
import type { TextCommand } from "./drawing-command";

/**
 * One SVG element. `points` alternate between x and y: "lines" has two points for each segment,
 * "fill" has its corners, and the other kinds have their position.
 */
export type Figure = { points: number[] } & (
  | { kind: "lines"; turtle: number; color: string; width: number }
  | { kind: "fill"; color: string }
  | { kind: "dot"; color: string; size: number }
  | { kind: "text"; color: string; command: TextCommand }
  | { kind: "stamp"; cursor: Cursor }
);

export const COORDINATES_PER_SEGMENT = 4;

export function createLineFigure(cursor: Cursor, end: { x: number; y: number }): Figure {
  const points = [cursor.x, cursor.y, end.x, end.y];
  return {
    kind: "lines",
    turtle: cursor.id,
    color: cursor.penColor,
    width: cursor.penWidth,
    points,
  };
}

/** Returns SVG path data in which segments that meet are joined. */
export function formatSegments(points: number[]): string {
  let path = "";
  for (let index = 0; index < points.length; index += COORDINATES_PER_SEGMENT) {
    const [x, y] = [points[index], points[index + 1]];
    const isJoined = index > 0 && x === points[index - 2] && y === points[index - 1];
    path += `${isJoined ? "" : `M${x} ${y}`}L${points[index + 2]} ${points[index + 3]}`;
  }
  return path;
}
