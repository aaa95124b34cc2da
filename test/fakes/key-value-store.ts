import type { KeyValueStore } from "@/storage/key-value-store";

/** Android's CursorWindow: a larger value can be written but never read. */
const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;
/** The database size that plugins/with-storage-settings.js sets. */
const DEFAULT_CAPACITY_BYTES = 512 * 1024 * 1024;

export interface FakeKeyValueStore extends KeyValueStore {
  items: Map<string, string>;
  /** Each key passed to `getItem` or `multiGet`, in order. */
  readKeys: string[];
  /** Each key that was set or removed, in order. */
  writtenKeys: string[];
  capacityBytes: number;
  /** Writes and removals reject once this reaches 0, as if the process had ended. */
  remainingWriteCount: number;
  isReadFailing: (key: string) => boolean;
  isWriteFailing: (key: string) => boolean;
  isListingFailing: boolean;
  getUsedBytes(): number;
}

/** An in-memory AsyncStorage with Android's limits. Assign to its fields to inject failures. */
export function createFakeKeyValueStore(
  initialItems: Iterable<readonly [string, string]> = [],
): FakeKeyValueStore {
  const items = new Map(initialItems);

  function getItemBytes(key: string, value: string | undefined) {
    return value === undefined ? 0 : Buffer.byteLength(key) + Buffer.byteLength(value);
  }

  function readItem(key: string) {
    fake.readKeys.push(key);
    const value = items.get(key);
    if (fake.isReadFailing(key)) {
      throw new Error(`Injected read failure for key ${key}`);
    }
    if (getItemBytes(key, value) > MAX_READABLE_VALUE_BYTES) {
      throw new Error("Row too big to fit into CursorWindow");
    }
    return value ?? null;
  }

  function beginWrite(key: string) {
    if (fake.remainingWriteCount <= 0 || fake.isWriteFailing(key)) {
      throw new Error(`Injected write failure for key ${key}`);
    }
    fake.remainingWriteCount -= 1;
    fake.writtenKeys.push(key);
  }

  const fake: FakeKeyValueStore = {
    items,
    readKeys: [],
    writtenKeys: [],
    capacityBytes: DEFAULT_CAPACITY_BYTES,
    remainingWriteCount: Infinity,
    isReadFailing: () => false,
    isWriteFailing: () => false,
    isListingFailing: false,
    getUsedBytes: () => [...items].reduce((sum, [key, value]) => sum + getItemBytes(key, value), 0),
    getItem: async (key) => readItem(key),
    multiGet: async (keys) => keys.map((key) => [key, readItem(key)] as const),
    async setItem(key, value) {
      const addedBytes = getItemBytes(key, value) - getItemBytes(key, items.get(key));
      if (addedBytes > 0 && fake.getUsedBytes() + addedBytes > fake.capacityBytes) {
        throw new Error("database or disk is full (code 13 SQLITE_FULL)");
      }
      beginWrite(key);
      items.set(key, value);
    },
    async removeItem(key) {
      beginWrite(key);
      items.delete(key);
    },
    async getAllKeys() {
      if (fake.isListingFailing) {
        throw new Error("Injected failure of getAllKeys");
      }
      return [...items.keys()];
    },
  };
  return fake;
}
