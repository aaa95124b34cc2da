import { createStore, type StoreApi } from "zustand/vanilla";
import { getRunStore, type RunStore } from "@/console/run-store";
import type { ProgramDataFile, ProgramFile, PythonRunner } from "@/runner/python-runner";
import { memoizeByServices } from "@/services/memoize-by-services";
import type { Trace } from "./trace";
import { TraceBuilder } from "./trace-builder";

export const STEP_THROUGH_SESSION_ID = "step-through";

export interface StepThroughProgram {
  title: string;
  files: ProgramFile[];
  entry: string;
  /** A recording reads these. What it writes is discarded, so recording again gives the same run. */
  dataFiles?: ProgramDataFile[];
}

type StepThroughState =
  | { phase: "closed" }
  | { phase: "recording" | "noSteps"; program: StepThroughProgram }
  | { phase: "stepping"; program: StepThroughProgram; trace: Trace };

interface StepThroughStore {
  store: StoreApi<StepThroughState>;
  /** Stops the active run, if any, and records `program`. */
  record(program: StepThroughProgram): void;
  /** Stops the recording, if it is active, and releases the trace. */
  close(): void;
}

function createStepThroughStore(runner: PythonRunner, runs: RunStore): StepThroughStore {
  const store = createStore<StepThroughState>(() => ({ phase: "closed" }));

  function record(program: StepThroughProgram): void {
    runs.stop();
    const builder = new TraceBuilder();
    const unsubscribe = runner.subscribe("drawing", (lines) => builder.appendDrawing(lines));
    store.setState({ phase: "recording", program }, true);
    runs.start({
      sessionId: STEP_THROUGH_SESSION_ID,
      files: program.files,
      entry: program.entry,
      dataFiles: program.dataFiles,
      onTrace: (lines) => builder.appendSteps(lines),
      onOutput: ({ stream, text }) => {
        if (stream !== "system") {
          builder.appendOutput({ stream, text });
        }
      },
      onDone: (result) => {
        unsubscribe();
        const trace = builder.finish(result);
        store.setState(
          trace ? { phase: "stepping", program, trace } : { phase: "noSteps", program },
          true,
        );
      },
    });
  }

  function close(): void {
    runs.resetSession(STEP_THROUGH_SESSION_ID);
    store.setState({ phase: "closed" }, true);
  }

  return { store, record, close };
}

export const getStepThroughStore = memoizeByServices((services) =>
  createStepThroughStore(services.runner, getRunStore(services)),
);
