import { expect, test } from "vitest";
import { formatEditTime } from "./format-edit-time";

// Times without an offset are local, so the results hold in every time zone.
const NOW_MS = Date.parse("2026-07-20T12:00:00");

test.each([
  ["2026-07-20T12:05:00", "Just now"],
  ["2026-07-20T11:59:01", "Just now"],
  ["2026-07-20T11:58:00", "2 min ago"],
  ["2026-07-20T11:00:00", "1 hour ago"],
  ["2026-07-19T12:30:00", "23 hours ago"],
  ["2026-07-19T01:00:00", "Yesterday"],
  ["2026-07-18T23:00:00", "2 days ago"],
  ["2026-07-13T12:00:00", "Last week"],
  ["2026-07-06T12:00:00", "2 weeks ago"],
  ["2026-06-15T12:00:00", "Last month"],
  ["2026-01-15T12:00:00", "6 months ago"],
  ["2024-01-15T12:00:00", "2 years ago"],
])("an edit at %s is %s", (localTime, expectedText) => {
  expect(formatEditTime(new Date(localTime).toISOString(), NOW_MS)).toBe(expectedText);
});
