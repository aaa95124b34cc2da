import { createStore, type StoreApi } from "zustand/vanilla";
import { appendDrawingCommands } from "@/drawing/drawing";
import type { ProgramDataFile, ProgramFile, PythonRunner, RunResult } from "@/runner/python-runner";
import { memoizeByServices } from "@/services/memoize-by-services";
import type { StoredValue } from "@/storage/stored-value";
import type { ConsoleStream } from "./output/console-line";
import { getRunRecords, putRunRecord, type RunRecord } from "./run-records";
import {
  createSessionWriter,
  IDLE_RUN_STATE,
  isRunActive,
  type RunSession,
  type SessionWriter,
} from "./run-session";
import { getStatusText } from "./status-text";

const MAX_EXIT_MESSAGE_LENGTH = 200;

export interface RunRequest {
  /** Names the session that shows the output. A project's session has the project's id. */
  sessionId: string;
  files: ProgramFile[];
  entry: string;
  projectId?: string;
  dataFiles?: ProgramDataFile[];
  /** Appends to the session's earlier output instead of replacing it. */
  keepsOutput?: boolean;
  onDataFiles?: (dataFiles: ProgramDataFile[]) => void;
  /** Makes this a traced run. */
  onTrace?: (jsonLines: string) => void;
  /** Receives output, prompts and echoed answers, in order with `onTrace`. */
  onOutput?: (output: { stream: ConsoleStream; text: string }) => void;
  onDone?: (result: RunResult) => void;
}

export interface RunStore {
  /** The one run that exists, if any. */
  activeRun: StoreApi<{ request: RunRequest | null }>;
  getSession(sessionId: string): StoreApi<RunSession>;
  /** Stops the active run first. */
  start(request: RunRequest): void;
  stop(): void;
  /** Answers the pending `input()` with a line, or with null for end of input. */
  submitInput(line: string | null): void;
  clearOutput(sessionId: string): void;
  /** Stops the session's run, if it is active, and discards its output. */
  resetSession(sessionId: string): void;
}

interface RunStoreOptions {
  runner: PythonRunner;
  runRecords: StoredValue<RunRecord[]>;
  createId: () => string;
  getTimestamp: () => string;
}

export function createRunStore(options: RunStoreOptions): RunStore {
  const { runner, runRecords, createId, getTimestamp } = options;
  const writers = new Map<string, SessionWriter>();
  const activeRun = createStore<{ request: RunRequest | null }>(() => ({ request: null }));
  let answerPendingInput: ((line: string | null) => void) | null = null;

  function getWriter(sessionId: string): SessionWriter {
    const writer = writers.get(sessionId) ?? createSessionWriter();
    writers.set(sessionId, writer);
    return writer;
  }

  function createRecordSaver(
    request: RunRequest,
  ): (status: RunRecord["status"], result?: RunResult) => void {
    const identity = {
      id: createId(),
      projectId: request.projectId ?? null,
      startedAt: getTimestamp(),
    };
    return (status, result) => {
      const record: RunRecord = {
        ...identity,
        status,
        durationMs: Math.round(result?.durationMs ?? 0),
        exitMessage: result?.errorMessage?.slice(0, MAX_EXIT_MESSAGE_LENGTH) ?? null,
        errorType: result?.errorType ?? null,
        errorLine: result?.errorLine ?? null,
      };
      runRecords.update((records) => putRunRecord(records, record));
    };
  }

  function prepareSession({ sessionId, files, keepsOutput }: RunRequest): SessionWriter {
    const writer = getWriter(sessionId);
    const { result } = writer.getState();
    if (!keepsOutput) {
      writer.terminal.clear();
    } else if (result !== null) {
      writer.terminal.writeSystemLine(getStatusText(result.status, result.durationMs));
    }
    writer.terminal.beginRun();
    writer.publish({ ...IDLE_RUN_STATE, status: "starting", files });
    return writer;
  }

  function start(request: RunRequest): void {
    runner.stop();
    const writer = prepareSession(request);
    const { terminal } = writer;
    const saveRecord = createRecordSaver(request);

    function writeOutput(stream: "stdout" | "stderr", text: string): void {
      terminal.write(stream, text);
      request.onOutput?.({ stream, text });
      writer.publishThrottled();
    }

    function readLine(): Promise<string | null> {
      return new Promise((resolve) => {
        answerPendingInput = (line) => {
          answerPendingInput = null;
          const echo = writer.getState().inputRequest?.isSecret ? "" : (line ?? "");
          terminal.writeAnswer(echo);
          request.onOutput?.({ stream: "stdin", text: `${echo}\n` });
          writer.publish({ status: "running" });
          saveRecord("running");
          resolve(line);
        };
      });
    }

    const unsubscribers = [
      runner.subscribe("start", () => writer.publish({ status: "running" })),
      runner.subscribe("stdout", (text) => writeOutput("stdout", text)),
      runner.subscribe("stderr", (text) => writeOutput("stderr", text)),
      runner.subscribe("system", (text) => {
        terminal.writeSystemLine(text);
        writer.publishThrottled();
      }),
      runner.subscribe("linesDropped", (lineCount) => terminal.skipLines(lineCount)),
      runner.subscribe("inputRequest", (inputRequest) => {
        writeOutput("stdout", inputRequest.prompt);
        writer.publish({ status: "awaitingInput", inputRequest });
        saveRecord("awaitingInput");
      }),
      runner.subscribe("drawing", (jsonLines) => {
        writer.publishThrottled({
          drawing: appendDrawingCommands(writer.getState().drawing, jsonLines),
        });
      }),
      runner.subscribe("trace", (jsonLines) => request.onTrace?.(jsonLines)),
      runner.subscribe("dataFiles", (dataFiles) => request.onDataFiles?.(dataFiles)),
      runner.subscribe("done", (result) => {
        unsubscribers.forEach((unsubscribe) => unsubscribe());
        answerPendingInput = null;
        activeRun.setState({ request: null });
        writer.publish({ status: result.status, result });
        saveRecord(result.status, result);
        request.onDone?.(result);
      }),
    ];

    activeRun.setState({ request });
    saveRecord("running");
    const { files, entry, dataFiles, onTrace } = request;
    runner.run(files, entry, readLine, { dataFiles, isTraced: onTrace !== undefined });
  }

  function clearOutput(sessionId: string): void {
    const writer = getWriter(sessionId);
    const { status } = writer.getState();
    if (status === "awaitingInput") {
      writer.terminal.clearFinishedLines();
    } else {
      writer.terminal.clear();
    }
    writer.publish(isRunActive(status) ? {} : IDLE_RUN_STATE);
  }

  function resetSession(sessionId: string): void {
    if (activeRun.getState().request?.sessionId === sessionId) {
      runner.stop();
    }
    clearOutput(sessionId);
  }

  return {
    activeRun,
    getSession: (sessionId) => getWriter(sessionId).store,
    start,
    stop: () => runner.stop(),
    submitInput: (line) => answerPendingInput?.(line),
    clearOutput,
    resetSession,
  };
}

export const getRunStore = memoizeByServices((services) =>
  createRunStore({
    runner: services.runner,
    runRecords: getRunRecords(services),
    createId: services.createId,
    getTimestamp: () => new Date().toISOString(),
  }),
);
