import { beforeEach, describe, expect, test, vi } from "vitest";
import { MAX_FILE_BYTES } from "@/projects/file-rules";
import { MAX_DATA_FILE_BYTES } from "@/runner/data-file-limits";
import { getContentKey, getProjectKey, storageKeys } from "@/storage/keys";
import { createFakeKeyValueStore } from "@test/fakes/key-value-store";
import { getValue, launchProjects, toContents, toFiles } from "@test/project-fixtures";

beforeEach(() => void vi.useFakeTimers());

/** Returns a store that holds the projects `target` and `unrelated`. */
async function saveTwoProjects() {
  const { projects, storage, keyValueStore } = await launchProjects();
  const unrelated = projects.create({ name: "Unrelated", files: toFiles({ "main.py": "safe" }) });
  const target = projects.create({
    name: "Target",
    files: toFiles({ "main.py": "old main", "extra.py": "old extra" }),
    dataFiles: [{ fileName: "score.txt", base64: "MQ==" }],
  });
  await storage.flush();
  return { keyValueStore: createFakeKeyValueStore(keyValueStore.items), target, unrelated };
}

async function openAllProjects({ projects }) {
  const outcomes = projects.summaries.getState().map(({ id }) => projects.open(id));
  return (await Promise.all(outcomes)).map(getValue);
}

function listRecoveryCopies(keyValueStore) {
  return [...keyValueStore.items].flatMap(([key, value]) =>
    key.startsWith("pynook:recovery:") ? [value] : [],
  );
}

test("the largest project reopens whole within Android's limits", async () => {
  const app = await launchProjects();
  // JSON escapes a control character to six bytes, the worst case for the size of a value.
  const content = "\u0001".repeat(MAX_FILE_BYTES);
  const base64 = Buffer.alloc(MAX_DATA_FILE_BYTES, 255).toString("base64");
  const project = app.projects.create({
    name: "Largest",
    files: Array.from({ length: 20 }, (_, index) => ({ fileName: `f${index}.py`, content })),
    dataFiles: Array.from({ length: 20 }, (_, index) => ({ fileName: `${index}.dat`, base64 })),
  });
  await app.storage.flush();
  expect(await openAllProjects(await app.restart())).toEqual([project]);
});

describe("an interruption after any single write", () => {
  const operations = {
    create: (projects) => projects.create({ name: "New", files: toFiles({ "a.py": "new a" }) }),
    duplicate: (projects, { id }) => projects.duplicate(id),
    rename: (projects, { id }) => projects.rename(id, "Renamed"),
    delete: (projects, { id }) => projects.remove(id),
    "a batch of file changes": (projects, { id, files }) => {
      const addedFile = getValue(projects.addFile(id, "added.py")).files[2];
      projects.editFile(id, addedFile.id, "new added");
      projects.editFile(id, files[1].id, "new extra");
      projects.setEntryFile(id, addedFile.id);
      projects.deleteFile(id, files[0].id);
      projects.replaceDataFiles(id, [{ fileName: "score.txt", base64: "Mg==" }]);
    },
  };

  test.each(Object.entries(operations))("of %s leaves every project whole", async (_name, run) => {
    let isComplete = false;
    for (let writeCount = 0; !isComplete; writeCount += 1) {
      const { keyValueStore, target, unrelated } = await saveTwoProjects();
      const app = await launchProjects(keyValueStore);
      await app.projects.open(target.id);
      keyValueStore.remainingWriteCount = writeCount;
      await run(app.projects, target);
      await app.storage.flush();
      isComplete = keyValueStore.remainingWriteCount > 0;

      const restarted = await app.restart();
      const projects = await openAllProjects(restarted);
      expect(restarted.problems).toEqual([]);
      expect(projects).toContainEqual(unrelated);
      for (const { files, dataFiles } of projects) {
        expect(files.map(({ content }) => content)).not.toContain("");
        expect(dataFiles.map(({ base64 }) => base64)).not.toContain("");
      }
      expect(projects.some(({ id }) => id === target.id)).toBe(
        run !== operations.delete || writeCount === 0,
      );
    }
  });

  test("of delete leaves no code behind after the next launch", async () => {
    const { keyValueStore, target } = await saveTwoProjects();
    const app = await launchProjects(keyValueStore);
    keyValueStore.remainingWriteCount = 1;
    await app.projects.remove(target.id);
    const restarted = await app.restart();
    await restarted.storage.flush();
    expect([...restarted.keyValueStore.items].join()).not.toContain(target.id);
  });
});

describe("damaged data", () => {
  test("a corrupt index is rebuilt from the projects, and a copy is kept", async () => {
    const { keyValueStore, target, unrelated } = await saveTwoProjects();
    keyValueStore.items.set(storageKeys.projectIndex, '[{"id":');
    const app = await launchProjects(keyValueStore);
    await app.storage.flush();
    expect(await openAllProjects(app)).toEqual([target, unrelated]);
    expect(app.problems).toHaveLength(1);
    expect(listRecoveryCopies(keyValueStore)).toEqual(['[{"id":']);
    expect((await app.restart()).problems).toEqual([]);
  });

  test("a corrupt record opens with its code under recovered names", async () => {
    const { keyValueStore, target, unrelated } = await saveTwoProjects();
    keyValueStore.items.set(getProjectKey(target.id), "{corrupt");
    const app = await launchProjects(keyValueStore);
    const [recovered, other] = await openAllProjects(app);
    expect(other).toEqual(unrelated);
    expect(recovered).toMatchObject({ name: "Target", dataFiles: [{ base64: "MQ==" }] });
    expect(toContents(recovered.files)).toEqual({
      "recovered_1.py": "old main",
      "recovered_2.py": "old extra",
    });
    await app.projects.rename(target.id, "Saved again");
    expect(listRecoveryCopies(keyValueStore)).toEqual(["{corrupt"]);
  });

  test("a corrupt record is still listed when the index is corrupt too", async () => {
    const { keyValueStore, target } = await saveTwoProjects();
    keyValueStore.items.set(getProjectKey(target.id), "{corrupt");
    keyValueStore.items.set(storageKeys.projectIndex, "{corrupt");
    const app = await launchProjects(keyValueStore);
    expect(app.listNames()).toEqual(["Recovered project", "Unrelated"]);
    expect((await openAllProjects(app))[0].files).toHaveLength(2);
  });

  test("a corrupt file leaves the project's other files, and is copied before an edit", async () => {
    const { keyValueStore, target } = await saveTwoProjects();
    keyValueStore.items.set(getContentKey(target.id, "source", target.files[0].id), '"old ma');
    const app = await launchProjects(keyValueStore);
    const opened = getValue(await app.projects.open(target.id));
    expect(toContents(opened.files)).toEqual({ "main.py": "", "extra.py": "old extra" });
    app.projects.editFile(target.id, target.files[0].id, "typed again");
    await app.storage.flush();
    expect(listRecoveryCopies(keyValueStore)).toEqual(['"old ma']);
  });

  test("a corrupt data file is copied before a run replaces it", async () => {
    const { keyValueStore, target } = await saveTwoProjects();
    keyValueStore.items.set(getContentKey(target.id, "data", target.dataFiles[0].id), '"MQ');
    const app = await launchProjects(keyValueStore);
    await app.projects.open(target.id);
    app.projects.replaceDataFiles(target.id, [{ fileName: "score.txt", base64: "Mg==" }]);
    await app.storage.flush();
    expect(listRecoveryCopies(keyValueStore)).toEqual(['"MQ']);
  });
});

describe("a failed read", () => {
  test("of everything starts empty, and a save afterwards loses no project", async () => {
    const { keyValueStore, target, unrelated } = await saveTwoProjects();
    keyValueStore.isReadFailing = () => true;
    keyValueStore.isListingFailing = true;
    const app = await launchProjects(keyValueStore);
    expect(app.listNames()).toEqual([]);
    expect(app.problems).toHaveLength(1);

    keyValueStore.isReadFailing = () => false;
    const created = app.projects.create({ name: "After" });
    await app.storage.flush();
    expect(await openAllProjects(await app.restart())).toEqual([created, target, unrelated]);
  });

  test("of one file keeps its project closed until a retry succeeds", async () => {
    const { keyValueStore, target } = await saveTwoProjects();
    keyValueStore.isReadFailing = (key) => key.includes(target.files[1].id);
    const { projects } = await launchProjects(keyValueStore);
    expect((await projects.rename(target.id, "Renamed")).isOk).toBe(false);
    expect(projects.getOpenState(target.id).getState()).toEqual({ status: "unreadable" });
    expect(keyValueStore.writtenKeys).toEqual([]);

    keyValueStore.isReadFailing = () => false;
    expect(getValue(await projects.open(target.id))).toEqual(target);
  });
});

describe("a full disk", () => {
  async function editOnFullDisk() {
    const { keyValueStore, target, unrelated } = await saveTwoProjects();
    const app = await launchProjects(keyValueStore);
    await app.projects.open(target.id);
    keyValueStore.capacityBytes = keyValueStore.getUsedBytes();
    app.projects.editFile(target.id, target.files[0].id, "a longer version of main");
    await app.storage.flush();
    return { app, target, unrelated };
  }

  test("keeps the edit in memory, says so, and changes nothing that is stored", async () => {
    const { app, target, unrelated } = await editOnFullDisk();
    expect(app.projects.getOpenState(target.id).getState()).toMatchObject({
      saveState: "failed",
      project: { files: [{ content: "a longer version of main" }, {}] },
    });
    expect(app.problems).toEqual([expect.stringContaining("Couldn't save")]);
    expect(await openAllProjects(await app.restart())).toEqual([target, unrelated]);
  });

  test("retries the save after another project is deleted", async () => {
    const { app, target, unrelated } = await editOnFullDisk();
    await app.projects.remove(unrelated.id);
    await vi.advanceTimersByTimeAsync(5000);
    expect(app.projects.getOpenState(target.id).getState().saveState).toBe("saved");
    const [reopened] = await openAllProjects(await app.restart());
    expect(reopened.files[0].content).toBe("a longer version of main");
  });
});

test("an undo after a half-finished save is written too", async () => {
  const { keyValueStore, target } = await saveTwoProjects();
  const app = await launchProjects(keyValueStore);
  await app.projects.open(target.id);
  keyValueStore.remainingWriteCount = 1;
  app.projects.editFile(target.id, target.files[0].id, "a mistake");
  await app.storage.flush();
  keyValueStore.remainingWriteCount = Infinity;
  app.projects.editFile(target.id, target.files[0].id, "old main");
  await app.storage.flush();
  expect((await openAllProjects(await app.restart()))[0].files[0].content).toBe("old main");
});
