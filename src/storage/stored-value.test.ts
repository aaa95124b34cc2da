import { beforeEach, expect, test, vi } from "vitest";
import { z } from "zod";
import { createFakeKeyValueStore } from "@test/fakes/key-value-store";
import { createTestStorage } from "@test/project-fixtures";
import { createStoredValue } from "./stored-value";

beforeEach(() => void vi.useFakeTimers());

function createList(storedJson) {
  const context = createTestStorage(createFakeKeyValueStore([["list", storedJson]]));
  const { storage } = context;
  const schema = z.array(z.string());
  return {
    ...context,
    list: createStoredValue({ storage, key: "list", schema, defaultValue: [] }),
  };
}

test("loads the stored value and saves an update after 1 s", async () => {
  const { list, keyValueStore } = createList('["stored"]');
  await list.load();
  list.update((items) => [...items, "new"]);
  await vi.advanceTimersByTimeAsync(1000);
  expect(keyValueStore.items.get("list")).toBe('["stored","new"]');
});

test("an update made before the load is applied to the stored value, once", async () => {
  const { list, storage, keyValueStore } = createList('["stored"]');
  list.update((items) => [...items, "early"]);
  await Promise.all([list.load(), list.load(), storage.flush()]);
  expect(keyValueStore.items.get("list")).toBe('["stored","early"]');
});

test("a failed read gives the default value and reports a problem", async () => {
  const { list, keyValueStore, problems } = createList('["stored"]');
  keyValueStore.isReadFailing = () => true;
  await list.load();
  expect(list.store.getState()).toEqual([]);
  expect(problems).toEqual(["Some saved data couldn't be read. Nothing has been deleted."]);
});

test("an update after a failed read is not written until the key has been read", async () => {
  const { list, storage, keyValueStore } = createList('["stored"]');
  keyValueStore.isReadFailing = () => true;
  await list.load();
  list.update((items) => [...items, "new"]);
  await storage.flush();
  expect([...keyValueStore.items]).toEqual([["list", '["stored"]']]);

  keyValueStore.isReadFailing = () => false;
  await vi.advanceTimersByTimeAsync(5000);
  expect([...keyValueStore.items]).toEqual([["list", '["stored","new"]']]);
});

test.each(['["truncated', '{"wrong":"shape"}', ""])(
  "the invalid value %j is copied to a recovery key before it is overwritten",
  async (invalidJson) => {
    const { list, storage, keyValueStore } = createList(invalidJson);
    await list.load();
    list.update(() => ["new"]);
    await storage.flush();
    expect([...keyValueStore.items]).toEqual([
      ["list", '["new"]'],
      [expect.stringMatching(/^pynook:recovery:list:/), invalidJson],
    ]);
  },
);

test("an invalid value is not overwritten when its recovery copy cannot be written", async () => {
  const { list, storage, keyValueStore } = createList('["truncated');
  keyValueStore.isWriteFailing = (key) => key.includes("recovery");
  list.update(() => ["new"]);
  await storage.flush();
  expect(keyValueStore.items.get("list")).toBe('["truncated');
});
