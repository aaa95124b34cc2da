import type { Failure, RunRequest } from "@/runner/page-protocol";
import type { InputRequest } from "@/runner/python-runner";
import { CRASHED_LINE, REPLAY_DIVERGED_LINE } from "@/runner/system-lines";
import { readRealTime, setActiveJournal } from "../patches/recorded-sources";
import type { WorkerMessage } from "../worker-protocol";
import { blockThread } from "./block-thread";
import { ReplayRequired, type InputChannel } from "./input-channels";
import type { Interpreter } from "./interpreter";
import { Journal, ReplayDivergence } from "./journal";
import { ProgramExit, type PendingLine, type ProgramHost, type StreamName } from "./program-host";
import { ProgressSender } from "./progress-sender";
import { ProjectDirectory } from "./project-directory";
import { RateLimiter } from "./rate-limiter";

/** Reading the clock at every poll would slow a pure computation measurably. */
const POLLS_PER_CLOCK_READ = 16;
/** A sleep is cut into slices, between which output and heartbeats are posted. */
const SLEEP_SLICE_MS = 25;
/** A slice that takes longer was suspended, which the page's CPU timer has not counted. */
const MAX_SLICE_CREDIT_MS = 2000;
const FILE_REPORT_COST_MS = 100;
const FILE_REPORT_BURST_MS = 4000;
/** Keeps the time spent reporting files to a tenth of the run. */
const FILE_REPORT_DURATION_FACTOR = 10;

interface ExecutionOptions {
  interpreter: Interpreter;
  request: RunRequest;
  channel: InputChannel;
  post: (message: WorkerMessage) => void;
}

function describeExit(exitCode: number): Failure | null {
  if (exitCode === 0) {
    return null;
  }
  const location = { errorFile: null, errorLine: null, errorFacts: null };
  return { errorType: "SystemExit", errorMessage: String(exitCode), ...location };
}

/** One run in the worker. On the `replay` channel it executes the program once for each answer. */
export class Execution implements ProgramHost {
  private readonly sender: ProgressSender;
  private readonly directory: ProjectDirectory;
  private readonly fileReportLimiter = new RateLimiter(FILE_REPORT_BURST_MS);
  private readonly journal: Journal | null;
  private pollCount = 0;
  private knownLineIndex = 0;

  constructor(private readonly options: ExecutionOptions) {
    const { interpreter, request, channel, post } = options;
    this.sender = new ProgressSender(post);
    this.directory = new ProjectDirectory(interpreter.module, request, () => this.reportIfDue());
    this.journal = channel.needsJournal && request.stdinLines === null ? new Journal() : null;
  }

  /** Posts every event of the run, and resolves with false if the interpreter crashed. */
  async run(): Promise<boolean> {
    this.sender.addEvent({ type: "start" });
    this.sender.flush();
    try {
      const failure = await this.executeUntilDone();
      this.finish(failure === null ? "finished" : "error", failure);
      return true;
    } catch (error) {
      const hasDiverged = error instanceof ReplayDivergence;
      const text = hasDiverged ? REPLAY_DIVERGED_LINE : CRASHED_LINE;
      this.sender.addEvent({ type: "system", text });
      this.finish("error", null);
      return hasDiverged;
    }
  }

  write(stream: StreamName, bytes: Uint8Array): void {
    // The tracer and turtle may batch by time or identity, so only program output is compared.
    if (stream === "stdout" || stream === "stderr") {
      this.journal?.hashOutput(bytes);
    }
    if (!this.isReplaying()) {
      this.sender.write(stream, bytes);
    }
  }

  readLine(request: InputRequest): PendingLine {
    const { stdinLines } = this.options.request;
    if (stdinLines !== null) {
      return stdinLines[this.knownLineIndex++] ?? null;
    }
    this.journal?.hashOutput(new TextEncoder().encode(request.prompt));
    if (this.journal?.isReplaying()) {
      const line = this.journal.replayAnswer();
      return this.journal.isReplaying() ? line : this.resume(line);
    }
    this.reportFiles();
    this.sender.addEvent({ type: "inputRequest", ...request });
    this.sender.flush();
    const line = this.options.channel.waitForLine();
    return line instanceof Promise ? line.then((value) => this.resume(value)) : this.resume(line);
  }

  sleep(durationMs: number): void {
    const deadline = readRealTime() + (this.isReplaying() ? 0 : durationMs);
    for (let now = readRealTime(); now < deadline; now = readRealTime()) {
      this.reportIfDue();
      blockThread(Math.min(deadline - readRealTime(), SLEEP_SLICE_MS));
      const sliceMs = readRealTime() - now;
      this.sender.addSleptTime(sliceMs > MAX_SLICE_CREDIT_MS ? 0 : sliceMs);
    }
  }

  poll(): void {
    this.pollCount = (this.pollCount + 1) % POLLS_PER_CLOCK_READ;
    if (this.pollCount === 0 || this.sender.hasPendingOutput()) {
      this.reportIfDue();
    }
  }

  handleUncaughtException(): void {
    this.directory.abandonOverwrites();
  }

  private isReplaying(): boolean {
    return this.journal?.isReplaying() ?? false;
  }

  private resume(line: string | null): string | null {
    this.options.post({ type: "resumed" });
    return line;
  }

  private async executeUntilDone(): Promise<Failure | null> {
    for (;;) {
      try {
        const failure = await this.executeOnce();
        if (this.isReplaying()) {
          throw new ReplayDivergence("The program ended before it read every recorded answer");
        }
        return failure;
      } catch (error) {
        if (!(error instanceof ReplayRequired)) {
          throw error;
        }
        // The heap is restored while the user types.
        this.options.interpreter.restoreHeap();
        this.journal?.rewindWithAnswer(await error.answer);
      }
    }
  }

  private async executeOnce(): Promise<Failure | null> {
    const { interpreter, request } = this.options;
    setActiveJournal(this.journal);
    try {
      interpreter.attachHost(this);
      this.directory.populate();
      return await interpreter.runProgram(request.entry, request.isTraced);
    } catch (error) {
      if (error instanceof ProgramExit) {
        return describeExit(error.exitCode);
      }
      throw error;
    } finally {
      this.directory.stopWatching();
      setActiveJournal(null);
    }
  }

  private finish(status: "finished" | "error", failure: Failure | null): void {
    this.reportFiles();
    this.sender.addEvent({ type: "done", status, failure });
    this.sender.flush();
  }

  private reportIfDue(): void {
    if (this.directory.hasUnreportedChanges) {
      const startedAt = readRealTime();
      if (this.fileReportLimiter.getDelayMs(startedAt) <= 0) {
        this.reportFiles();
        const durationCostMs = (readRealTime() - startedAt) * FILE_REPORT_DURATION_FACTOR;
        this.fileReportLimiter.spend(startedAt, FILE_REPORT_COST_MS + durationCostMs);
      }
    }
    this.sender.flushIfDue();
  }

  private reportFiles(): void {
    // A replay passes through earlier contents, which must not replace the kept ones.
    const changes = this.isReplaying() ? null : this.directory.takeChanges();
    if (changes !== null) {
      this.sender.addEvent(changes);
    }
  }
}
