import type { ProgramFile } from "@/runner/python-runner";

export interface Span {
  kind: "text" | "strong" | "emphasis" | "code";
  text: string;
}

export type ProseBlock =
  | { kind: "paragraph" | "heading" | "tip"; spans: Span[] }
  | { kind: "list"; isOrdered: boolean; items: Span[][] }
  | { kind: "sample"; text: string };

export interface ProgramBlock {
  kind: "program";
  code: string;
  /** The answers that the content tests give to the program's `input()` calls. */
  stdin: string[];
  /** The exception class that the program demonstrates, or null if it should finish. */
  raises: string | null;
}

export type LessonBlock = ProseBlock | ProgramBlock;

export interface Category {
  id: string;
  title: string;
  order: number;
  topic: string;
  icon: string;
}

export interface Lesson {
  id: string;
  categoryId: string;
  title: string;
  keywords: string[];
  /** The Markdown source. */
  body: string;
  codeBlocks: string[];
  /** `body`, parsed at build time so that the app bundles no Markdown parser. */
  blocks: LessonBlock[];
}

export interface ChallengeTest {
  stdin: string;
  expectedStdout: string;
}

export const DIFFICULTIES = ["easy", "medium", "hard"] as const;

export interface Challenge {
  id: string;
  categoryId: string;
  title: string;
  difficulty: (typeof DIFFICULTIES)[number];
  /** The Markdown source of the task. */
  prompt: string;
  promptBlocks: ProseBlock[];
  starterCode: string;
  solutionCode: string;
  hints: string[];
  /** Each element of `hints`, parsed. */
  hintSpans: Span[][];
  /** The first test is shown as the example. */
  tests: ChallengeTest[];
}

export const TEMPLATE_KINDS = ["calculator", "converter", "utility", "game", "other"] as const;

export type TemplateKind = (typeof TEMPLATE_KINDS)[number];

export interface Template {
  id: string;
  title: string;
  kind: TemplateKind;
  icon: string;
  summary: string;
  description: string;
  /** The entry file is first. */
  files: ProgramFile[];
  /** The run that the content tests perform. */
  sampleRun: { stdin: string[]; expectedSubstrings: string[] };
}

/** The shape of generated/content.json. Lessons and challenges are in course order. */
export interface Content {
  categories: Category[];
  lessons: Lesson[];
  challenges: Challenge[];
  templates: Template[];
}

export const ENTRY_FILE_NAME = "main.py";
