import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { parse as parseYaml } from "yaml";
import { z } from "zod";

const ID_PATTERN = /^[a-z0-9]+(-[a-z0-9]+)*$/;

export class ContentError extends Error {
  constructor(filePath: string, problem: string) {
    super(`${path.relative(process.cwd(), filePath)}: ${problem}`);
  }
}

/** Reads a text file and converts it with `parse`. Any failure is reported with the file's path. */
export function parseFile<Value>(filePath: string, parse: (text: string) => Value): Value {
  if (!existsSync(filePath)) {
    throw new ContentError(filePath, "file is missing");
  }
  // TextDecoder removes a byte order mark.
  const text = new TextDecoder().decode(readFileSync(filePath)).replaceAll("\r\n", "\n");
  try {
    return parse(text);
  } catch (error) {
    const problem = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new ContentError(filePath, problem.replace(/^Error: /, ""));
  }
}

export function readTextFile(filePath: string): string {
  return parseFile(filePath, (text) => text);
}

export function readYamlFile<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  return parseFile(filePath, (text) => schema.parse(parseYaml(text)));
}

export function splitFrontMatter<Value>(
  text: string,
  schema: z.ZodType<Value>,
): { metadata: Value; body: string } {
  const [, frontMatter, body] = /^---\n(.*?\n)---\n(.*)$/s.exec(text) ?? [];
  if (frontMatter === undefined || body === undefined) {
    throw new Error("file must start with YAML front matter between two --- lines");
  }
  return { metadata: schema.parse(parseYaml(frontMatter)), body: body.trim() };
}

/** Returns the paths in `directory` in numeric order, or none if the directory does not exist. */
export function listEntryPaths(directory: string): string[] {
  const names = existsSync(directory) ? readdirSync(directory) : [];
  return names
    .filter((name) => !name.startsWith(".") && name !== "__pycache__")
    .sort((left, right) => left.localeCompare(right, "en", { numeric: true }))
    .map((name) => path.join(directory, name));
}

export function validateId(id: string, entryPath: string): string {
  if (!ID_PATTERN.test(id)) {
    throw new ContentError(entryPath, `id "${id}" must be kebab-case`);
  }
  return id;
}

/** Returns the id in a name of the form `NN-id` or `NN-id.md`. */
export function parseNumberedId(entryPath: string): string {
  const [, id] = /^\d+-(.+)$/.exec(path.basename(entryPath, ".md")) ?? [];
  if (id === undefined) {
    throw new ContentError(entryPath, "name must start with a number and a hyphen, as in 01-");
  }
  return validateId(id, entryPath);
}
