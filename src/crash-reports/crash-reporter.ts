export interface CrashReporter {
  /** Called while the user consents. Does nothing if the reporter is already started. */
  start(): void;
  /** Called while the user does not consent. Does nothing if the reporter is not started. */
  stop(): void;
  /** Does nothing unless the reporter is started. */
  reportError(error: unknown): void;
}
