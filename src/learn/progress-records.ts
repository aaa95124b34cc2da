import { z } from "zod";
import { getChallengeCodeKey, storageKeys } from "@/storage/keys";
import type { ReadResult, Storage } from "@/storage/storage";
import type { ValueRecords } from "@/storage/stored-value";
import { type Progress, progressEntrySchema } from "./progress";

const entriesSchema = z.array(progressEntrySchema.omit({ lastCode: true }));

function mapCodeByItemId(progress: Progress): Map<string, string> {
  return new Map(
    progress.flatMap(({ itemId, lastCode }) => (lastCode === null ? [] : [[itemId, lastCode]])),
  );
}

/** Each challenge's code has its own key, because together they can exceed Android's 2 MB. */
export function createProgressRecords(storage: Storage): ValueRecords<Progress> {
  let savedCode = new Map<string, string>();

  async function read(): Promise<ReadResult<Progress>> {
    const entries = await storage.read(storageKeys.progress, entriesSchema);
    if (entries.status !== "found") {
      return entries;
    }
    const codeKeys = entries.value.map(({ itemId }) => getChallengeCodeKey(itemId));
    const codeResults = await storage.readMany(codeKeys, z.string());
    const progress = entries.value.map((entry, index) => {
      const code = codeResults[index];
      return { ...entry, lastCode: code?.status === "found" ? code.value : null };
    });
    savedCode = mapCodeByItemId(progress);
    return { status: "found", value: progress };
  }

  async function write(progress: Progress): Promise<void> {
    const currentCode = mapCodeByItemId(progress);
    for (const itemId of new Set([...savedCode.keys(), ...currentCode.keys()])) {
      const code = currentCode.get(itemId);
      if (code === undefined) {
        await storage.remove(getChallengeCodeKey(itemId));
        savedCode.delete(itemId);
      } else if (code !== savedCode.get(itemId)) {
        await storage.write(getChallengeCodeKey(itemId), code);
        savedCode.set(itemId, code);
      }
    }
    await storage.write(storageKeys.progress, entriesSchema.parse(progress));
  }

  return { read, write };
}
