// schema-version-1.json is what version 1.0.0 stores on a phone. Every later release must open it,
// so change the app when this fails, never the fixture.
import { expect, test } from "vitest";
import { getRunRecords } from "@/console/run-records";
import { getProgress } from "@/learn/progress-store";
import { getPreferences } from "@/preferences/preferences-store";
import { getEntitlement } from "@/pro/entitlement-store";
import { createFakeKeyValueStore } from "@test/fakes/key-value-store";
import { getValue, launchProjects, omitIds } from "@test/project-fixtures";
import storedValues from "./schema-version-1.json";

function createVersion1Store() {
  return createFakeKeyValueStore(
    Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]),
  );
}

test("lists the projects of schema version 1", async () => {
  const { listNames, problems } = await launchProjects(createVersion1Store());
  expect(listNames()).toEqual(["Tip splitter ☕", "Hello"]);
  expect(problems).toEqual([]);
});

test("opens a project of schema version 1 whole", async () => {
  const { projects } = await launchProjects(createVersion1Store());
  const [{ id }] = projects.summaries.getState();
  expect(omitIds(getValue(await projects.open(id)))).toMatchObject({
    name: "Tip splitter ☕",
    origin: "template",
    originRef: "tip-splitter",
    favourite: true,
    createdAt: "2026-03-01T10:00:00.000Z",
    updatedAt: "2026-03-02T11:30:00.000Z",
    files: [
      { fileName: "money.py", content: 'SYMBOL = "€"\n', isEntry: false, cursorLine: 1 },
      {
        fileName: "main.py",
        content: "import money\nprint(money.SYMBOL)\n",
        isEntry: true,
        cursorLine: 2,
      },
    ],
    dataFiles: [{ fileName: "saves/bills.txt", base64: "NDgK" }],
  });
});

test.each([
  ["settings", getPreferences],
  ["progress", getProgress],
  ["entitlement", getEntitlement],
  ["runs", getRunRecords],
])("loads the %s of schema version 1", async (name, getStoredValue) => {
  const storedValue = getStoredValue({ keyValueStore: createVersion1Store() });
  await storedValue.load();
  expect(storedValue.store.getState()).toMatchObject(storedValues[`pynook:v1:${name}`]);
});

test("loads the challenge code of schema version 1", async () => {
  const progress = getProgress({ keyValueStore: createVersion1Store() });
  await progress.load();
  expect(progress.store.getState()[0].lastCode).toBe("print(1 + 2)");
});
