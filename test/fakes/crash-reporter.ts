export function createFakeCrashReporter() {
  const reporter = {
    isStarted: false,
    startCount: 0,
    reportedErrors: [] as unknown[],
    start() {
      reporter.isStarted = true;
      reporter.startCount += 1;
    },
    stop() {
      reporter.isStarted = false;
    },
    reportError(error: unknown) {
      if (reporter.isStarted) {
        reporter.reportedErrors.push(error);
      }
    },
  };
  return reporter;
}
