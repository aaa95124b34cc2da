import type { z } from "zod";
import { showToast } from "@/components/ui/toast-store";
import { memoizeByServices } from "@/services/memoize-by-services";
import { parseJson } from "@/text/parse-json";
import type { KeyValueStore } from "./key-value-store";
import { getRecoveryKey } from "./keys";
import { createWriteQueue, type WriteQueue } from "./write-queue";

const READ_BATCH_SIZE = 250;
const READ_PROBLEM_MESSAGE = "Some saved data couldn't be read. Nothing has been deleted.";
const WRITE_PROBLEM_MESSAGE =
  "Couldn't save your changes. Pynook will keep trying. Check that your phone has free space.";

/** "invalid": the value failed validation. "failed": the store rejected, and may work later. */
export type ReadResult<Value> =
  | { status: "found"; value: Value }
  | { status: "missing" | "invalid" | "failed" };

export interface Storage extends WriteQueue {
  read<Value>(key: string, schema: z.ZodType<Value>): Promise<ReadResult<Value>>;
  /** Returns one result for each key, in order. One unreadable key does not affect the others. */
  readMany<Value>(keys: string[], schema: z.ZodType<Value>): Promise<ReadResult<Value>[]>;
  /** Copies the value of `key` to a recovery key if its last read failed or was invalid. */
  preserveUnreadable(key: string): Promise<void>;
  /** Call from a scheduled task. It calls `preserveUnreadable` first, and `remove` does not. */
  write(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
  listKeys(): Promise<readonly string[]>;
}

interface StorageOptions {
  keyValueStore: KeyValueStore;
  createId: () => string;
  /** Receives a sentence for the user after a failed read or write. */
  onProblem: (message: string) => void;
}

function toReadResult<Value>(json: string | null, schema: z.ZodType<Value>): ReadResult<Value> {
  if (json === null) {
    return { status: "missing" };
  }
  const value = parseJson(json, schema);
  return value === undefined ? { status: "invalid" } : { status: "found", value };
}

export function createStorage({ keyValueStore, createId, onProblem }: StorageOptions): Storage {
  const unreadableKeys = new Set<string>();

  function markUnreadable(key: string): void {
    if (!unreadableKeys.has(key)) {
      unreadableKeys.add(key);
      onProblem(READ_PROBLEM_MESSAGE);
    }
  }

  function parseItem<Value>(
    key: string,
    json: string | null,
    schema: z.ZodType<Value>,
  ): ReadResult<Value> {
    const result = toReadResult(json, schema);
    if (result.status === "invalid") {
      markUnreadable(key);
    } else {
      unreadableKeys.delete(key);
    }
    return result;
  }

  async function read<Value>(key: string, schema: z.ZodType<Value>): Promise<ReadResult<Value>> {
    try {
      return parseItem(key, await keyValueStore.getItem(key), schema);
    } catch {
      markUnreadable(key);
      return { status: "failed" };
    }
  }

  async function readBatch<Value>(
    keys: string[],
    schema: z.ZodType<Value>,
  ): Promise<ReadResult<Value>[]> {
    try {
      const items = new Map(await keyValueStore.multiGet(keys));
      return keys.map((key) => parseItem(key, items.get(key) ?? null, schema));
    } catch {
      // `multiGet` rejects as a whole when one key is unreadable.
      return Promise.all(keys.map((key) => read(key, schema)));
    }
  }

  async function readMany<Value>(
    keys: string[],
    schema: z.ZodType<Value>,
  ): Promise<ReadResult<Value>[]> {
    const results: ReadResult<Value>[] = [];
    for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
      results.push(...(await readBatch(keys.slice(start, start + READ_BATCH_SIZE), schema)));
    }
    return results;
  }

  async function preserveUnreadable(key: string): Promise<void> {
    if (unreadableKeys.has(key)) {
      const unreadJson = await keyValueStore.getItem(key);
      if (unreadJson !== null) {
        await keyValueStore.setItem(getRecoveryKey(key, createId()), unreadJson);
      }
      unreadableKeys.delete(key);
    }
  }

  async function write(key: string, value: unknown): Promise<void> {
    await preserveUnreadable(key);
    await keyValueStore.setItem(key, JSON.stringify(value));
  }

  return {
    ...createWriteQueue(() => onProblem(WRITE_PROBLEM_MESSAGE)),
    read,
    readMany,
    preserveUnreadable,
    write,
    remove: (key) => keyValueStore.removeItem(key),
    listKeys: () => keyValueStore.getAllKeys(),
  };
}

export const getStorage = memoizeByServices(({ keyValueStore, createId }) =>
  createStorage({ keyValueStore, createId, onProblem: (message) => showToast(message, "error") }),
);
