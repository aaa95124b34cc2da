import { z } from "zod";

const id = z.int().nonnegative();
const text = z.string();

const formSchema = z.enum(["list", "tuple", "set", "dict", "object"]);

/** `[typeName, text]`, or `[typeName, form, length, childIds]` for a value that has children. */
const valueEntrySchema = z.union([
  z.tuple([text, text]),
  z.tuple([text, formSchema, z.int().nonnegative(), z.array(id).max(200)]),
]);

/**
 * One step from the tracer. Values and frames are sent once, and are numbered from 0 in the order
 * in which they arrive.
 */
export const traceLineSchema = z.tuple([
  z.enum(["line", "return", "yield", "raise", "end", "limit"]),
  // The number of project frames, including those that the stack omits.
  z.int().positive(),
  // The stack as `[frameId, line]`: the innermost frames first, and the outermost frame last.
  z
    .array(z.tuple([id, z.int()]))
    .min(1)
    .max(10),
  // The frame id of the module whose globals the innermost frame uses.
  id.nullable(),
  // Changed variables as `[frameId, name, valueId]`. A null value id means deleted.
  z.array(z.tuple([id, text, id.nullable()])),
  // New values.
  z.array(valueEntrySchema),
  // New frames as `[kind, name, fileName]`.
  z.array(z.tuple([z.enum(["module", "class", "function"]), text, text])),
  // The value id of a "return" or "yield", or the text of a "raise".
  z.union([z.null(), id, text]),
]);

export type TraceLine = z.infer<typeof traceLineSchema>;
export type ValueEntry = z.infer<typeof valueEntrySchema>;
export type ValueForm = z.infer<typeof formSchema>;
