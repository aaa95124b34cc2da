import * as z from "zod";
import { syntaxProblemSchema } from "@/runner/syntax-problem-schema";

const commandSchema = z.enum([
  "indent",
  "dedent",
  "undo",
  "redo",
  "toggleComment",
  "cursorLeft",
  "cursorRight",
  "cursorUp",
  "cursorDown",
  "focus",
  "blur",
]);

const searchCommandSchema = z.enum(["findNext", "findPrevious", "replaceNext", "replaceAll"]);

const settingsSchema = z.object({
  fontSize: z.number(),
  tabWidth: z.number(),
  wrapsLines: z.boolean(),
  maxContentBytes: z.number(),
});

const searchSchema = z.object({
  text: z.string(),
  replacement: z.string(),
  isCaseSensitive: z.boolean(),
});

const matchesSchema = z.object({
  count: z.number(),
  /** The number of the selected match, starting at 1. Null when the selection is not a match. */
  selectedNumber: z.number().nullable(),
});

/** `from` and `to` are UTF-16 offsets into the content before the edit. */
const changeSchema = z.object({ from: z.number(), to: z.number(), text: z.string() });

export const appMessageSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("configure"), settings: settingsSchema }),
  // Creates the document, or replaces its content as one undo step that is not reported as an edit.
  z.object({
    type: z.literal("setDocument"),
    documentId: z.string(),
    revision: z.number(),
    content: z.string(),
    cursorLine: z.number(),
  }),
  z.object({ type: z.literal("showDocument"), documentId: z.string() }),
  z.object({ type: z.literal("goToLine"), line: z.number() }),
  z.object({ type: z.literal("insert"), text: z.string() }),
  z.object({ type: z.literal("command"), command: commandSchema }),
  z.object({ type: z.literal("search"), search: searchSchema.nullable() }),
  z.object({ type: z.literal("searchCommand"), command: searchCommandSchema }),
  z.object({ type: z.literal("flush"), requestId: z.number() }),
  z.object({
    type: z.literal("syntaxChecked"),
    requestId: z.number(),
    problem: syntaxProblemSchema.nullable(),
  }),
]);

export const pageMessageSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("ready") }),
  // `revision` is that of the last `setDocument`. `changes` are in ascending order.
  z.object({
    type: z.literal("edit"),
    documentId: z.string(),
    revision: z.number(),
    changes: z.array(changeSchema),
  }),
  z.object({ type: z.literal("cursorMoved"), documentId: z.string(), line: z.number() }),
  z.object({ type: z.literal("sizeLimitReached") }),
  z.object({ type: z.literal("checkSyntax"), documentId: z.string(), requestId: z.number() }),
  z.object({ type: z.literal("matches"), matches: matchesSchema }),
  z.object({ type: z.literal("shortcut"), action: z.enum(["run", "find", "save"]) }),
  // Messages are delivered in order, so every earlier edit precedes this reply.
  z.object({ type: z.literal("flushed"), requestId: z.number() }),
]);

export type AppMessage = z.infer<typeof appMessageSchema>;
export type PageMessage = z.infer<typeof pageMessageSchema>;
export type EditorCommand = z.infer<typeof commandSchema>;
export type EditorSettings = z.infer<typeof settingsSchema>;
export type Search = z.infer<typeof searchSchema>;
export type SearchCommand = z.infer<typeof searchCommandSchema>;
export type SearchMatches = z.infer<typeof matchesSchema>;
export type TextChange = z.infer<typeof changeSchema>;
export type ShortcutAction = Extract<PageMessage, { type: "shortcut" }>["action"];
