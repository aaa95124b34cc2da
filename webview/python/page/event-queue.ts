import type { DataFilesEvent, RunEvent, TextEvent } from "@/runner/page-protocol";

const SEND_INTERVAL_MS = 16;
export const MAX_BATCH_SIZE = 128 * 1024;
/** Output is complete up to this size, however slowly the app reads it. */
export const LOSSLESS_OUTPUT_SIZE = 4 * 1024 * 1024;
/** Beyond that, the queue keeps this much of the latest output: more than the Console shows. */
export const MAX_BACKLOG_SIZE = 1024 * 1024;
/** Beyond that size, the app also receives batches less often. */
const FLOOD_SEND_INTERVAL_MS = 100;
/** Approximates the JSON around an event, so that many small events are bounded too. */
const EVENT_OVERHEAD_SIZE = 16;

function isOutput(event: RunEvent): event is TextEvent {
  return event.type === "text" && (event.stream === "stdout" || event.stream === "stderr");
}

function getSize(event: RunEvent): number {
  return EVENT_OVERHEAD_SIZE + (event.type === "text" ? event.text.length : 0);
}

function countLines(text: string): number {
  let lineCount = 0;
  for (let index = text.indexOf("\n"); index !== -1; index = text.indexOf("\n", index + 1)) {
    lineCount += 1;
  }
  return lineCount;
}

function mergeDataFiles(older: DataFilesEvent, newer: DataFilesEvent): DataFilesEvent {
  const files = [...older.changedFiles, ...newer.changedFiles];
  const filesByName = new Map(files.map((file) => [file.fileName, file]));
  return { ...newer, changedFiles: newer.fileNames.flatMap((name) => filesByName.get(name) ?? []) };
}

/**
 * Sends a run's events to the app in bounded batches, one at a time, so that no program can flood
 * the bridge. Only stdout and stderr are ever dropped, oldest first.
 */
export class EventQueue {
  private events: RunEvent[] = [];
  private dataFiles: DataFilesEvent | null = null;
  private droppedLineCount: number | null = null;
  private totalOutputSize = 0;
  private backlogSize = 0;
  private isAwaitingAcknowledgement = false;
  private nextSendAt = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly sendEvents: (events: RunEvent[]) => void) {}

  push(events: RunEvent[]): void {
    events.forEach((event) => this.append(event));
    if (this.isFlooded() && this.backlogSize > MAX_BACKLOG_SIZE * 1.5) {
      this.dropOldestOutput();
    }
    this.sendIfDue();
  }

  acknowledge(): void {
    this.isAwaitingAcknowledgement = false;
    this.sendIfDue();
  }

  clear(): void {
    this.events = [];
    this.dataFiles = null;
    this.droppedLineCount = null;
    clearTimeout(this.timer);
  }

  private isFlooded(): boolean {
    return this.totalOutputSize > LOSSLESS_OUTPUT_SIZE;
  }

  private append(event: RunEvent): void {
    if (event.type === "dataFiles") {
      this.dataFiles = this.dataFiles === null ? event : mergeDataFiles(this.dataFiles, event);
      return;
    }
    const last = this.events.at(-1);
    let addedSize = getSize(event);
    if (
      event.type === "text" &&
      last?.type === "text" &&
      last.stream === event.stream &&
      getSize(last) + event.text.length <= MAX_BATCH_SIZE
    ) {
      last.text += event.text;
      addedSize = event.text.length;
    } else {
      this.events.push({ ...event });
    }
    if (isOutput(event)) {
      this.totalOutputSize += addedSize;
      this.backlogSize += addedSize;
    }
  }

  private dropOldestOutput(): void {
    this.events = this.events.filter((event) => {
      if (!isOutput(event) || this.backlogSize - getSize(event) < MAX_BACKLOG_SIZE) {
        return true;
      }
      this.backlogSize -= getSize(event);
      this.droppedLineCount = (this.droppedLineCount ?? 0) + countLines(event.text);
      return false;
    });
  }

  private sendIfDue(): void {
    clearTimeout(this.timer);
    if (this.isAwaitingAcknowledgement || (this.events.length === 0 && this.dataFiles === null)) {
      return;
    }
    // The program has paused or ended, so the backlog is finite and the user is waiting for it.
    const lastType = this.events.at(-1)?.type;
    const isFinal = lastType === "inputRequest" || lastType === "done";
    const delayMs = this.nextSendAt - performance.now();
    if (delayMs > 0 && !isFinal) {
      this.timer = setTimeout(() => this.sendIfDue(), delayMs);
      return;
    }
    const batch = this.takeBatch();
    if (batch.some((event) => event.type !== "start")) {
      const intervalMs = this.isFlooded() ? FLOOD_SEND_INTERVAL_MS : SEND_INTERVAL_MS;
      this.nextSendAt = performance.now() + intervalMs;
    }
    this.isAwaitingAcknowledgement = true;
    this.sendEvents(batch);
  }

  private takeBatch(): RunEvent[] {
    const notices: RunEvent[] = [];
    // Data files overtake the backlog, which Stop discards.
    if (this.dataFiles !== null) {
      notices.push(this.dataFiles);
    }
    if (this.droppedLineCount !== null) {
      // Part of one very long line counts as a line.
      notices.push({ type: "linesDropped", lineCount: Math.max(this.droppedLineCount, 1) });
    }
    this.dataFiles = null;
    this.droppedLineCount = null;

    let eventCount = 0;
    let batchSize = 0;
    for (const event of this.events) {
      if (batchSize >= MAX_BATCH_SIZE) {
        break;
      }
      eventCount += 1;
      batchSize += getSize(event);
      this.backlogSize -= isOutput(event) ? getSize(event) : 0;
    }
    return [...notices, ...this.events.splice(0, eventCount)];
  }
}
