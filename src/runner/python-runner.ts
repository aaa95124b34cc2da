export interface ProgramFile {
  fileName: string;
  content: string;
}

/** A file that a program wrote. `fileName` is relative to the project directory. */
export interface ProgramDataFile {
  fileName: string;
  base64: string;
}

/** Resolves with the submitted line, without its newline, or with null for end of input. */
export type StdinProvider = () => Promise<string | null>;

export interface RunOptions {
  /** Files from earlier runs, placed beside the source files. */
  dataFiles?: ProgramDataFile[];
  /** Input known in advance. End of input follows it, and `stdinProvider` is never called. */
  stdinLines?: string[];
  /** Defaults to 30 s. */
  cpuTimeoutMs?: number;
  /** Records the run as `trace` events. */
  isTraced?: boolean;
}

export interface InputRequest {
  prompt: string;
  /** True for `getpass`, whose answer is neither shown nor echoed. */
  isSecret: boolean;
}

export interface RunResult {
  status: "finished" | "error" | "stopped" | "timedOut";
  /** Wall-clock time of the program, without runtime start-up and time awaiting input. */
  durationMs: number;
  /** The exception's class name. Null when the program raised nothing, as after a load failure. */
  errorType: string | null;
  errorMessage: string | null;
  /** The innermost location of the exception in a project file. */
  errorFile: string | null;
  errorLine: number | null;
  /** JSON facts about the failure, which the explanations feature validates. */
  errorFacts: unknown;
}

export interface SyntaxProblem {
  message: string;
  /** Lines and columns start at 1, and columns count code points. `endColumn` is exclusive. */
  line: number;
  column: number;
  endLine: number;
  endColumn: number;
}

/** Events arrive in program order. Every run ends with exactly one `done`. */
export interface RunnerEvents {
  /** The runtime is ready and the program has begun. */
  start: undefined;
  stdout: string;
  stderr: string;
  /** One sentence from the app, not from the program. */
  system: string;
  /** The runtime dropped this many lines of output because later output displaces them. */
  linesDropped: number;
  /** Emitted immediately before `stdinProvider` is called. */
  inputRequest: InputRequest;
  /** The complete set of data files to keep, emitted when it has changed. */
  dataFiles: ProgramDataFile[];
  /** Whole lines of JSON turtle commands. */
  drawing: string;
  /** Whole lines of JSON trace steps. */
  trace: string;
  done: RunResult;
}

export interface PythonRunner {
  /** Throws while another run is active; call `stop` first. */
  run(
    files: ProgramFile[],
    entry: string,
    stdinProvider: StdinProvider,
    options?: RunOptions,
  ): void;
  /** Emits the active run's `done` before it returns. Does nothing when no run is active. */
  stop(): void;
  /**
   * Compiles `source` without running it, also during a run. Resolves with null for valid code,
   * and rejects when the runtime is unavailable.
   */
  checkSyntax(source: string): Promise<SyntaxProblem | null>;
  /** Returns the function that unsubscribes `listener`. */
  subscribe<Name extends keyof RunnerEvents>(
    eventName: Name,
    listener: (payload: RunnerEvents[Name]) => void,
  ): () => void;
}
