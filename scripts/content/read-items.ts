import { existsSync } from "node:fs";
import path from "node:path";
import { z } from "zod";
import {
  type Category,
  type Challenge,
  DIFFICULTIES,
  ENTRY_FILE_NAME,
  type Lesson,
  type Template,
  TEMPLATE_KINDS,
} from "@/content/content-types";
import { ROOT_DIRECTORY } from "../project-paths";
import {
  ContentError,
  listEntryPaths,
  parseFile,
  parseNumberedId,
  readTextFile,
  readYamlFile,
  splitFrontMatter,
  validateId,
} from "./content-files";
import { parseLessonBlocks, parseProseBlocks, parseSpans } from "./parse-markdown";

const ICON_DIRECTORY = path.join(ROOT_DIRECTORY, "node_modules/lucide-react-native/dist/esm/icons");
const MODULE_NAME_PATTERN = /^[A-Za-z_]\w*\.py$/;
const TEMPLATE_METADATA_FILE_NAME = "template.yaml";
const MIN_PROGRAM_COUNT = 2;

const textSchema = z.string().trim().min(1);

const iconSchema = textSchema.refine(
  (name) => existsSync(path.join(ICON_DIRECTORY, `${name}.mjs`)),
  { error: (issue) => `Lucide has no icon named ${JSON.stringify(issue.input)}` },
);

const categorySchema = z.strictObject({
  title: textSchema.max(32),
  topic: textSchema.max(110),
  icon: iconSchema,
});

const lessonSchema = z.strictObject({
  title: textSchema.max(32),
  keywords: z.array(textSchema).min(1),
});

const challengeSchema = z.strictObject({
  title: textSchema.max(32),
  difficulty: z.enum(DIFFICULTIES),
  hints: z.array(textSchema).min(2),
  tests: z.array(z.strictObject({ stdin: z.string(), expectedStdout: z.string() })).min(4),
});

const templateSchema = z.strictObject({
  title: textSchema.max(20),
  kind: z.enum(TEMPLATE_KINDS),
  icon: iconSchema,
  summary: textSchema.max(36),
  description: textSchema,
  sampleRun: z.strictObject({
    stdin: z.array(z.string()),
    expectedSubstrings: z.array(z.string().min(1)).min(1),
  }),
});

export function readCategory(directory: string, order: number): Category {
  const metadata = readYamlFile(path.join(directory, "category.yaml"), categorySchema);
  return { id: parseNumberedId(directory), order, ...metadata };
}

export function readLesson(filePath: string, categoryId: string): Lesson {
  const id = parseNumberedId(filePath);
  return parseFile(filePath, (text) => {
    const { metadata, body } = splitFrontMatter(text, lessonSchema);
    const blocks = parseLessonBlocks(body);
    const codeBlocks = blocks.flatMap((block) => (block.kind === "program" ? [block.code] : []));
    if (codeBlocks.length < MIN_PROGRAM_COUNT) {
      throw new Error(`expected ${MIN_PROGRAM_COUNT} or more "python" fences`);
    }
    return { id, categoryId, ...metadata, body, codeBlocks, blocks };
  });
}

export function readChallenge(directory: string, categoryId: string): Challenge {
  const id = parseNumberedId(directory);
  const task = parseFile(path.join(directory, "challenge.md"), (text) => {
    const { metadata, body } = splitFrontMatter(text, challengeSchema);
    if (body === "") {
      throw new Error("task text is missing after the front matter");
    }
    const hintSpans = metadata.hints.map(parseSpans);
    return { ...metadata, hintSpans, prompt: body, promptBlocks: parseProseBlocks(body) };
  });
  const starterCode = readTextFile(path.join(directory, "starter.py"));
  const solutionCode = readTextFile(path.join(directory, "solution.py"));
  return { id, categoryId, ...task, starterCode, solutionCode };
}

export function readTemplate(directory: string): Template {
  const id = validateId(path.basename(directory), directory);
  const metadata = readYamlFile(path.join(directory, TEMPLATE_METADATA_FILE_NAME), templateSchema);
  const moduleNames = listEntryPaths(directory)
    .map((entryPath) => path.basename(entryPath))
    .filter((name) => name !== TEMPLATE_METADATA_FILE_NAME && name !== ENTRY_FILE_NAME);
  const files = [ENTRY_FILE_NAME, ...moduleNames].map((fileName) => {
    const filePath = path.join(directory, fileName);
    if (!MODULE_NAME_PATTERN.test(fileName)) {
      throw new ContentError(filePath, `file name must match ${MODULE_NAME_PATTERN.source}`);
    }
    return { fileName, content: readTextFile(filePath) };
  });
  return { id, ...metadata, files };
}
