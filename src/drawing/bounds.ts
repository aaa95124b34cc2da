import type { Cursor } from "./cursor";
import { TEXT_LINE_HEIGHT_RATIO, type TextCommand, type TurtleCommand } from "./drawing-command";

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const EMPTY_BOUNDS: Bounds = {
  left: Infinity,
  top: Infinity,
  right: -Infinity,
  bottom: -Infinity,
};

const CHARACTER_WIDTH_RATIO = 0.62;
const ANCHOR_OFFSETS = { start: 0, middle: 0.5, end: 1 };

export function isEmpty(bounds: Bounds): boolean {
  return bounds.left > bounds.right || bounds.top > bounds.bottom;
}

export function intersectBounds(first: Bounds, second: Bounds): Bounds {
  return {
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  };
}

/** Returns the bounds of `points`, which alternate between x and y. */
export function measurePoints(points: number[], bounds = EMPTY_BOUNDS): Bounds {
  let result = bounds;
  for (let index = 0; index + 1 < points.length; index += 2) {
    result = includeCircle(result, { x: points[index] ?? 0, y: points[index + 1] ?? 0 }, 0);
  }
  return result;
}

/** Extends `bounds` by what `command` shows when it is applied to `cursor`. */
export function includeCommand(bounds: Bounds, cursor: Cursor, command: TurtleCommand): Bounds {
  switch (command.op) {
    case "line": {
      const radius = cursor.penWidth / 2;
      return includeCircle(includeCircle(bounds, cursor, radius), command, radius);
    }
    case "move":
      // An animated turtle is worth seeing even where it draws nothing.
      return cursor.isVisible && command.ms > 0 ? includeCircle(bounds, command, 0) : bounds;
    case "dot":
      return includeCircle(bounds, cursor, command.size / 2);
    case "stamp":
      return includeShape(bounds, cursor);
    case "text":
      return includeText(bounds, cursor, command);
    case "endFill":
      return measurePoints(command.points, bounds);
    default:
      return bounds;
  }
}

export function includeShape(bounds: Bounds, cursor: Cursor): Bounds {
  const radians = (cursor.angle * Math.PI) / 180;
  const [cosine, sine] = [Math.cos(radians), Math.sin(radians)];
  let result = bounds;
  for (const { points } of cursor.polygons) {
    for (let index = 0; index + 1 < points.length; index += 2) {
      const [x, y] = [points[index] ?? 0, points[index + 1] ?? 0];
      const corner = { x: cursor.x + x * cosine - y * sine, y: cursor.y + x * sine + y * cosine };
      result = includeCircle(result, corner, cursor.outlineWidth / 2);
    }
  }
  return result;
}

function includeText(bounds: Bounds, { x, y }: Cursor, command: TextCommand): Bounds {
  const lines = command.text.split("\n");
  const characterCount = Math.max(...lines.map((line) => line.length));
  const width = characterCount * command.size * CHARACTER_WIDTH_RATIO;
  const left = x - width * ANCHOR_OFFSETS[command.anchor];
  const top = y - lines.length * command.size * TEXT_LINE_HEIGHT_RATIO;
  return measurePoints([left, top, left + width, y], bounds);
}

function includeCircle(bounds: Bounds, { x, y }: { x: number; y: number }, radius: number): Bounds {
  return {
    left: Math.min(bounds.left, x - radius),
    top: Math.min(bounds.top, y - radius),
    right: Math.max(bounds.right, x + radius),
    bottom: Math.max(bounds.bottom, y + radius),
  };
}
