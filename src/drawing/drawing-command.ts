import { z } from "zod";

const MAX_COORDINATE = 1e9;

const coordinate = z.number().min(-MAX_COORDINATE).max(MAX_COORDINATE);
const length = z.number().positive().max(MAX_COORDINATE);
const index = z.int().nonnegative();
const duration = z.number().nonnegative();
const color = z.string().regex(/^(#[0-9a-f]{6}|none)$/);
/** Alternating x and y coordinates. */
const points = z.array(coordinate);

/** A null colour stands for the turtle's own. */
const polygonSchema = z.object({ points, fill: color.nullable(), outline: color.nullable() });

/**
 * One JSON line from the turtle package. Coordinates are pixels with y pointing down, and `angle`
 * is degrees clockwise from east. A mark is one line, fill, dot, text or stamp; `index` and `count`
 * refer to the marks of one turtle, in the order in which it made them.
 */
export const drawingCommandSchema = z.discriminatedUnion("op", [
  z.object({
    op: z.enum(["move", "line"]),
    turtle: index,
    x: coordinate,
    y: coordinate,
    angle: coordinate,
    ms: duration,
  }),
  z.object({ op: z.literal("pen"), turtle: index, color, fill: color, width: length }),
  z.object({
    op: z.literal("shape"),
    turtle: index,
    polygons: z.array(polygonSchema),
    width: length,
    isVisible: z.boolean(),
  }),
  z.object({ op: z.literal("dot"), turtle: index, size: length, color, ms: duration }),
  z.object({
    op: z.literal("text"),
    turtle: index,
    text: z.string().max(4000),
    anchor: z.enum(["start", "middle", "end"]),
    face: z.enum(["regular", "italic", "semibold", "code"]),
    size: length,
  }),
  z.object({ op: z.literal("stamp"), turtle: index }),
  z.object({ op: z.literal("beginFill"), turtle: index }),
  z.object({ op: z.literal("endFill"), turtle: index, index, points }),
  z.object({ op: z.literal("erase"), turtle: index, index }),
  z.object({ op: z.literal("truncate"), turtle: index, count: index }),
  z.object({ op: z.literal("background"), color: color.startsWith("#") }),
  z.object({ op: z.literal("pause"), ms: duration }),
  z.object({ op: z.literal("rescale"), x: coordinate, y: coordinate }),
  z.object({ op: z.literal("window"), points: points.length(4) }),
  z.object({ op: z.literal("title"), text: z.string().max(400) }),
  z.object({ op: z.literal("limit") }),
]);

export type DrawingCommand = z.infer<typeof drawingCommandSchema>;
export type TurtleCommand = Extract<DrawingCommand, { turtle: number }>;
export type TextCommand = Extract<DrawingCommand, { op: "text" }>;
export type ShapePolygon = z.infer<typeof polygonSchema>;

export const TEXT_LINE_HEIGHT_RATIO = 1.2;

export function getDurationMs(command: DrawingCommand): number {
  return "ms" in command ? command.ms : 0;
}
