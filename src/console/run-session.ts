import { createStore, type StoreApi } from "zustand/vanilla";
import type { Drawing } from "@/drawing/drawing";
import type { InputRequest, ProgramFile, RunResult } from "@/runner/python-runner";
import { Terminal, type TerminalSnapshot } from "./output/terminal";

/** While output streams, the screen updates at most this often, which keeps Stop responsive. */
const PUBLISH_INTERVAL_MS = 50;

export type RunStatus = "idle" | "starting" | "running" | "awaitingInput" | RunResult["status"];

interface RunState {
  status: RunStatus;
  /** The source as it was run, which the editor may have changed since. */
  files: ProgramFile[];
  /** The run's latest request, which is pending while `status` is "awaitingInput". */
  inputRequest: InputRequest | null;
  drawing: Drawing | null;
  result: RunResult | null;
}

/** The output and latest run of one project, lesson block or challenge. */
export type RunSession = RunState & TerminalSnapshot;

export const IDLE_RUN_STATE: RunState = {
  status: "idle",
  files: [],
  inputRequest: null,
  drawing: null,
  result: null,
};

export function isRunActive(status: RunStatus): boolean {
  return status === "starting" || status === "running" || status === "awaitingInput";
}

export interface SessionWriter {
  store: StoreApi<RunSession>;
  terminal: Terminal;
  /** Includes changes that are not published yet. */
  getState(): RunState;
  /** Applies `changes` and publishes them, with the terminal's lines, at once. */
  publish(changes?: Partial<RunState>): void;
  /** As `publish`, but at most once in each interval. */
  publishThrottled(changes?: Partial<RunState>): void;
}

export function createSessionWriter(): SessionWriter {
  const terminal = new Terminal();
  let state = IDLE_RUN_STATE;
  const store = createStore<RunSession>(() => ({ ...state, ...terminal.getSnapshot() }));
  let throttleTimer: ReturnType<typeof setTimeout> | null = null;
  let hasUnpublishedChanges = false;

  function publish(changes: Partial<RunState> = {}): void {
    state = { ...state, ...changes };
    hasUnpublishedChanges = false;
    store.setState({ ...state, ...terminal.getSnapshot() });
  }

  function publishThrottled(changes: Partial<RunState> = {}): void {
    if (throttleTimer !== null) {
      state = { ...state, ...changes };
      hasUnpublishedChanges = true;
      return;
    }
    throttleTimer = setTimeout(() => {
      throttleTimer = null;
      if (hasUnpublishedChanges) {
        publishThrottled();
      }
    }, PUBLISH_INTERVAL_MS);
    publish(changes);
  }

  return { store, terminal, getState: () => state, publish, publishThrottled };
}
