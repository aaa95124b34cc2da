const TICK_INTERVAL_MS = 50;
/** A longer gap means that the system suspended the page. Throttled timers tick each second. */
const MAX_TICK_GAP_MS = 2000;

/** Counts the time in which a program computes, and reports when it reaches `timeoutMs`. */
export class CpuTimer {
  private usedMs = 0;
  private lastTickAt = 0;
  private interval: ReturnType<typeof setInterval> | null = null;

  constructor(
    private readonly timeoutMs: number,
    private readonly onTimeout: () => void,
  ) {}

  resume(): void {
    this.lastTickAt = performance.now();
    this.interval ??= setInterval(() => this.tick(), TICK_INTERVAL_MS);
  }

  pause(): void {
    if (this.interval !== null) {
      this.countElapsedTime();
      clearInterval(this.interval);
      this.interval = null;
    }
  }

  /** Also checks the limit, because a page in the background gets messages but few ticks. */
  excludeTime(durationMs: number): void {
    this.usedMs -= durationMs;
    if (this.interval !== null) {
      this.tick();
    }
  }

  private countElapsedTime(): void {
    const now = performance.now();
    const gapMs = now - this.lastTickAt;
    this.lastTickAt = now;
    this.usedMs += gapMs > MAX_TICK_GAP_MS ? 0 : gapMs;
  }

  private tick(): void {
    this.countElapsedTime();
    if (this.usedMs >= this.timeoutMs) {
      this.pause();
      this.onTimeout();
    }
  }
}
