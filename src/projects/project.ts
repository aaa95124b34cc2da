import { z } from "zod";
import type { ProgramDataFile, ProgramFile } from "@/runner/python-runner";

export const DEFAULT_ENTRY_FILE_NAME = "main.py";

export const projectDetailsSchema = z.object({
  name: z.string().min(1),
  origin: z.enum(["blank", "template", "lesson"]),
  originRef: z.string().nullable(),
  favourite: z.boolean(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type ProjectDetails = z.infer<typeof projectDetailsSchema>;

export interface SourceFile extends ProgramFile {
  id: string;
  isEntry: boolean;
  cursorLine: number;
}

/** A file that a program wrote. Its content never changes: new content gets a new `id`. */
export interface DataFile extends ProgramDataFile {
  id: string;
}

export interface Project extends ProjectDetails {
  id: string;
  /** In tab order. Exactly one is the entry file. */
  files: SourceFile[];
  dataFiles: DataFile[];
}

/** The input of `create`. Without `files`, the project gets an empty main.py. */
export interface ProjectDraft extends Partial<ProjectDetails> {
  name: string;
  files?: (ProgramFile & { cursorLine?: number })[];
  /** Defaults to main.py, or to the first file when there is no main.py. */
  entryFileName?: string;
  dataFiles?: ProgramDataFile[];
}

/** A refusal's `message` is a sentence for the user. */
export type Outcome<Value> = { isOk: true; value: Value } | { isOk: false; message: string };

export function createSuccess<Value>(value: Value): Outcome<Value> {
  return { isOk: true, value };
}

export function createRefusal(message: string): Outcome<never> {
  return { isOk: false, message };
}

export function getEntryFile(project: Project): SourceFile {
  const entryFile = project.files.find((file) => file.isEntry);
  if (entryFile === undefined) {
    throw new Error(`Project ${project.id} has no entry file`);
  }
  return entryFile;
}

export function buildProject(draft: ProjectDraft, createId: () => string, now: string): Project {
  const { files = [{ fileName: DEFAULT_ENTRY_FILE_NAME, content: "" }], dataFiles = [] } = draft;
  const entryFileName = draft.entryFileName ?? DEFAULT_ENTRY_FILE_NAME;
  const entryFile = files.find((file) => file.fileName === entryFileName) ?? files[0];
  return {
    id: createId(),
    name: draft.name,
    origin: draft.origin ?? "blank",
    originRef: draft.originRef ?? null,
    favourite: draft.favourite ?? false,
    createdAt: draft.createdAt ?? now,
    updatedAt: draft.updatedAt ?? now,
    files: files.map((file) => ({
      id: createId(),
      fileName: file.fileName,
      content: file.content,
      isEntry: file === entryFile,
      cursorLine: file.cursorLine ?? 1,
    })),
    dataFiles: dataFiles.map(({ fileName, base64 }) => ({ id: createId(), fileName, base64 })),
  };
}
