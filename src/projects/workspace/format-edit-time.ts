import { formatCount } from "@/text/format-number";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

const LONG_UNITS = [
  { unit: "year", dayCount: 365 },
  { unit: "month", dayCount: 30 },
  { unit: "week", dayCount: 7 },
];

function getLocalMidnight(timeMs: number): number {
  return new Date(timeMs).setHours(0, 0, 0, 0);
}

/** Hermes has no `Intl.RelativeTimeFormat`. From 24 hours on, it counts calendar days. */
export function formatEditTime(updatedAt: string, nowMs: number): string {
  const editedMs = Date.parse(updatedAt);
  const elapsedMs = nowMs - editedMs;
  if (elapsedMs < MINUTE_MS) {
    return "Just now";
  }
  if (elapsedMs < HOUR_MS) {
    return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  }
  // Rounded, because a day with a clock change has 23 or 25 hours.
  const elapsedDays = Math.round((getLocalMidnight(nowMs) - getLocalMidnight(editedMs)) / DAY_MS);
  if (elapsedMs < DAY_MS || elapsedDays === 0) {
    return `${formatCount(Math.floor(elapsedMs / HOUR_MS), "hour")} ago`;
  }
  const longUnit = LONG_UNITS.find(({ dayCount }) => elapsedDays >= dayCount);
  if (longUnit === undefined) {
    return elapsedDays === 1 ? "Yesterday" : `${elapsedDays} days ago`;
  }
  const count = Math.floor(elapsedDays / longUnit.dayCount);
  return count === 1 ? `Last ${longUnit.unit}` : `${count} ${longUnit.unit}s ago`;
}
