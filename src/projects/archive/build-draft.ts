import { fromByteArray } from "base64-js";
import { getBaseName } from "@/projects/file-path";
import { MAX_FILE_BYTES, MAX_FILE_COUNT, toValidFileName } from "@/projects/file-rules";
import { MAX_DATA_FILE_BYTES, MAX_DATA_FILE_COUNT } from "@/runner/data-file-limits";
import { DEFAULT_ENTRY_FILE_NAME, type ProjectDraft } from "@/projects/project";
import type { ProgramDataFile, ProgramFile } from "@/runner/python-runner";
import { decodeUtf8 } from "@/text/decode-utf8";
import { ImportError } from "./import-error";

/** Notepad, mail apps and browsers save a script as "name.py.txt". */
export const PYTHON_EXTENSION_PATTERN = /\.pyw?(\.txt)?$/i;

export interface IncomingFile {
  /** Relative to the project, with "/" between directories. */
  path: string;
  byteCount: number;
  /** Called only after `byteCount` has been accepted. */
  getBytes(): Uint8Array;
}

export interface ImportedProject {
  draft: ProjectDraft;
  /** One sentence for each file that was renamed or left out. */
  notes: string[];
}

/** The file names that a manifest lists for one project. */
interface ArchivedNames {
  sourceFileNames: string[];
  dataFileNames: string[];
}

function checkSourceLimits(projectName: string, sources: IncomingFile[]): void {
  if (sources.length === 0) {
    throw new ImportError(`There are no Python files in ${projectName}. Their names end in .py.`);
  }
  if (sources.length > MAX_FILE_COUNT) {
    throw new ImportError(
      `That's ${sources.length} Python files, and a project can have up to ${MAX_FILE_COUNT}.`,
    );
  }
  const largeFile = sources.find(({ byteCount }) => byteCount > MAX_FILE_BYTES);
  if (largeFile) {
    const sizeKb = Math.ceil(largeFile.byteCount / 1024);
    throw new ImportError(`${largeFile.path} is ${sizeKb} KB, and a file can be up to 200 KB.`);
  }
}

function decodeSource(file: IncomingFile, archivedNames: ArchivedNames): string {
  const advice = "Open it in an editor, save it as UTF-8 and try again.";
  const text = decodeUtf8(file.getBytes());
  if (text === null) {
    throw new ImportError(`${file.path} isn't saved as UTF-8 text. ${advice}`);
  }
  // UTF-16 without a BOM is often valid UTF-8, and only its NULs identify it. A file that the app
  // archived is UTF-8, and one pasted NUL must not make its whole backup unreadable.
  if (text.includes("\0") && !archivedNames.sourceFileNames.includes(file.path)) {
    throw new ImportError(
      `${file.path} isn't saved as UTF-8 text: it has null characters, which Python can't read. ${advice}`,
    );
  }
  return text.replace(/\r\n?/g, "\n");
}

/** A file whose name is already valid keeps it, so that its `import` statements keep working. */
function assignFileNames(sources: IncomingFile[]): Map<IncomingFile, string> {
  const fileNames = new Map<IncomingFile, string>();
  const takenNames = new Set<string>();
  const validFiles = sources.filter(({ path }) => toValidFileName(path) === path);
  for (const file of new Set([...validFiles, ...sources])) {
    const stem = getBaseName(file.path).replace(PYTHON_EXTENSION_PATTERN, "");
    const validName = toValidFileName(`${stem}.py`);
    let fileName = validName;
    for (let copyNumber = 2; takenNames.has(fileName.toLowerCase()); copyNumber += 1) {
      fileName = validName.replace(/\.py$/, `_${copyNumber}.py`);
    }
    takenNames.add(fileName.toLowerCase());
    fileNames.set(file, fileName);
  }
  return fileNames;
}

/** Prefers main.py, then a file that no other file imports, then one with a `__main__` guard. */
function chooseEntryFile(files: ProgramFile[]): ProgramFile | undefined {
  const mainFile = files.find(({ fileName }) =>
    [DEFAULT_ENTRY_FILE_NAME, "__main__.py"].includes(fileName.toLowerCase()),
  );
  const unimportedFiles = files.filter((file) => {
    const moduleName = file.fileName.slice(0, -".py".length);
    const importPattern = new RegExp(`^[ \\t]*(from|import)\\b.*\\b${moduleName}\\b`, "m");
    const isImported = files.some((other) => other !== file && importPattern.test(other.content));
    return !isImported && !/^(test_|__init__|setup\.py)/.test(file.fileName);
  });
  const guardedFile = unimportedFiles.find(({ content }) => content.includes("__main__"));
  return mainFile ?? guardedFile ?? unimportedFiles[0];
}

/** One path cannot be two files, or both a file and a directory. */
function isPathConflict(left: string, right: string): boolean {
  return `${left}/`.startsWith(`${right}/`) || `${right}/`.startsWith(`${left}/`);
}

function collectDataFiles(
  candidates: IncomingFile[],
  sourceFiles: ProgramFile[],
  notes: string[],
): ProgramDataFile[] {
  const dataFiles: ProgramDataFile[] = [];
  for (const file of candidates) {
    if (file.byteCount > MAX_DATA_FILE_BYTES) {
      notes.push(`${file.path} was left out, because a data file can be up to 1 MB.`);
    } else if (dataFiles.length === MAX_DATA_FILE_COUNT) {
      notes.push(
        `${file.path} was left out, because a project can keep ${MAX_DATA_FILE_COUNT} data files.`,
      );
    } else if (
      [...sourceFiles, ...dataFiles].some(({ fileName }) => isPathConflict(fileName, file.path))
    ) {
      notes.push(`${file.path} was left out, because another file has that name.`);
    } else {
      dataFiles.push({ fileName: file.path, base64: fromByteArray(file.getBytes()) });
    }
  }
  return dataFiles;
}

/**
 * Python files become source files and the rest become data files, as do the paths in
 * `archivedNames.dataFileNames`. Throws `ImportError` unless every Python file can be imported.
 */
export function buildDraft(
  name: string,
  incomingFiles: IncomingFile[],
  archivedNames: ArchivedNames = { sourceFileNames: [], dataFileNames: [] },
): ImportedProject {
  const { dataFileNames } = archivedNames;
  const sources = incomingFiles.filter(
    ({ path }) => PYTHON_EXTENSION_PATTERN.test(path) && !dataFileNames.includes(path),
  );
  checkSourceLimits(name, sources);
  const fileNames = assignFileNames(sources);
  const notes: string[] = [];
  const files = sources.map((source) => {
    const fileName = fileNames.get(source) ?? source.path;
    if (fileName !== source.path) {
      notes.push(`${source.path} is now called ${fileName}.`);
    }
    return { fileName, content: decodeSource(source, archivedNames) };
  });
  if (sources.some(({ path }) => path.includes("/"))) {
    notes.push("A project has no folders, so an import that names a folder needs changing.");
  }
  const otherFiles = incomingFiles.filter((file) => !fileNames.has(file));
  const dataFiles = collectDataFiles(otherFiles, files, notes);
  const entryFileName = chooseEntryFile(files)?.fileName;
  return { draft: { name, files, dataFiles, entryFileName }, notes };
}
