import * as z from "zod";
import type { SyntaxProblem } from "./python-runner";

/** Crosses both bridges: from the Python page to the app, and from the app to the editor page. */
export const syntaxProblemSchema: z.ZodType<SyntaxProblem> = z.object({
  message: z.string(),
  line: z.number(),
  column: z.number(),
  endLine: z.number(),
  endColumn: z.number(),
});
