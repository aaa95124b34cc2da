import { createPlainResult } from "@/runner/create-plain-result";
import type {
  InputRequest,
  ProgramFile,
  PythonRunner,
  RunnerEvents,
  RunOptions,
  RunResult,
  StdinProvider,
  SyntaxProblem,
} from "@/runner/python-runner";
import { createRunnerEmitter } from "@/runner/runner-emitter";

type PayloadEventName = Exclude<keyof RunnerEvents, "start" | "inputRequest" | "done">;

/** One scripted event, such as `{ event: "stdout", payload: "hi\n" }`. */
export type ScriptStep =
  | { [Name in PayloadEventName]: { event: Name; payload: RunnerEvents[Name] } }[PayloadEventName]
  | {
      event: "inputRequest";
      prompt: string;
      isSecret?: boolean;
      /** Returns the steps that follow the answer, before the rest of the script. */
      onAnswer?: (line: string | null) => ScriptStep[];
    }
  | { event: "done"; result?: Partial<RunResult> };

interface RecordedRun {
  files: ProgramFile[];
  entry: string;
  options: RunOptions;
}

/** A script without a `done` step stays active until `stop` or `playSteps` ends it. */
type Script = ScriptStep[] | ((run: RecordedRun) => ScriptStep[]);

type SyntaxChecker = (source: string) => SyntaxProblem | null;

export interface FakeRunner extends PythonRunner {
  runs: RecordedRun[];
  /** Sets the script of every later run. The default finishes with no output. */
  setScript(script: Script): void;
  /** Queues a script for one run; queued scripts are used before the one from `setScript`. */
  enqueueScript(script: Script): void;
  /** Continues the active run. */
  playSteps(steps: ScriptStep[]): Promise<void>;
  setSyntaxChecker(checker: SyntaxChecker): void;
}

interface ActiveRun {
  stdinProvider: StdinProvider;
  knownLines: string[] | undefined;
}

const SCRIPTED_DURATION_MS = 12;

export function createFakeRunner(): FakeRunner {
  const { emit, subscribe } = createRunnerEmitter();
  const runs: RecordedRun[] = [];
  const queuedScripts: Script[] = [];
  let defaultScript: Script = [{ event: "done" }];
  let syntaxChecker: SyntaxChecker | null = null;
  let activeRun: ActiveRun | null = null;

  function endRun(result: Partial<RunResult>): void {
    activeRun = null;
    emit("done", { ...createPlainResult("finished", SCRIPTED_DURATION_MS), ...result });
  }

  async function readLine(run: ActiveRun, request: InputRequest): Promise<string | null> {
    if (run.knownLines !== undefined) {
      return run.knownLines.shift() ?? null;
    }
    emit("inputRequest", request);
    return run.stdinProvider();
  }

  async function playSteps(run: ActiveRun | null, steps: ScriptStep[]): Promise<void> {
    for (const step of steps) {
      if (run === null || run !== activeRun) {
        return;
      }
      if (step.event === "done") {
        endRun(step.result ?? {});
      } else if (step.event === "inputRequest") {
        const line = await readLine(run, { prompt: step.prompt, isSecret: step.isSecret ?? false });
        await playSteps(run, step.onAnswer?.(line) ?? []);
      } else {
        emit(step.event, step.payload);
      }
    }
  }

  async function startRun(run: ActiveRun, steps: ScriptStep[]): Promise<void> {
    // The real runner never emits before `run` has returned.
    await Promise.resolve();
    if (run === activeRun) {
      emit("start", undefined);
      await playSteps(run, steps);
    }
  }

  return {
    runs,
    subscribe,
    run(files, entry, stdinProvider, options = {}) {
      if (activeRun !== null) {
        throw new Error("run was called while another run is active");
      }
      const recordedRun = { files, entry, options };
      runs.push(recordedRun);
      activeRun = { stdinProvider, knownLines: options.stdinLines && [...options.stdinLines] };
      const script = queuedScripts.shift() ?? defaultScript;
      void startRun(activeRun, typeof script === "function" ? script(recordedRun) : script);
    },
    stop() {
      if (activeRun !== null) {
        endRun({ status: "stopped" });
      }
    },
    checkSyntax: async (source) => syntaxChecker?.(source) ?? null,
    setScript(script) {
      defaultScript = script;
    },
    enqueueScript(script) {
      queuedScripts.push(script);
    },
    playSteps: (steps) => playSteps(activeRun, steps),
    setSyntaxChecker(checker) {
      syntaxChecker = checker;
    },
  };
}
