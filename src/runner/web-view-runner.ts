import { ActiveRun } from "./active-run";
import { createPlainResult } from "./create-plain-result";
import {
  DEFAULT_CPU_TIMEOUT_MS,
  pageMessageSchema,
  type AppMessage,
  type Failure,
  type RunEvent,
  type SyntaxResult,
} from "./page-protocol";
import type {
  ProgramFile,
  PythonRunner,
  RunOptions,
  RunResult,
  StdinProvider,
  SyntaxProblem,
} from "./python-runner";
import { createRunnerEmitter } from "./runner-emitter";
import { LOAD_FAILED_LINE, PAGE_TERMINATED_LINE } from "./system-lines";

/** The view that holds the Python page. It reports to the runner's `handle…` methods. */
export interface RunnerPage {
  /** Loads the page in a new view, and discards the previous view. */
  load(): void;
  postMessage(message: string): void;
}

interface PendingCheck {
  source: string;
  settle: (result: SyntaxResult) => void;
}

export const START_TIMEOUT_MS = 60_000;

export class WebViewRunner implements PythonRunner {
  private readonly emitter = createRunnerEmitter();
  private readonly pendingChecks = new Map<number, PendingCheck>();
  private pageState: "unloaded" | "loading" | "listening" = "unloaded";
  private isReloadNeeded = false;
  private activeRun: ActiveRun | null = null;
  private startTimer: ReturnType<typeof setTimeout> | undefined;
  private lastRequestId = 0;

  readonly subscribe = this.emitter.subscribe;

  constructor(private readonly page: RunnerPage) {}

  /** Loads the page unless it is loaded or loading. */
  readonly preload = (): void => {
    if (this.pageState === "unloaded") {
      this.loadPage();
    }
  };

  readonly run = (
    files: ProgramFile[],
    entry: string,
    stdinProvider: StdinProvider,
    options: RunOptions = {},
  ): void => {
    if (this.activeRun !== null) {
      throw new Error("run was called while another run is active");
    }
    const request = {
      files: files.map(({ fileName, content }) => ({ fileName, content })),
      entry,
      dataFiles: (options.dataFiles ?? []).map(({ fileName, base64 }) => ({ fileName, base64 })),
      stdinLines: options.stdinLines ?? null,
      cpuTimeoutMs: options.cpuTimeoutMs ?? DEFAULT_CPU_TIMEOUT_MS,
      isTraced: options.isTraced ?? false,
    };
    this.activeRun = new ActiveRun(++this.lastRequestId, request, stdinProvider);
    this.startTimer = setTimeout(this.handleLoadError, START_TIMEOUT_MS);
    this.preload();
    this.send({ type: "run", runId: this.activeRun.id, request });
  };

  readonly stop = (): void => {
    if (this.activeRun !== null) {
      this.send({ type: "stop", runId: this.activeRun.id });
      this.endRun(this.activeRun, "stopped", null);
    }
  };

  readonly checkSyntax = async (source: string): Promise<SyntaxProblem | null> => {
    const checkId = ++this.lastRequestId;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const result = await new Promise<SyntaxResult>((settle) => {
      timer = setTimeout(() => settle({ status: "failed" }), START_TIMEOUT_MS);
      this.pendingChecks.set(checkId, { source, settle });
      this.preload();
      this.send({ type: "checkSyntax", checkId, source });
    });
    clearTimeout(timer);
    this.pendingChecks.delete(checkId);
    if (result.status === "failed") {
      throw new Error("The Python runtime could not compile source");
    }
    return result.problem;
  };

  readonly handleMessage = (json: string): void => {
    const message = pageMessageSchema.parse(JSON.parse(json));
    switch (message.type) {
      case "listening":
        return this.sendPendingRequests();
      case "loadFailed":
        return this.handleLoadError();
      case "reloadNeeded":
        this.isReloadNeeded = true;
        return this.reloadIfIdle();
      case "events":
        return this.handleEvents(message.runId, message.events);
      case "syntaxResult":
        return this.pendingChecks.get(message.checkId)?.settle(message.result);
    }
  };

  /** The next run or syntax check loads the page again. */
  readonly handleLoadError = (): void => {
    this.pageState = "unloaded";
    this.failRequests(LOAD_FAILED_LINE);
  };

  readonly handleTermination = (): void => {
    // Reloading a page that died while it loaded could repeat without end.
    if (this.pageState !== "listening") {
      return this.handleLoadError();
    }
    this.loadPage();
    this.failRequests(PAGE_TERMINATED_LINE);
  };

  private loadPage(): void {
    this.pageState = "loading";
    this.isReloadNeeded = false;
    this.page.load();
  }

  private reloadIfIdle(): void {
    if (this.isReloadNeeded && this.activeRun === null) {
      this.loadPage();
    }
  }

  /** Until the page listens, `sendPendingRequests` stands in for the message. */
  private send(message: AppMessage): void {
    if (this.pageState === "listening") {
      this.page.postMessage(JSON.stringify(message));
    }
  }

  private sendPendingRequests(): void {
    // A page that has already reported a load failure cannot serve them.
    if (this.pageState === "unloaded") {
      return;
    }
    this.pageState = "listening";
    if (this.activeRun !== null) {
      this.send({ type: "run", runId: this.activeRun.id, request: this.activeRun.request });
    }
    for (const [checkId, { source }] of this.pendingChecks) {
      this.send({ type: "checkSyntax", checkId, source });
    }
  }

  private failRequests(systemLine: string): void {
    this.pendingChecks.forEach((check) => check.settle({ status: "failed" }));
    const run = this.activeRun;
    if (run !== null) {
      this.emitter.emit("system", systemLine);
      this.endRun(run, "error", null);
    }
  }

  private handleEvents(runId: number, events: RunEvent[]): void {
    try {
      for (const event of events) {
        // A listener may stop the run between two events.
        if (this.activeRun?.id === runId) {
          this.handleEvent(this.activeRun, event);
        }
      }
    } finally {
      if (this.activeRun?.id === runId) {
        this.send({ type: "acknowledge", runId });
      }
    }
  }

  private handleEvent(run: ActiveRun, event: RunEvent): void {
    const { emit } = this.emitter;
    switch (event.type) {
      case "start":
        clearTimeout(this.startTimer);
        run.resumeClock();
        return emit("start", undefined);
      case "text":
        return emit(event.stream, event.text);
      case "system":
        return emit("system", event.text);
      case "linesDropped":
        return emit("linesDropped", event.lineCount);
      case "inputRequest":
        run.pauseClock();
        emit("inputRequest", { prompt: event.prompt, isSecret: event.isSecret });
        return void this.answerInput(run);
      case "dataFiles": {
        const dataFiles = run.applyDataFiles(event);
        return dataFiles === null ? undefined : emit("dataFiles", dataFiles);
      }
      case "done":
        return this.endRun(run, event.status, event.failure);
    }
  }

  private async answerInput(run: ActiveRun): Promise<void> {
    if (run !== this.activeRun) {
      return;
    }
    const line = await run.stdinProvider();
    if (run === this.activeRun) {
      run.resumeClock();
      this.send({ type: "input", runId: run.id, line });
    }
  }

  private endRun(run: ActiveRun, status: RunResult["status"], failure: Failure | null): void {
    if (run !== this.activeRun) {
      return;
    }
    clearTimeout(this.startTimer);
    run.pauseClock();
    this.activeRun = null;
    this.reloadIfIdle();
    run.fileWarnings.forEach((warning) => this.emitter.emit("system", warning));
    this.emitter.emit("done", { ...createPlainResult(status, run.getDurationMs()), ...failure });
  }
}
