import type { z } from "zod";

/** Returns undefined when `json` is not JSON or does not match `schema`. */
export function parseJson<Value>(json: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

/** Returns the lines of `jsonLines` that match `schema`, and skips the others. */
export function parseJsonLines<Value>(jsonLines: string, schema: z.ZodType<Value>): Value[] {
  return jsonLines
    .split("\n")
    .filter((line) => line !== "")
    .map((line) => parseJson(line, schema))
    .filter((value) => value !== undefined);
}
