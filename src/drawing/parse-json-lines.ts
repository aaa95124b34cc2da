import type { z } from "zod";

/** Returns the lines of `jsonLines` that match `schema`. A program can write any text there. */
export function parseJsonLines<Value>(jsonLines: string, schema: z.ZodType<Value>): Value[] {
  const values: Value[] = [];
  for (const line of jsonLines.split("\n")) {
    const result = line === "" ? null : schema.safeParse(parseJson(line));
    if (result?.success) {
      values.push(result.data);
    }
  }
  return values;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
