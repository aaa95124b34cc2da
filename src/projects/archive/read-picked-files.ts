import type { PickedFile } from "@/file-transfer/file-transfer";
import { MAX_DATA_FILE_BYTES } from "@/runner/data-file-limits";
import {
  buildDraft,
  PYTHON_EXTENSION_PATTERN,
  type ImportedProject,
  type IncomingFile,
} from "./build-draft";
import { ImportError } from "./import-error";
import { BYTES_PER_MB, MAX_BACKUP_MB } from "./manifest";
import { readArchive, type Archive } from "./read-archive";

export async function readPickedArchive(file: PickedFile): Promise<Archive> {
  if (file.byteCount > MAX_BACKUP_MB * BYTES_PER_MB) {
    throw new ImportError(`${file.fileName} is larger than the limit of ${MAX_BACKUP_MB} MB.`);
  }
  return readArchive(file.fileName, await file.readBytes());
}

async function toIncomingFile(file: PickedFile): Promise<IncomingFile> {
  // `buildDraft` refuses or leaves out a larger file by its size alone.
  const bytes = file.byteCount > MAX_DATA_FILE_BYTES ? new Uint8Array() : await file.readBytes();
  return { path: file.fileName, byteCount: file.byteCount, getBytes: () => bytes };
}

async function readLooseFiles(files: PickedFile[]): Promise<ImportedProject> {
  const firstSource = files.find(({ fileName }) => PYTHON_EXTENSION_PATTERN.test(fileName));
  if (firstSource === undefined) {
    throw new ImportError(
      `${files[0]?.fileName} isn't a Python file or a zip. Choose files that end in .py or .zip.`,
    );
  }
  const name = firstSource.fileName.replace(PYTHON_EXTENSION_PATTERN, "");
  return buildDraft(name, await Promise.all(files.map(toIncomingFile)));
}

/**
 * Each zip gives its own projects, and all other files together give one project.
 * Rejects with `ImportError` if any part cannot be imported.
 */
export async function readPickedFiles(files: PickedFile[]): Promise<ImportedProject[]> {
  const zipFiles = files.filter(({ fileName }) => /\.zip$/i.test(fileName));
  const looseFiles = files.filter((file) => !zipFiles.includes(file));
  const projects = looseFiles.length > 0 ? [await readLooseFiles(looseFiles)] : [];
  for (const file of zipFiles) {
    const archive = await readPickedArchive(file);
    if (archive.projects.length === 0) {
      throw new ImportError(`There are no projects in ${file.fileName}.`);
    }
    projects.push(...archive.projects);
  }
  return projects;
}
