import { existsSync } from "node:fs";
import path from "node:path";
import type { Content } from "@/content/content-types";
import { ROOT_DIRECTORY } from "../project-paths";
import { ContentError, listEntryPaths, readTextFile } from "./content-files";
import { readCategory, readChallenge, readLesson, readTemplate } from "./read-items";

export const CONTENT_DIRECTORY = path.join(ROOT_DIRECTORY, "content");
export const RELEASED_IDS_FILE_NAME = "released-ids.txt";

/** The ids to which a learner's stored progress can refer. */
export function listItemIds({ lessons, challenges }: Content): string[] {
  return [...lessons, ...challenges].map((item) => item.id);
}

function findRemovedIds(content: Content, contentDirectory: string): ContentError[] {
  const filePath = path.join(contentDirectory, RELEASED_IDS_FILE_NAME);
  const releasedIds = existsSync(filePath) ? (readTextFile(filePath).match(/\S+/g) ?? []) : [];
  const itemIds = new Set(listItemIds(content));
  return releasedIds
    .filter((id) => !itemIds.has(id))
    .map((id) => new ContentError(filePath, `released id "${id}" has no lesson or challenge`));
}

/** Reads and validates everything in `contentDirectory`. Throws one error for all faulty files. */
export function readContent(contentDirectory: string): Content {
  const errors: ContentError[] = [];

  /** Reads each entry of `directory`. `pathsById` is the namespace in which ids must be unique. */
  function readEntries<Item extends { id: string }>(
    directory: string,
    pathsById: Map<string, string>,
    readEntry: (entryPath: string, index: number) => Item,
  ): Item[] {
    return listEntryPaths(directory).flatMap((entryPath, index) => {
      try {
        const item = readEntry(entryPath, index);
        const earlierPath = pathsById.get(item.id);
        if (earlierPath !== undefined) {
          const relativePath = path.relative(contentDirectory, earlierPath);
          throw new ContentError(entryPath, `id "${item.id}" is already used by ${relativePath}`);
        }
        pathsById.set(item.id, entryPath);
        return [item];
      } catch (error) {
        if (!(error instanceof ContentError)) {
          throw error;
        }
        errors.push(error);
        return [];
      }
    });
  }

  const categoryPaths = new Map<string, string>();
  const itemPaths = new Map<string, string>();
  const categories = readEntries(
    path.join(contentDirectory, "course"),
    categoryPaths,
    (directory, index) => readCategory(directory, index + 1),
  );
  const lessons = [...categoryPaths].flatMap(([categoryId, directory]) =>
    readEntries(path.join(directory, "lessons"), itemPaths, (entryPath) =>
      readLesson(entryPath, categoryId),
    ),
  );
  const challenges = [...categoryPaths].flatMap(([categoryId, directory]) =>
    readEntries(path.join(directory, "challenges"), itemPaths, (entryPath) =>
      readChallenge(entryPath, categoryId),
    ),
  );
  const templates = readEntries(path.join(contentDirectory, "templates"), new Map(), readTemplate);
  const content = { categories, lessons, challenges, templates };

  // An item that failed to parse would also be reported as removed.
  const problems = errors.length > 0 ? errors : findRemovedIds(content, contentDirectory);
  if (problems.length > 0) {
    throw new Error(["Invalid content", ...problems.map((error) => error.message)].join("\n\n"));
  }
  return content;
}
