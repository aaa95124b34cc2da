import { parseJsonLines } from "@/text/parse-json";
import { type Bounds, EMPTY_BOUNDS, includeCommand, isEmpty, measurePoints } from "./bounds";
import { createCursor, type Cursor, rescaleCursors, updateCursor } from "./cursor";
import { type DrawingCommand, drawingCommandSchema, getDurationMs } from "./drawing-command";

/** Equals the limit in the turtle package, which a program can bypass. */
export const MAX_COMMAND_COUNT = 100_000;

/** Everything that one run has drawn so far. */
export interface Drawing {
  /** The same object in every version of one run's drawing. */
  identity: object;
  commands: DrawingCommand[];
  /** The length of the animation at the speed that the program chose. */
  durationMs: number;
  /** The number of commands up to the last `update()`, or null before the first. */
  updatedCommandCount: number | null;
  /** Covers every mark, including those that were cleared later. */
  markBounds: Bounds;
  /** The window from `setup` or `setworldcoordinates`. */
  windowBounds: Bounds | null;
  /** Each turtle after the last command. */
  cursors: Map<number, Cursor>;
  title: string | null;
  isLimitReached: boolean;
}

/** Returns `drawing` extended by the valid commands in `jsonLines`. Null starts a new drawing. */
export function appendDrawingCommands(drawing: Drawing | null, jsonLines: string): Drawing {
  const previous = drawing ?? createDrawing();
  if (previous.isLimitReached) {
    return previous;
  }
  const parsedCommands = parseJsonLines(jsonLines, drawingCommandSchema);
  const commands = parsedCommands.slice(0, MAX_COMMAND_COUNT - previous.commands.length);
  const next: Drawing = {
    ...previous,
    commands: previous.commands.concat(commands),
    cursors: new Map(previous.cursors),
    isLimitReached: commands.length < parsedCommands.length,
  };
  for (const [index, command] of commands.entries()) {
    measureCommand(next, command);
    if (command.op === "pause") {
      next.updatedCommandCount = previous.commands.length + index + 1;
    }
  }
  return next;
}

function createDrawing(): Drawing {
  return {
    identity: {},
    commands: [],
    durationMs: 0,
    updatedCommandCount: null,
    markBounds: EMPTY_BOUNDS,
    windowBounds: null,
    cursors: new Map(),
    title: null,
    isLimitReached: false,
  };
}

function measureCommand(drawing: Drawing, command: DrawingCommand): void {
  drawing.durationMs += getDurationMs(command);
  if ("turtle" in command) {
    const cursor = drawing.cursors.get(command.turtle) ?? createCursor(command.turtle);
    drawing.markBounds = includeCommand(drawing.markBounds, cursor, command);
    drawing.cursors.set(command.turtle, updateCursor(cursor, command));
  } else if (command.op === "window") {
    drawing.windowBounds = measurePoints(command.points);
  } else if (command.op === "title") {
    drawing.title = command.text;
  } else if (command.op === "limit") {
    drawing.isLimitReached = true;
  } else if (command.op === "rescale") {
    rescaleCursors(drawing.cursors, command.x, command.y);
    drawing.markBounds = rescaleBounds(drawing.markBounds, command.x, command.y);
  }
}

function rescaleBounds(bounds: Bounds, xFactor: number, yFactor: number): Bounds {
  const { left, top, right, bottom } = bounds;
  const corners = [left * xFactor, top * yFactor, right * xFactor, bottom * yFactor];
  return isEmpty(bounds) ? bounds : measurePoints(corners);
}
