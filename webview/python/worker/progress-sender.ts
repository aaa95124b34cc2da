import type { RunEvent } from "@/runner/page-protocol";
import { readRealTime } from "../patches/recorded-sources";
import type { WorkerMessage } from "../worker-protocol";
import { blockThread } from "./block-thread";
import type { StreamName } from "./program-host";
import { RateLimiter } from "./rate-limiter";

const BUFFER_BYTES = 64 * 1024;
const HEARTBEAT_INTERVAL_MS = 50;
/** With the burst, the first 1,000 writes are posted singly, and later ones 250 times a second. */
const MESSAGE_COST_MS = 4;
const BURST_MS = 4000;
/** Limits sustained output to about 8 MB a second, which the page handles without a backlog. */
const BYTES_PER_COST_MS = 16 * 1024;
const EVENT_OVERHEAD_BYTES = 32;
/** Applies while the rate is exceeded. Reading the clock costs more than a short write. */
const WRITES_PER_CLOCK_READ = 16;

function createDecoder(): TextDecoder {
  return new TextDecoder("utf-8", { ignoreBOM: true });
}

const lineDecoder = createDecoder();

/**
 * Posts a run's events to the page. A worker that executes cannot use a timer, so output is posted
 * at once while the rate allows it, and otherwise by a later write or poll.
 */
export class ProgressSender {
  private readonly buffer = new Uint8Array(BUFFER_BYTES);
  private readonly decoders = { stdout: createDecoder(), stderr: createDecoder() };
  private readonly limiter = new RateLimiter(BURST_MS);
  private bufferedStream: "stdout" | "stderr" = "stdout";
  private bufferedBytes = 0;
  private events: RunEvent[] = [];
  private pendingBytes = 0;
  private sleptMs = 0;
  private lastPostAt = 0;
  private uncheckedWriteCount = 0;

  constructor(private readonly post: (message: WorkerMessage) => void) {}

  hasPendingOutput(): boolean {
    return this.pendingBytes > 0;
  }

  write(stream: StreamName, bytes: Uint8Array): void {
    if (stream === "drawing" || stream === "trace") {
      this.addEvent({ type: "text", stream, text: lineDecoder.decode(bytes) });
      this.pendingBytes += bytes.length;
      return this.flushIfDue();
    }
    if (stream !== this.bufferedStream) {
      this.decodeBuffer();
      this.bufferedStream = stream;
    }
    let remainder = bytes;
    while (this.bufferedBytes + remainder.length > BUFFER_BYTES) {
      const freeBytes = BUFFER_BYTES - this.bufferedBytes;
      this.appendBytes(remainder.subarray(0, freeBytes));
      remainder = remainder.subarray(freeBytes);
      this.flushIfDue();
    }
    this.appendBytes(remainder);
    if (this.uncheckedWriteCount > 0) {
      this.uncheckedWriteCount -= 1;
    } else {
      this.flushIfDue();
    }
  }

  addEvent(event: RunEvent): void {
    this.decodeBuffer();
    this.events.push(event);
    this.pendingBytes += EVENT_OVERHEAD_BYTES;
  }

  addSleptTime(durationMs: number): void {
    this.sleptMs += durationMs;
  }

  flushIfDue(): void {
    const now = readRealTime();
    const delayMs = this.limiter.getDelayMs(now);
    this.uncheckedWriteCount = delayMs > 0 ? WRITES_PER_CLOCK_READ : 0;
    const isHeartbeatDue = now - this.lastPostAt >= HEARTBEAT_INTERVAL_MS;
    if (this.pendingBytes >= BUFFER_BYTES) {
      blockThread(delayMs);
      this.flush();
    } else if (this.hasPendingOutput() ? delayMs <= 0 : isHeartbeatDue) {
      this.flush();
    }
  }

  flush(): void {
    this.decodeBuffer();
    this.post({ type: "progress", events: this.events, sleptMs: this.sleptMs });
    this.lastPostAt = readRealTime();
    this.limiter.spend(this.lastPostAt, MESSAGE_COST_MS + this.pendingBytes / BYTES_PER_COST_MS);
    this.events = [];
    this.pendingBytes = 0;
    this.sleptMs = 0;
  }

  private appendBytes(bytes: Uint8Array): void {
    this.buffer.set(bytes, this.bufferedBytes);
    this.bufferedBytes += bytes.length;
    this.pendingBytes += bytes.length;
  }

  private decodeBuffer(): void {
    if (this.bufferedBytes > 0) {
      const stream = this.bufferedStream;
      // A character that is split between two buffers is completed by the next call.
      const text = this.decoders[stream].decode(this.buffer.subarray(0, this.bufferedBytes), {
        stream: true,
      });
      this.events.push({ type: "text", stream, text });
      this.pendingBytes += EVENT_OVERHEAD_BYTES;
      this.bufferedBytes = 0;
    }
  }
}
