import { strFromU8 } from "fflate";
import { z } from "zod";
import { getDirectory, getBaseName } from "@/projects/file-path";
import { parseJson } from "@/text/parse-json";
import {
  buildDraft,
  PYTHON_EXTENSION_PATTERN,
  type ImportedProject,
  type IncomingFile,
} from "./build-draft";
import { ImportError } from "./import-error";
import {
  BYTES_PER_MB,
  MANIFEST_FILE_NAME,
  MANIFEST_VERSION,
  manifestSchema,
  MAX_BACKUP_MB,
  MAX_PLAIN_ZIP_MB,
  type Manifest,
  type ManifestProject,
} from "./manifest";
import { readZip, type Zip, type ZipEntry } from "./read-zip";

/** What operating systems, editors and Python add to a directory, including hidden files. */
const IGNORED_SEGMENT_PATTERN =
  /^(\..*|__MACOSX|__pycache__|venv|site-packages|Thumbs\.db|desktop\.ini|.*\.pyc)$/i;

export interface Archive {
  projects: ImportedProject[];
  /** Null for a zip that Pynook did not write. */
  manifest: Manifest | null;
}

interface PathEntry extends ZipEntry {
  path: string;
}

function isRelativeSegment(segment: string): boolean {
  return ["", ".", ".."].includes(segment);
}

/** Zips from Windows can separate directories with backslashes. */
function normalisePath(name: string): string {
  return name
    .split(/[\\/]/)
    .filter((segment) => !isRelativeSegment(segment))
    .join("/");
}

function listFileEntries(zip: Zip): PathEntry[] {
  return zip.entries
    .filter(({ name }) => !/[\\/]$/.test(name))
    .map((entry) => ({ ...entry, path: normalisePath(entry.name) }));
}

function isIgnored(path: string): boolean {
  return path.split("/").some((segment) => IGNORED_SEGMENT_PATTERN.test(segment));
}

function findCommonDirectory(files: IncomingFile[]): string {
  let directory = getDirectory(files[0]?.path ?? "");
  while (!files.every(({ path }) => path.startsWith(directory))) {
    directory = getDirectory(directory.slice(0, -1));
  }
  return directory;
}

/** Checks the expanded size, and defers expansion until a file's bytes are first needed. */
function toIncomingFiles(
  fileName: string,
  zip: Zip,
  entries: PathEntry[],
  limitMb: number,
): IncomingFile[] {
  const expandedMb = entries.reduce((sum, { byteCount }) => sum + byteCount, 0) / BYTES_PER_MB;
  if (expandedMb > limitMb) {
    throw new ImportError(
      `${fileName} unzips to ${Math.ceil(expandedMb)} MB, and the limit is ${limitMb} MB.`,
    );
  }
  let contents: Map<string, Uint8Array> | undefined;
  return entries.map(({ name, path, byteCount }) => ({
    path,
    byteCount,
    getBytes() {
      contents ??= zip.extract(entries.map((entry) => entry.name));
      return contents.get(name) ?? new Uint8Array();
    },
  }));
}

/** Paths become relative to the code's directory, where the program looks for its data. */
function readPlainProject(fileName: string, files: IncomingFile[]): ImportedProject {
  const topDirectory = findCommonDirectory(files);
  const sources = files.filter(({ path }) => PYTHON_EXTENSION_PATTERN.test(path));
  const codeDirectory = findCommonDirectory(sources);
  const relativeFiles = files.map((file) => {
    const directory = file.path.startsWith(codeDirectory) ? codeDirectory : topDirectory;
    return { ...file, path: file.path.slice(directory.length) };
  });
  const { draft, notes } = buildDraft(fileName, relativeFiles);
  const name = topDirectory.split("/")[0] || fileName.replace(/\.zip$/i, "");
  return { draft: { ...draft, name }, notes };
}

function parseManifest(fileName: string, file: IncomingFile): Manifest {
  const json = strFromU8(file.getBytes());
  const manifest = parseJson(json, manifestSchema);
  if (manifest !== undefined) {
    return manifest;
  }
  const isNewer =
    parseJson(json, z.object({ version: z.number().gt(MANIFEST_VERSION) })) !== undefined;
  throw new ImportError(
    isNewer
      ? `${fileName} was made by a newer version of Pynook. Update the app and try again.`
      : `${fileName} is damaged: its list of projects, ${MANIFEST_FILE_NAME}, can't be read.`,
  );
}

/** A program that opens a Windows path creates a file with backslashes in its name. */
function restoreDataFileName(file: IncomingFile, dataFileNames: string[]): IncomingFile {
  if (dataFileNames.includes(file.path)) {
    return file;
  }
  const originalName = dataFileNames
    .filter((name) => !name.split("/").some(isRelativeSegment))
    .find((name) => normalisePath(name) === file.path);
  return { ...file, path: originalName ?? file.path };
}

function readManifestProject(project: ManifestProject, files: IncomingFile[]): ImportedProject {
  const { details, dataFileNames, entryFileName } = project;
  const keptFiles = files
    .map((file) => restoreDataFileName(file, dataFileNames))
    .filter(({ path }) => dataFileNames.includes(path) || !isIgnored(path));
  const sourceFileNames = project.files.map(({ fileName }) => fileName);
  const { draft, notes } = buildDraft(details.name, keptFiles, { sourceFileNames, dataFileNames });
  const sourceFiles = draft.files?.map((file) => ({
    ...file,
    cursorLine: project.files.find(({ fileName }) => fileName === file.fileName)?.cursorLine,
  }));
  return { draft: { ...draft, ...details, files: sourceFiles, entryFileName }, notes };
}

function groupByProjectDirectory(
  files: IncomingFile[],
  rootDirectory: string,
): Map<string, IncomingFile[]> {
  const groups = new Map<string, IncomingFile[]>();
  for (const file of files.filter(({ path }) => path.startsWith(rootDirectory))) {
    const [directory = "", ...segments] = file.path.slice(rootDirectory.length).split("/");
    // macOS decomposes accented letters when a directory is extracted and zipped again.
    const group = groups.get(directory.normalize()) ?? [];
    group.push({ ...file, path: segments.join("/") });
    groups.set(directory.normalize(), group);
  }
  return groups;
}

/** Reads a shared project, a backup or any zip of Python files. Throws `ImportError`. */
export function readArchive(fileName: string, bytes: Uint8Array): Archive {
  const zip = readZip(fileName, bytes);
  const entries = listFileEntries(zip);
  const [manifestEntry] = entries
    .filter(({ path }) => getBaseName(path) === MANIFEST_FILE_NAME)
    .sort((left, right) => left.path.length - right.path.length);
  const keptEntries = manifestEntry ? entries : entries.filter(({ path }) => !isIgnored(path));
  const limitMb = manifestEntry ? MAX_BACKUP_MB : MAX_PLAIN_ZIP_MB;
  const files = toIncomingFiles(fileName, zip, keptEntries, limitMb);
  const manifestFile = files.find(({ path }) => path === manifestEntry?.path);
  if (manifestFile === undefined) {
    return { projects: [readPlainProject(fileName, files)], manifest: null };
  }
  const manifest = parseManifest(fileName, manifestFile);
  const groups = groupByProjectDirectory(files, getDirectory(manifestFile.path));
  const projects = manifest.projects.map((project) =>
    readManifestProject(project, groups.get(project.directory.normalize()) ?? []),
  );
  return { projects, manifest };
}
