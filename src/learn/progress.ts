import { z } from "zod";

/** In ascending order. An item's state never moves backwards. */
const PROGRESS_STATES = ["notStarted", "viewed", "attempted", "solved"] as const;

export const progressEntrySchema = z.object({
  itemId: z.string(),
  itemType: z.enum(["lesson", "challenge"]),
  state: z.enum(PROGRESS_STATES),
  lastCode: z.string().nullable(),
  updatedAt: z.iso.datetime(),
});

export const progressSchema = z.array(progressEntrySchema);

export type ProgressEntry = z.infer<typeof progressEntrySchema>;
export type Progress = ProgressEntry[];

/** An omitted `lastCode` keeps the stored code. */
export type Activity = Omit<ProgressEntry, "lastCode"> & { lastCode?: string | null };

type ProgressState = ProgressEntry["state"];

function getFurthestState(left: ProgressState, right: ProgressState): ProgressState {
  return PROGRESS_STATES.indexOf(left) > PROGRESS_STATES.indexOf(right) ? left : right;
}

export function findEntry(progress: Progress, itemId: string): ProgressEntry | undefined {
  return progress.find((entry) => entry.itemId === itemId);
}

export function applyActivity(progress: Progress, activity: Activity): Progress {
  const previous = findEntry(progress, activity.itemId);
  const { lastCode = previous?.lastCode ?? null } = activity;
  const state = getFurthestState(previous?.state ?? "notStarted", activity.state);
  return [...progress.filter((entry) => entry !== previous), { ...activity, state, lastCode }];
}

function mergeEntries(current: ProgressEntry, restored: ProgressEntry): ProgressEntry {
  const isRestoredNewer = Date.parse(restored.updatedAt) > Date.parse(current.updatedAt);
  return {
    ...(isRestoredNewer ? restored : current),
    state: getFurthestState(current.state, restored.state),
    lastCode: current.lastCode ?? restored.lastCode,
  };
}

/** Adds a backup's progress. It keeps the furthest state and never replaces code on this device. */
export function mergeProgress(current: Progress, restored: Progress): Progress {
  const entries = new Map(current.map((entry) => [entry.itemId, entry]));
  for (const entry of restored) {
    const existing = entries.get(entry.itemId);
    entries.set(entry.itemId, existing === undefined ? entry : mergeEntries(existing, entry));
  }
  return [...entries.values()];
}

/** A lesson is complete once viewed, and a challenge once solved. */
export function isEntryComplete({ itemType, state }: ProgressEntry): boolean {
  return itemType === "lesson" ? state !== "notStarted" : state === "solved";
}

export function getCompletedIds(progress: Progress): Set<string> {
  return new Set(progress.filter(isEntryComplete).map((entry) => entry.itemId));
}
