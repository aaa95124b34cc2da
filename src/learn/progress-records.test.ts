import { expect, test } from "vitest";
import { getChallengeCodeKey } from "@/storage/keys";
import { createEntry } from "@test/content-fixtures";
import { createTestStorage } from "@test/project-fixtures";
import { createProgressRecords } from "./progress-records";

function createFixture() {
  const { storage, keyValueStore } = createTestStorage();
  return {
    keyValueStore,
    records: createProgressRecords(storage),
    readAfterRestart: async () => (await createProgressRecords(storage).read()).value,
  };
}

test("twenty challenges of 200 KB reopen whole", async () => {
  const { records, readAfterRestart } = createFixture();
  const progress = Array.from({ length: 20 }, (_, index) =>
    createEntry(`challenge-${index}`, { lastCode: "x".repeat(204_800) }),
  );

  await records.write(progress);

  expect(await readAfterRestart()).toEqual(progress);
});

test("code that was reset does not return", async () => {
  const { records, readAfterRestart } = createFixture();
  await records.write([createEntry("sum", { lastCode: "draft" })]);

  await records.write([]);
  await records.write([createEntry("sum")]);

  expect(await readAfterRestart()).toMatchObject([{ lastCode: null }]);
});

test("unreadable code survives a later save", async () => {
  const { records, keyValueStore, readAfterRestart } = createFixture();
  await records.write([createEntry("sum", { lastCode: "draft" })]);
  keyValueStore.isReadFailing = (key) => key === getChallengeCodeKey("sum");

  await records.write((await records.read()).value);
  keyValueStore.isReadFailing = () => false;

  expect(await readAfterRestart()).toMatchObject([{ lastCode: "draft" }]);
});
