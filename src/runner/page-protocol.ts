// A namespace import lets esbuild leave the unused parts of Zod out of the page.
import * as z from "zod";
import { syntaxProblemSchema } from "./syntax-problem-schema";

export const DEFAULT_CPU_TIMEOUT_MS = 30_000;

const dataFileSchema = z.object({ fileName: z.string(), base64: z.string() });

const runRequestSchema = z.object({
  files: z.array(z.object({ fileName: z.string(), content: z.string() })),
  entry: z.string(),
  dataFiles: z.array(dataFileSchema),
  stdinLines: z.array(z.string()).nullable(),
  cpuTimeoutMs: z.number(),
  isTraced: z.boolean(),
});

const failureSchema = z.object({
  errorType: z.string(),
  errorMessage: z.string(),
  errorFile: z.string().nullable(),
  errorLine: z.number().nullable(),
  errorFacts: z.unknown(),
});

export const runEventSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("start") }),
  z.object({
    type: z.literal("text"),
    stream: z.enum(["stdout", "stderr", "drawing", "trace"]),
    text: z.string(),
  }),
  z.object({ type: z.literal("system"), text: z.string() }),
  z.object({ type: z.literal("linesDropped"), lineCount: z.number() }),
  z.object({ type: z.literal("inputRequest"), prompt: z.string(), isSecret: z.boolean() }),
  z.object({
    type: z.literal("dataFiles"),
    /** Every data file to keep. Those that are not in `changedFiles` keep their content. */
    fileNames: z.array(z.string()),
    changedFiles: z.array(dataFileSchema),
    /** The system lines that name the writes that would be lost if the run ended now. */
    warnings: z.array(z.string()),
  }),
  z.object({
    type: z.literal("done"),
    status: z.enum(["finished", "error", "timedOut"]),
    failure: failureSchema.nullable(),
  }),
]);

export const syntaxResultSchema = z.discriminatedUnion("status", [
  z.object({ status: z.literal("checked"), problem: syntaxProblemSchema.nullable() }),
  z.object({ status: z.literal("failed") }),
]);

export const appMessageSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("run"), runId: z.number(), request: runRequestSchema }),
  z.object({ type: z.literal("input"), runId: z.number(), line: z.string().nullable() }),
  z.object({ type: z.literal("stop"), runId: z.number() }),
  /** The app has handled the last `events` message, so the page may send the next. */
  z.object({ type: z.literal("acknowledge"), runId: z.number() }),
  z.object({ type: z.literal("checkSyntax"), checkId: z.number(), source: z.string() }),
]);

export const pageMessageSchema = z.discriminatedUnion("type", [
  /** The page accepts messages; Python may still be starting. */
  z.object({ type: z.literal("listening") }),
  z.object({ type: z.literal("loadFailed") }),
  /** A stopped worker is still running, and only a new page ends it. */
  z.object({ type: z.literal("reloadNeeded") }),
  z.object({ type: z.literal("events"), runId: z.number(), events: z.array(runEventSchema) }),
  z.object({ type: z.literal("syntaxResult"), checkId: z.number(), result: syntaxResultSchema }),
]);

export type RunRequest = z.infer<typeof runRequestSchema>;
export type Failure = z.infer<typeof failureSchema>;
export type RunEvent = z.infer<typeof runEventSchema>;
export type TextEvent = Extract<RunEvent, { type: "text" }>;
export type DataFilesEvent = Extract<RunEvent, { type: "dataFiles" }>;
export type SyntaxResult = z.infer<typeof syntaxResultSchema>;
export type AppMessage = z.infer<typeof appMessageSchema>;
export type PageMessage = z.infer<typeof pageMessageSchema>;
