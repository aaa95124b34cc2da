import { MAX_DATA_FILE_BYTES, MAX_DATA_FILE_COUNT } from "@/runner/data-file-limits";

const MAX_NAMES_IN_WARNING = 20;

export interface ObservedFile {
  /** The content when the file was last closed: null if never, and cut just above the limit. */
  closedContent: Uint8Array | null;
  isOpenForWriting: boolean;
}

const WARNING_REASONS = {
  open: "the program ended before closing the file.",
  tooLarge: "a file can hold up to 1 MB.",
  tooMany: `a project can keep up to ${MAX_DATA_FILE_COUNT} data files.`,
  source: "a program cannot change the project's code files.",
};

type WarningReason = keyof typeof WARNING_REASONS;

export interface DataFileSelection {
  keptFiles: Map<string, Uint8Array>;
  warnings: string[];
}

export function areBytesEqual(left: Uint8Array | null | undefined, right: Uint8Array): boolean {
  return (
    left === right ||
    (left?.length === right.length && left.every((byte, index) => byte === right[index]))
  );
}

function formatWarning(reason: WarningReason, fileNames: string[]): string {
  const omittedCount = fileNames.length - MAX_NAMES_IN_WARNING;
  const names = fileNames.slice(0, MAX_NAMES_IN_WARNING).join(", ");
  const subject = omittedCount > 0 ? `${names} and ${omittedCount} more` : names;
  return `Changes to ${subject} were not kept: ${WARNING_REASONS[reason]}`;
}

/** Decides which of the project directory's files outlive the run. */
export function selectDataFiles(
  observedFiles: Map<string, ObservedFile>,
  sourceFiles: Map<string, Uint8Array>,
  previousFiles: Map<string, Uint8Array>,
): DataFileSelection {
  const keptFiles = new Map<string, Uint8Array>();
  const rejectedNames = new Map<WarningReason, string[]>();
  function rejectFile(reason: WarningReason, fileName: string): void {
    const fileNames = rejectedNames.get(reason) ?? [];
    fileNames.push(fileName);
    rejectedNames.set(reason, fileNames);
  }

  for (const [fileName, content] of sourceFiles) {
    const file = observedFiles.get(fileName);
    if (
      file === undefined ||
      file.isOpenForWriting ||
      !areBytesEqual(file.closedContent, content)
    ) {
      rejectFile("source", fileName);
    }
  }

  // Files that are already kept come first, so that a new file never displaces one.
  for (const fileName of new Set([...previousFiles.keys(), ...observedFiles.keys()])) {
    const file = observedFiles.get(fileName);
    if (file === undefined || sourceFiles.has(fileName)) {
      continue;
    }
    const isTooLarge = (file.closedContent?.length ?? 0) > MAX_DATA_FILE_BYTES;
    if (file.isOpenForWriting || isTooLarge) {
      rejectFile(file.isOpenForWriting ? "open" : "tooLarge", fileName);
    }
    const content = (isTooLarge ? null : file.closedContent) ?? previousFiles.get(fileName);
    if (content !== undefined && keptFiles.size === MAX_DATA_FILE_COUNT) {
      rejectFile("tooMany", fileName);
    } else if (content !== undefined) {
      keptFiles.set(fileName, content);
    }
  }

  const warnings = [...rejectedNames].map(([reason, names]) => formatWarning(reason, names));
  return { keptFiles, warnings };
}
