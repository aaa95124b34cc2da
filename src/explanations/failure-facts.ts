import { z } from "zod";

const scalarSchema = z.object({
  type: z.string(),
  /** A shortened `repr`, or "…" for a value that cannot be shown without running user code. */
  preview: z.string(),
  length: z.number().optional(),
  /** The start of a `str`. */
  text: z.string().optional(),
});

const valueSchema = scalarSchema.extend({
  itemTypes: z.array(z.string()).optional(),
  /** The first items of a collection, or the first keys of a `dict`. */
  items: z.array(scalarSchema).optional(),
});

const namedValuesSchema = z.array(valueSchema.extend({ code: z.string() })).default([]);
const namesSchema = z.array(z.string()).default([]);

/** Lines and columns start at 1, and columns count code points. `endColumn` is exclusive. */
const rangeSchema = z.object({
  fileName: z.string(),
  line: z.number(),
  column: z.number(),
  endLine: z.number(),
  endColumn: z.number(),
});

/** The output of `_pynook.failure_facts`, which omits any fact that it could not capture. */
const failureFactsSchema = z.object({
  /** The exception's class and its bases, nearest first. */
  errorTypes: namesSchema,
  syntaxProblem: rangeSchema.extend({ message: z.string() }).optional(),
  /** Project frames, innermost first. */
  frames: z.array(rangeSchema.extend({ functionName: z.string() })).default([]),
  /** The Python module that the innermost project frame called, if the exception began there. */
  libraryModule: z.string().optional(),
  variables: namedValuesSchema,
  /** The side-effect-free expressions of the failing statement. */
  expressions: namedValuesSchema,
  /** The attributes of the object or module in which a name was not found. */
  attributes: namesSchema,
  /** The modules in scope, and `self`, that have the undefined name as an attribute. */
  nameOwners: z.array(z.object({ name: z.string(), memberType: z.string() })).default([]),
  missingKey: valueSchema.optional(),
  directoryEntries: namesSchema,
  /** The first two lines of each file that the program opened for reading. */
  dataFileStarts: z.array(z.array(z.string())).default([]),
  builtinNames: namesSchema,
  standardModules: namesSchema,
});

export type ValueSummary = z.infer<typeof valueSchema>;
export type FailureFacts = z.infer<typeof failureFactsSchema>;

/** Missing or malformed facts read as empty, which leaves the rules that need none. */
export function parseFailureFacts(errorFacts: unknown): FailureFacts {
  return failureFactsSchema.safeParse(errorFacts).data ?? failureFactsSchema.parse({});
}
