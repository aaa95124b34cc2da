import { beforeEach, expect, test, vi } from "vitest";
import { storageKeys } from "@/storage/keys";
import { getValue, launchProjects, omitIds, toFiles } from "@test/project-fixtures";

beforeEach(() => void vi.useFakeTimers());

async function launchWithProjects(...names) {
  const app = await launchProjects();
  const created = names.map((name) => app.projects.create({ name }));
  await app.storage.flush();
  return { ...(await app.restart()), created };
}

test("a new project has an empty main.py as its entry file", async () => {
  const { projects } = await launchProjects();
  expect(projects.create({ name: " Hello " })).toMatchObject({
    name: "Hello",
    origin: "blank",
    files: [{ fileName: "main.py", content: "", isEntry: true, cursorLine: 1 }],
  });
});

test("launch reads the index and nothing else", async () => {
  const { keyValueStore, listNames } = await launchWithProjects("A", "B", "C");
  await vi.advanceTimersByTimeAsync(10_000);
  expect(listNames()).toEqual(["C", "B", "A"]);
  expect(keyValueStore.readKeys).toEqual([storageKeys.projectIndex]);
  expect(keyValueStore.writtenKeys).toEqual([]);
});

test("an edit moves its project to the top", async () => {
  const { projects, created, listNames } = await launchWithProjects("A", "B", "C");
  const { id, files } = getValue(await projects.open(created[0].id));

  projects.editFile(id, files[0].id, "x = 1");

  expect(listNames()).toEqual(["A", "C", "B"]);
});

test("a rename or favourite keeps the order of the projects", async () => {
  const { projects, created, listNames } = await launchWithProjects("A", "B", "C");

  await projects.rename(created[1].id, "Renamed");
  await projects.setFavourite(created[1].id, true);

  expect(listNames()).toEqual(["C", "Renamed", "A"]);
});

test("an edit is written after 1 s: content, then record, then index", async () => {
  const { projects, created, keyValueStore } = await launchWithProjects("A", "B");
  const { id, files } = getValue(await projects.open(created[0].id));
  projects.editFile(id, files[0].id, "x = 1");
  await vi.advanceTimersByTimeAsync(999);
  expect(projects.getOpenState(id).getState().saveState).toBe("saving");
  await vi.advanceTimersByTimeAsync(1);
  expect(projects.getOpenState(id).getState().saveState).toBe("saved");
  expect(keyValueStore.writtenKeys).toEqual([
    `pynook:v1:project:${id}:source:${files[0].id}`,
    `pynook:v1:project:${id}`,
    "pynook:v1:index",
  ]);
});

test("continued typing neither changes the list nor rewrites the index", async () => {
  const { projects, created, keyValueStore, storage } = await launchWithProjects("A", "B");
  const { id, files } = getValue(await projects.open(created[1].id));
  const summaries = projects.summaries.getState();
  for (const content of ["p", "pr", "pri"]) {
    projects.editFile(id, files[0].id, content);
    await storage.flush();
  }
  expect(projects.summaries.getState()).toBe(summaries);
  expect(keyValueStore.writtenKeys).not.toContain(storageKeys.projectIndex);
});

test("typing leaves the list unchanged below a project with an edit time in the future", async () => {
  const { projects } = await launchProjects();
  projects.create({ name: "Restored", updatedAt: "2099-01-01T00:00:00.000Z" });
  const { id, files } = projects.create({ name: "Current" });
  const summaries = projects.summaries.getState();
  projects.editFile(id, files[0].id, "p");
  expect(projects.summaries.getState()).toBe(summaries);
});

test("a second open that finishes later does not discard an edit", async () => {
  const { projects, created } = await launchWithProjects("A");
  const [{ id, files }] = created;
  const editing = projects.open(id).then(() => projects.editFile(id, files[0].id, "edited"));
  await Promise.resolve();
  await Promise.all([projects.open(id), editing]);
  expect(projects.getProject(id).files[0].content).toBe("edited");
});

test.each([
  ["its own name", "a", "a"],
  ["another project's name", "B", "B (2)"],
])("renaming a project to %s, %s, gives %s", async (_kind, name, expectedName) => {
  const { projects, created } = await launchWithProjects("A", "B");

  expect(getValue(await projects.rename(created[0].id, name)).name).toBe(expectedName);
});

test("duplicate copies the files, the entry file and the data files", async () => {
  const { projects } = await launchProjects();
  const original = projects.create({
    name: "Game",
    origin: "template",
    originRef: "snake",
    files: toFiles({ "main.py": "old", "game.py": "new" }),
    entryFileName: "game.py",
    dataFiles: [{ fileName: "score.txt", base64: "OQ==" }],
  });
  const copy = getValue(await projects.duplicate(original.id));
  const { createdAt, updatedAt } = copy;
  expect(omitIds(copy)).toEqual({ ...omitIds(original), name: "Game (2)", createdAt, updatedAt });
});

test("delete removes every key at once, and a pending edit does not bring it back", async () => {
  const { projects, created, keyValueStore } = await launchWithProjects("A");
  const { id, files } = getValue(await projects.open(created[0].id));
  projects.editFile(id, files[0].id, "pending");
  await projects.remove(id);
  expect([...keyValueStore.items]).toEqual([[storageKeys.projectIndex, "[]"]]);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(keyValueStore.items.size).toBe(1);
  expect(projects.getOpenState(id).getState()).toEqual({ status: "notFound" });
});

test("a project deleted while it is being opened stays deleted", async () => {
  const { projects, created, listNames } = await launchWithProjects("A");
  const opening = projects.open(created[0].id);
  await Promise.resolve();
  await projects.remove(created[0].id);
  expect((await opening).isOk).toBe(false);
  expect(listNames()).toEqual([]);
});
