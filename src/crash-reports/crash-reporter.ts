export interface CrashReporter {
  /** Called once the user has consented. */
  start(): void;
  /** Called when consent is withdrawn. */
  stop(): void;
  /** Does nothing unless the reporter is started. */
  reportError(error: unknown): void;
}
