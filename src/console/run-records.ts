import { z } from "zod";
import { memoizeByServices } from "@/services/memoize-by-services";
import { storageKeys } from "@/storage/keys";
import { getStorage, type Storage } from "@/storage/storage";
import { createStoredValue, type StoredValue } from "@/storage/stored-value";

const MAX_RECORD_COUNT = 200;

const runRecordSchema = z.object({
  id: z.string(),
  projectId: z.string().nullable(),
  startedAt: z.iso.datetime(),
  durationMs: z.int(),
  status: z.enum(["running", "awaitingInput", "finished", "error", "stopped", "timedOut"]),
  exitMessage: z.string().nullable(),
  errorType: z.string().nullable(),
  errorLine: z.int().nullable(),
});

export type RunRecord = z.infer<typeof runRecordSchema>;

function endInterruptedRun(record: RunRecord): RunRecord {
  const wasInterrupted = record.status === "running" || record.status === "awaitingInput";
  return wasInterrupted ? { ...record, status: "stopped" } : record;
}

/** Call while the project is not running, when an unfinished record means that the app ended. */
export function findLastRun(records: RunRecord[], projectId: string): RunRecord | undefined {
  const record = records.find((candidate) => candidate.projectId === projectId);
  return record && endInterruptedRun(record);
}

/** Puts `record` first. One run exists at a time, so any other unfinished record was interrupted. */
export function putRunRecord(records: RunRecord[], record: RunRecord): RunRecord[] {
  const olderRecords = records.filter(({ id }) => id !== record.id).map(endInterruptedRun);
  return [record, ...olderRecords].slice(0, MAX_RECORD_COUNT);
}

export function createRunRecords(storage: Storage): StoredValue<RunRecord[]> {
  return createStoredValue({
    storage,
    key: storageKeys.runRecords,
    schema: z.array(runRecordSchema),
    defaultValue: [],
  });
}

export const getRunRecords = memoizeByServices((services) =>
  createRunRecords(getStorage(services)),
);
