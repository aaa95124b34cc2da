import type { RunResult } from "./python-runner";

/** The result of a run that ended without a Python exception. */
export function createPlainResult(status: RunResult["status"], durationMs: number): RunResult {
  return {
    status,
    durationMs,
    errorType: null,
    errorMessage: null,
    errorFile: null,
    errorLine: null,
    errorFacts: null,
  };
}
