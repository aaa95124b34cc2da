import type { ShapePolygon, TurtleCommand } from "./drawing-command";

/** One turtle as it appears on the canvas. */
export interface Cursor {
  id: number;
  x: number;
  y: number;
  angle: number;
  penColor: string;
  fillColor: string;
  penWidth: number;
  polygons: ShapePolygon[];
  outlineWidth: number;
  isVisible: boolean;
}

export function createCursor(id: number): Cursor {
  return {
    id,
    x: 0,
    y: 0,
    angle: 0,
    penColor: "#000000",
    fillColor: "#000000",
    penWidth: 1,
    polygons: [],
    outlineWidth: 1,
    isVisible: false,
  };
}

/** Returns `cursor` as it is after `command`. */
export function updateCursor(cursor: Cursor, command: TurtleCommand): Cursor {
  switch (command.op) {
    case "move":
    case "line":
      return { ...cursor, x: command.x, y: command.y, angle: command.angle };
    case "pen":
      return {
        ...cursor,
        penColor: command.color,
        fillColor: command.fill,
        penWidth: command.width,
      };
    case "shape":
      return {
        ...cursor,
        polygons: command.polygons,
        outlineWidth: command.width,
        isVisible: command.isVisible,
      };
    default:
      return cursor;
  }
}

export function rescaleCursors(
  cursors: Map<number, Cursor>,
  xFactor: number,
  yFactor: number,
): void {
  for (const [id, cursor] of cursors) {
    cursors.set(id, { ...cursor, x: cursor.x * xFactor, y: cursor.y * yFactor });
  }
}
