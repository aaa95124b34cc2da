import type { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { ReadResult, Storage } from "./storage";

type Transform<Value> = (value: Value) => Value;

/** A value that is kept in memory and saved after each update. */
export interface StoredValue<Value> {
  /** The state is the value itself: `defaultValue` until `load` resolves. */
  store: StoreApi<Value>;
  /** Resolves with false after a failed read, and the next call reads again. Never rejects. */
  load(): Promise<boolean>;
  /**
   * Applies `transform` at once and schedules a save. Until the key has been read, `transform` is
   * kept and applied again to the stored value, so it must be a pure function.
   */
  update(transform: Transform<Value>): void;
}

interface StoredValueOptions<Value> {
  storage: Storage;
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

/** How a value is laid out in storage. */
export interface ValueRecords<Value> {
  read(): Promise<ReadResult<Value>>;
  write(value: Value): Promise<void>;
}

/** Saves the value as JSON under `key`. */
export function createStoredValue<Value>({
  schema,
  ...options
}: StoredValueOptions<Value>): StoredValue<Value> {
  const { storage, key } = options;
  return createStoredValueFromRecords(options, {
    read: () => storage.read(key, schema),
    write: (value) => storage.write(key, value),
  });
}

/** For a value that spans several keys. `key` identifies its scheduled save. */
export function createStoredValueFromRecords<Value>(
  { storage, key, defaultValue }: Omit<StoredValueOptions<Value>, "schema">,
  records: ValueRecords<Value>,
): StoredValue<Value> {
  const store = createStore<Value>(() => defaultValue);
  const earlyTransforms: Transform<Value>[] = [];
  let isLoaded = false;

  async function load(): Promise<boolean> {
    if (isLoaded) {
      return true;
    }
    const result = await records.read();
    // A concurrent call may have finished first.
    if (isLoaded || result.status === "failed") {
      return isLoaded;
    }
    isLoaded = true;
    const transforms = earlyTransforms.splice(0);
    if (result.status === "found") {
      store.setState(
        transforms.reduce((value, transform) => transform(value), result.value),
        true,
      );
    }
    return true;
  }

  async function saveValue(): Promise<void> {
    if (!(await load())) {
      throw new Error(`Key ${key} could not be read, so it is not overwritten`);
    }
    await records.write(store.getState());
  }

  function update(transform: Transform<Value>): void {
    if (!isLoaded) {
      earlyTransforms.push(transform);
    }
    store.setState(transform(store.getState()), true);
    storage.schedule(key, saveValue);
  }

  return { store, load, update };
}
