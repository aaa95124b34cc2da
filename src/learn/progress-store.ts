import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { memoizeByServices } from "@/services/memoize-by-services";
import type { Services } from "@/services/services";
import { useServices } from "@/services/services-context";
import { storageKeys } from "@/storage/keys";
import { getStorage } from "@/storage/storage";
import { createStoredValueFromRecords } from "@/storage/stored-value";
import { type Activity, applyActivity, type Progress } from "./progress";
import { createProgressRecords } from "./progress-records";

export const getProgress = memoizeByServices((services) => {
  const storage = getStorage(services);
  return createStoredValueFromRecords<Progress>(
    { storage, key: storageKeys.progress, defaultValue: [] },
    createProgressRecords(storage),
  );
});

/** Re-renders only when the selection changes, as each keystroke in a challenge updates the store. */
export function useProgress<Selection>(select: (progress: Progress) => Selection): Selection {
  return useStore(getProgress(useServices()).store, useShallow(select));
}

export function recordActivity(services: Services, activity: Omit<Activity, "updatedAt">): void {
  const updatedAt = new Date().toISOString();
  getProgress(services).update((progress) => applyActivity(progress, { ...activity, updatedAt }));
}

/** Clears every item's state and the code saved in challenges. Projects are not affected. */
export function resetProgress(services: Services): void {
  getProgress(services).update(() => []);
}
