import type {
  ProgramDataFile,
  ProgramFile,
  PythonRunner,
  RunOptions,
  RunResult,
  StdinProvider,
} from "./python-runner";

export interface CompletionOptions extends RunOptions {
  /** Answers input requests when `stdinLines` is absent. Defaults to end of input. */
  stdinProvider?: StdinProvider;
}

export interface CompletedRun extends RunResult {
  stdout: string;
  stderr: string;
  /** The non-empty `input()` prompts. */
  prompts: string[];
  systemLines: string[];
  /** Greater than 0 when `stdout` or `stderr` is incomplete. */
  droppedLineCount: number;
  drawing: string;
  trace: string;
  dataFiles: ProgramDataFile[];
}

async function provideEndOfInput(): Promise<null> {
  return null;
}

/** Runs a program and collects its events. Rejects while another run is active. */
export function runToCompletion(
  runner: PythonRunner,
  files: ProgramFile[],
  entry: string,
  options: CompletionOptions = {},
): Promise<CompletedRun> {
  const { stdinProvider = provideEndOfInput, ...runOptions } = options;
  const collected: Omit<CompletedRun, keyof RunResult> = {
    stdout: "",
    stderr: "",
    prompts: [],
    systemLines: [],
    droppedLineCount: 0,
    drawing: "",
    trace: "",
    dataFiles: options.dataFiles ?? [],
  };

  return new Promise((resolve, reject) => {
    const unsubscribers = [
      ...(["stdout", "stderr", "drawing", "trace"] as const).map((stream) =>
        runner.subscribe(stream, (text) => (collected[stream] += text)),
      ),
      runner.subscribe("inputRequest", ({ prompt }) => {
        if (prompt !== "") {
          collected.prompts.push(prompt);
        }
      }),
      runner.subscribe("system", (line) => collected.systemLines.push(line)),
      runner.subscribe("linesDropped", (lineCount) => (collected.droppedLineCount += lineCount)),
      runner.subscribe("dataFiles", (dataFiles) => (collected.dataFiles = dataFiles)),
      runner.subscribe("done", (result) => {
        unsubscribeAll();
        resolve({ ...result, ...collected });
      }),
    ];

    function unsubscribeAll(): void {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    }

    try {
      runner.run(files, entry, stdinProvider, runOptions);
    } catch (error) {
      unsubscribeAll();
      reject(error);
    }
  });
}
