import type { DataFilesEvent, RunRequest } from "./page-protocol";
import type { ProgramDataFile, StdinProvider } from "./python-runner";

/** The app's state of one run. */
export class ActiveRun {
  /** The system lines to print when the run ends. */
  fileWarnings: string[] = [];
  private dataFiles: ProgramDataFile[];
  private elapsedMs = 0;
  private resumedAt: number | null = null;

  constructor(
    readonly id: number,
    readonly request: RunRequest,
    readonly stdinProvider: StdinProvider,
  ) {
    this.dataFiles = request.dataFiles;
  }

  resumeClock(): void {
    this.resumedAt = performance.now();
  }

  pauseClock(): void {
    if (this.resumedAt !== null) {
      this.elapsedMs += performance.now() - this.resumedAt;
      this.resumedAt = null;
    }
  }

  getDurationMs(): number {
    return Math.round(this.elapsedMs);
  }

  /** Returns the complete set of data files, or null if `event` does not change it. */
  applyDataFiles(event: DataFilesEvent): ProgramDataFile[] | null {
    this.fileWarnings = event.warnings;
    if (event.changedFiles.length === 0 && event.fileNames.length === this.dataFiles.length) {
      return null;
    }
    const files = [...this.dataFiles, ...event.changedFiles];
    const filesByName = new Map(files.map((file) => [file.fileName, file]));
    this.dataFiles = event.fileNames.flatMap((fileName) => filesByName.get(fileName) ?? []);
    return this.dataFiles;
  }
}
