import type { RunStatus } from "./run-session";

const STATUS_LABELS: Record<RunStatus, string> = {
  idle: "Not run yet",
  starting: "Starting Python…",
  running: "Running…",
  awaitingInput: "Waiting for input",
  finished: "Finished",
  error: "Error",
  stopped: "Stopped",
  timedOut: "Timed out",
};

function formatDuration(durationMs: number): string {
  const seconds = Math.max(durationMs / 1000, 0.01);
  return `${seconds.toFixed(seconds < 10 ? 2 : 1)} s`;
}

export function getStatusText(status: RunStatus, durationMs?: number): string {
  const label = STATUS_LABELS[status];
  return durationMs === undefined ? label : `${label} · ${formatDuration(durationMs)}`;
}
