import { z } from "zod";
import { getContentKey, getProjectKey, parseProjectKey, type ContentKind } from "@/storage/keys";
import type { Storage } from "@/storage/storage";
import { projectDetailsSchema, type Project, type ProjectDetails } from "./project";

const storedFileSchema = z.object({ id: z.string(), fileName: z.string() });

/** A project without its file contents, each of which has its own key. */
export const projectRecordSchema = projectDetailsSchema.extend({
  files: z
    .array(storedFileSchema.extend({ isEntry: z.boolean(), cursorLine: z.number() }))
    .refine((files) => files.filter((file) => file.isEntry).length === 1),
  dataFiles: z.array(storedFileSchema),
});

type ProjectRecord = z.infer<typeof projectRecordSchema>;

/** The value that storage holds under each content key, or null when that is unknown. */
export type SavedContents = Map<string, string | null>;

export function getContents(project: Project): Map<string, string> {
  return new Map([
    ...project.files.map(
      ({ id, content }) => [getContentKey(project.id, "source", id), content] as const,
    ),
    ...project.dataFiles.map(
      ({ id, base64 }) => [getContentKey(project.id, "data", id), base64] as const,
    ),
  ]);
}

/** File contents outlive a damaged record. Only the file names and the entry file are lost. */
async function rebuildRecord(
  storage: Storage,
  projectId: string,
  details: ProjectDetails,
): Promise<ProjectRecord> {
  const parsedKeys = (await storage.listKeys()).map(parseProjectKey);
  function listFileIds(kind: ContentKind): string[] {
    return parsedKeys.flatMap((key) =>
      key?.projectId === projectId && key.kind === kind ? [key.fileId] : [],
    );
  }
  const sourceIds = listFileIds("source");
  return {
    ...details,
    files: (sourceIds.length > 0 ? sourceIds : ["recovered"]).map((id, index) => ({
      id,
      fileName: `recovered_${index + 1}.py`,
      isEntry: index === 0,
      cursorLine: 1,
    })),
    dataFiles: listFileIds("data").map((id, index) => ({
      id,
      fileName: `recovered_${index + 1}.dat`,
    })),
  };
}

/** A damaged content reads as empty; storage keeps a copy of it before it is overwritten. */
async function readContents(
  storage: Storage,
  projectId: string,
  kind: ContentKind,
  files: { id: string }[],
): Promise<string[]> {
  const keys = files.map(({ id }) => getContentKey(projectId, kind, id));
  const results = await storage.readMany(keys, z.string());
  return results.map((result, index) => {
    if (result.status === "failed") {
      throw new Error(`Key ${keys[index]} could not be read`);
    }
    return result.status === "found" ? result.value : "";
  });
}

/** Rejects when a key cannot be read. `fallbackDetails` replaces those of a damaged record. */
export async function readProject(
  storage: Storage,
  projectId: string,
  fallbackDetails: ProjectDetails,
): Promise<Project> {
  const result = await storage.read(getProjectKey(projectId), projectRecordSchema);
  if (result.status === "failed") {
    throw new Error(`The record of project ${projectId} could not be read`);
  }
  const record =
    result.status === "found"
      ? result.value
      : await rebuildRecord(storage, projectId, fallbackDetails);
  const sources = await readContents(storage, projectId, "source", record.files);
  const data = await readContents(storage, projectId, "data", record.dataFiles);
  return {
    ...record,
    id: projectId,
    files: record.files.map((file, index) => ({ ...file, content: sources[index] ?? "" })),
    dataFiles: record.dataFiles.map((file, index) => ({ ...file, base64: data[index] ?? "" })),
  };
}

/**
 * Writes the contents that changed, then the record, then removes the contents that it no longer
 * lists. A stored record therefore never refers to a missing key. Updates `savedContents`.
 */
export async function writeProject(
  storage: Storage,
  project: Project,
  savedContents: SavedContents,
): Promise<void> {
  const contents = getContents(project);
  for (const [key, content] of contents) {
    if (savedContents.get(key) !== content) {
      savedContents.set(key, null);
      await storage.write(key, content);
      savedContents.set(key, content);
    }
  }
  // Parsing drops the contents, and proves that the record can be read back.
  await storage.write(getProjectKey(project.id), projectRecordSchema.parse(project));
  for (const key of savedContents.keys()) {
    if (!contents.has(key)) {
      await storage.preserveUnreadable(key);
      await storage.remove(key);
      savedContents.delete(key);
    }
  }
}

/** Removes the record first: a project without a record is deleted, whichever keys remain. */
export async function removeProject(storage: Storage, projectId: string): Promise<void> {
  await storage.remove(getProjectKey(projectId));
  for (const key of await storage.listKeys()) {
    if (parseProjectKey(key)?.projectId === projectId) {
      await storage.remove(key);
    }
  }
}
