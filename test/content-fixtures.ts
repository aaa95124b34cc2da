import type { Category, Challenge, Lesson, Template } from "@/content/content-types";
import type { ProgressEntry } from "@/learn/progress";

export function createCategory(id: string, overrides: Partial<Category> = {}): Category {
  return { id, title: id, order: 1, topic: "", icon: "repeat", ...overrides };
}

export function createLesson(id: string, overrides: Partial<Lesson>): Lesson {
  const empty = { categoryId: "", keywords: [], body: "", codeBlocks: [], blocks: [] };
  return { id, title: id, ...empty, ...overrides };
}

export function createChallenge(id: string, overrides: Partial<Challenge>): Challenge {
  return {
    id,
    categoryId: "",
    title: id,
    difficulty: "easy",
    prompt: "",
    promptBlocks: [],
    starterCode: "",
    solutionCode: "",
    hints: [],
    hintSpans: [],
    tests: [],
    ...overrides,
  };
}

export function createTemplate(id: string, overrides: Partial<Template>): Template {
  return {
    id,
    title: id,
    kind: "other",
    icon: "repeat",
    summary: "",
    description: "",
    files: [],
    sampleRun: { stdin: [], expectedSubstrings: [] },
    ...overrides,
  };
}

/** `day` is the day of January 2026 on which the entry was updated. */
export function createEntry(
  itemId: string,
  { day = 1, ...overrides }: Partial<ProgressEntry> & { day?: number } = {},
): ProgressEntry {
  const updatedAt = new Date(Date.UTC(2026, 0, day)).toISOString();
  return {
    itemId,
    itemType: "challenge",
    state: "viewed",
    lastCode: null,
    updatedAt,
    ...overrides,
  };
}
