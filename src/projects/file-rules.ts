import type { Project } from "./project";

export const MAX_FILE_COUNT = 20;
export const MAX_FILE_BYTES = 200 * 1024;
const FILE_NAME_PATTERN = /^[A-Za-z_][A-Za-z0-9_]*\.py$/;
/** Leaves room under the 255-byte limit of file systems, which a shared file must meet. */
const MAX_FILE_NAME_LENGTH = 100;
export const FILE_TOO_LARGE_MESSAGE =
  "A file can hold up to 200 KB, so that change wasn't made. Move some code into another file.";

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export function isWithinFileSize(content: string): boolean {
  // The first comparison avoids encoding a small file on every keystroke.
  return (
    content.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_FILE_BYTES ||
    new TextEncoder().encode(content).length <= MAX_FILE_BYTES
  );
}

/** Returns the closest name that matches `FILE_NAME_PATTERN`: "My Script.PY" gives "My_Script.py". */
export function toValidFileName(fileName: string): string {
  if (FILE_NAME_PATTERN.test(fileName) && fileName.length <= MAX_FILE_NAME_LENGTH) {
    return fileName;
  }
  const stem = fileName
    .replace(/\.py$/i, "")
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .split(/[^A-Za-z0-9_]+/)
    .filter((word) => word !== "")
    .join("_")
    .replace(/^\d/, "_$&");
  return `${stem.slice(0, MAX_FILE_NAME_LENGTH - ".py".length) || "script"}.py`;
}

function describeInvalidFileName(fileName: string): string {
  const suggestion = `Try ${toValidFileName(fileName)}.`;
  if (/^\d/.test(fileName)) {
    return `A file name can't start with a number. ${suggestion}`;
  }
  if (/^\w+(\.py)?$/i.test(fileName)) {
    return `A file name must end in .py. ${suggestion}`;
  }
  return `Use only the letters A to Z, numbers and _, followed by .py. ${suggestion}`;
}

/**
 * Returns a sentence for the user, or null when `fileName` may be added to `project` or given to
 * the file `renamedFileId`. Names that differ only in case collide when a shared zip is extracted.
 */
export function findFileNameProblem(
  project: Project,
  fileName: string,
  renamedFileId?: string,
): string | null {
  const name = fileName.trim();
  if (name === "") {
    return "Give the file a name, like shapes.py.";
  }
  if (name.length > MAX_FILE_NAME_LENGTH) {
    return `A file name can have up to ${MAX_FILE_NAME_LENGTH} characters.`;
  }
  if (!FILE_NAME_PATTERN.test(name)) {
    return describeInvalidFileName(name);
  }
  const conflictingFile = [...project.files, ...project.dataFiles].find(
    (file) => file.id !== renamedFileId && file.fileName.toLowerCase() === name.toLowerCase(),
  );
  return conflictingFile
    ? `This project already has a file called ${conflictingFile.fileName}.`
    : null;
}

/** Returns a sentence for the user, or null when `project` has room for another file. */
export function findFileCountProblem(project: Project): string | null {
  return project.files.length < MAX_FILE_COUNT
    ? null
    : `A project can have up to ${MAX_FILE_COUNT} files. Delete one to make room.`;
}

/** Returns a sentence for the user, or null when the file `fileId` may be deleted. */
export function findDeleteFileProblem(project: Project, fileId: string): string | null {
  const file = project.files.find(({ id }) => id === fileId);
  if (!file?.isEntry) {
    return null;
  }
  return project.files.length === 1
    ? `${file.fileName} is this project's only file, so it can't be deleted.`
    : `Run starts from ${file.fileName}. Make another file the entry file before you delete it.`;
}
