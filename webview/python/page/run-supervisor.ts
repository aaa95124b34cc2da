import type { AppMessage, RunEvent, RunRequest } from "@/runner/page-protocol";
import { CRASHED_LINE } from "@/runner/system-lines";
import { createLineBuffer, writeSharedLine } from "../line-buffer";
import type { InputChannelName, WorkerMessage } from "../worker-protocol";
import { CpuTimer } from "./cpu-timer";
import { EventQueue } from "./event-queue";
import type { Lease, WorkerPool } from "./worker-pool";

interface SupervisorOptions {
  pool: WorkerPool;
  channelName: InputChannelName;
  request: RunRequest;
  sendEvents: (events: RunEvent[]) => void;
}

/** Connects one run's worker to the app, and ends the run on Stop, a timeout or a crash. */
export class RunSupervisor {
  private readonly queue: EventQueue;
  private readonly cpuTimer: CpuTimer;
  private readonly lineBuffer: SharedArrayBuffer | null;
  private readonly lease: Lease;
  private state: "executing" | "awaitingInput" | "ended" = "executing";

  constructor({ pool, channelName, request, sendEvents }: SupervisorOptions) {
    this.queue = new EventQueue(sendEvents);
    this.lineBuffer = channelName === "shared-buffer" ? createLineBuffer() : null;
    this.cpuTimer = new CpuTimer(request.cpuTimeoutMs, () => {
      this.cancelExecution();
      this.queue.push([{ type: "done", status: "timedOut", failure: null }]);
    });
    this.lease = pool.requestLease({
      onGrant: () => this.lease.post({ type: "run", request, lineBuffer: this.lineBuffer }),
      onMessage: (message) => this.handleWorkerMessage(message),
      onCrash: () => this.handleCrash(),
    });
  }

  handleAppMessage(message: Extract<AppMessage, { type: "input" | "stop" | "acknowledge" }>): void {
    switch (message.type) {
      case "input":
        return this.sendInput(message.line);
      case "acknowledge":
        return this.queue.acknowledge();
      case "stop":
        this.queue.clear();
        return this.cancelExecution();
    }
  }

  private sendInput(line: string | null): void {
    this.state = "executing";
    if (this.lineBuffer === null) {
      this.lease.post({ type: "input", line });
    } else {
      writeSharedLine(this.lineBuffer, line);
    }
  }

  private cancelExecution(): void {
    if (this.state !== "ended") {
      this.cpuTimer.pause();
      // On the shared-buffer channel, a worker that awaits input is blocked rather than idle.
      this.lease.cancel(this.state === "executing" || this.lineBuffer !== null);
      this.state = "ended";
    }
  }

  private handleCrash(): void {
    if (this.state !== "ended") {
      this.cancelExecution();
      this.queue.push([
        { type: "system", text: CRASHED_LINE },
        { type: "done", status: "error", failure: null },
      ]);
    }
  }

  private handleWorkerMessage(message: WorkerMessage): void {
    if (message.type === "resumed") {
      this.cpuTimer.resume();
    } else if (message.type === "progress") {
      message.events.forEach((event) => this.updateState(event));
      this.queue.push(message.events);
      this.cpuTimer.excludeTime(message.sleptMs);
    }
  }

  private updateState(event: RunEvent): void {
    if (event.type === "start") {
      this.cpuTimer.resume();
    } else if (event.type === "inputRequest" || event.type === "done") {
      this.cpuTimer.pause();
      this.state = event.type === "done" ? "ended" : "awaitingInput";
    }
  }
}
