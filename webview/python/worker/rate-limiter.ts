/**
 * A token bucket that refills with elapsed time. Work is allowed in a burst of `burstMs`, and then
 * as fast as its costs, in milliseconds, elapse.
 */
export class RateLimiter {
  private paidUntil = -Infinity;

  constructor(private readonly burstMs: number) {}

  /** Returns a value of 0 or less when work is allowed at `now`. */
  getDelayMs(now: number): number {
    return this.paidUntil - this.burstMs - now;
  }

  spend(now: number, costMs: number): void {
    this.paidUntil = Math.max(this.paidUntil, now) + costMs;
  }
}
