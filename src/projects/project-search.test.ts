import { beforeEach, expect, test, vi } from "vitest";
import { launchProjects, toFiles } from "@test/project-fixtures";
import { createProjectSearch } from "./project-search";

beforeEach(() => void vi.useFakeTimers());

async function launchSearch(contentsByName) {
  const firstApp = await launchProjects();
  const created = Object.entries(contentsByName).map(([name, contents]) =>
    firstApp.projects.create({ name, files: toFiles(contents) }),
  );
  await firstApp.storage.flush();
  const { storage, projects, keyValueStore } = await firstApp.restart();
  const projectSearch = createProjectSearch(storage, projects);
  async function search(query) {
    await projectSearch.loadSources();
    const results = projectSearch.search(projects.summaries.getState(), query);
    return results.map(({ summary, match }) => ({ name: summary.name, ...match }));
  }
  return { search, projects, created, keyValueStore };
}

test("lists name matches before content matches, ignoring case", async () => {
  const { search } = await launchSearch({
    Calc: { "main.py": "" },
    Notes: { "main.py": "" },
    Tips: { "main.py": "", "money.py": "# Tips\n\n    total = CALCULATE(1)\n" },
  });
  expect(await search("cAlc")).toEqual([
    { name: "Calc" },
    {
      name: "Tips",
      fileName: "money.py",
      line: 3,
      before: "total = ",
      text: "CALC",
      after: "ULATE(1)",
    },
  ]);
});

test("the query is text, not a pattern", async () => {
  const { search } = await launchSearch({ A: { "main.py": "x[0]" }, B: { "main.py": "x0" } });
  expect(await search("x[0")).toMatchObject([{ name: "A" }]);
  expect(await search(".*")).toEqual([]);
});

test("the line is right after characters that lower-casing lengthens", async () => {
  const { search } = await launchSearch({ A: { "main.py": "İİİİİİ\nÉcole\n\n\n\n" } });
  expect(await search("école")).toMatchObject([{ line: 2, text: "École" }]);
});

test("a match far along a line stays in view", async () => {
  const { search } = await launchSearch({ A: { "main.py": `${"x".repeat(500)}needle` } });
  expect(await search("needle")).toMatchObject([{ before: `…${"x".repeat(12)}` }]);
});

test("finds an unsaved edit, and no longer finds the text that it replaced", async () => {
  const { search, projects, created } = await launchSearch({ A: { "main.py": "before" } });
  await search("before");
  const [{ id, files }] = created;
  await projects.open(id);
  projects.editFile(id, files[0].id, "after");
  expect(await search("before")).toEqual([]);
  expect(await search("after")).toHaveLength(1);
});

test("one unreadable project hides no other, and is read again by the next search", async () => {
  const { search, created, keyValueStore } = await launchSearch({
    A: { "main.py": "needle" },
    B: { "main.py": "needle" },
  });
  keyValueStore.isReadFailing = (key) => key.includes(created[0].id);
  expect(await search("needle")).toMatchObject([{ name: "B" }]);
  keyValueStore.isReadFailing = () => false;
  expect(await search("needle")).toHaveLength(2);
});

test("one unreadable file of a project is read again by the next search", async () => {
  const { search, created, keyValueStore } = await launchSearch({
    A: { "main.py": "", "extra.py": "needle" },
  });
  keyValueStore.isReadFailing = (key) => key.includes(created[0].files[1].id);
  await search("needle");

  keyValueStore.isReadFailing = () => false;

  expect(await search("needle")).toMatchObject([{ fileName: "extra.py" }]);
});
