import { beforeEach, expect, test, vi } from "vitest";
import { getFileId, getValue, launchProjects, toContents, toFiles } from "@test/project-fixtures";
import { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES } from "./file-rules";

beforeEach(() => void vi.useFakeTimers());

async function createTwoFileProject() {
  const app = await launchProjects();
  const files = toFiles({ "main.py": "import money", "money.py": "RATE = 2" });
  const project = app.projects.create({ name: "Tips", files });
  await app.storage.flush();
  const [mainId, moneyId] = [getFileId(project, "main.py"), getFileId(project, "money.py")];
  return { ...app, project, id: project.id, mainId, moneyId };
}

test.each([
  ["", "Give the file a name, like shapes.py."],
  ["shapes", "A file name must end in .py. Try shapes.py."],
  ["shapes.PY", "A file name must end in .py. Try shapes.py."],
  ["2d.py", "A file name can't start with a number. Try _2d.py."],
  ["my file.py", "Use only the letters A to Z, numbers and _, followed by .py. Try my_file.py."],
  ["café.py", "Use only the letters A to Z, numbers and _, followed by .py. Try cafe.py."],
  ["../up.py", "Use only the letters A to Z, numbers and _, followed by .py. Try up.py."],
  ["Money.py", "This project already has a file called money.py."],
  [`${"x".repeat(98)}.py`, "A file name can have up to 100 characters."],
])("refuses the file name %j", async (fileName, message) => {
  const { projects, id, mainId } = await createTwoFileProject();
  expect(projects.addFile(id, fileName)).toEqual({ isOk: false, message });
  expect(projects.renameFile(id, mainId, fileName)).toEqual({ isOk: false, message });
});

test("a file can be renamed to another case of its own name", async () => {
  const { projects, id, moneyId } = await createTwoFileProject();
  expect(getValue(projects.renameFile(id, moneyId, " Money.py ")).files[1].fileName).toBe(
    "Money.py",
  );
});

test("refuses a 21st file", async () => {
  const { projects, id } = await createTwoFileProject();
  for (let index = 3; index <= 20; index += 1) {
    getValue(projects.addFile(id, `file_${index}.py`));
  }
  expect(projects.addFile(id, "extra.py").message).toBe(
    "A project can have up to 20 files. Delete one to make room.",
  );
});

test("the entry file can be deleted only after another file becomes the entry", async () => {
  const { projects, id, mainId, moneyId } = await createTwoFileProject();
  expect(projects.deleteFile(id, mainId).message).toContain("Make another file the entry file");
  projects.setEntryFile(id, moneyId);
  expect(getValue(projects.deleteFile(id, mainId)).files).toMatchObject([
    { fileName: "money.py", isEntry: true },
  ]);
});

test.each([
  ["ASCII", "x".repeat(MAX_FILE_BYTES)],
  ["four-byte characters", "🐍".repeat(MAX_FILE_BYTES / 4)],
])("accepts exactly 200 KB of %s and refuses one more byte", async (_kind, content) => {
  const { projects, id, mainId } = await createTwoFileProject();
  projects.editFile(id, mainId, content);
  expect(projects.editFile(id, mainId, `${content}x`).message).toBe(FILE_TOO_LARGE_MESSAGE);
  expect(projects.getProject(id).files[0].content).toBe(content);
});

test("editing a file and deleting it within 1 s leaves the others unchanged", async () => {
  const { projects, id, moneyId, keyValueStore, restart } = await createTwoFileProject();
  projects.editFile(id, moneyId, "RATE = 3");
  projects.deleteFile(id, moneyId);
  expect(projects.editFile(id, moneyId, "a late keystroke").isOk).toBe(false);
  await vi.advanceTimersByTimeAsync(1000);

  const reopened = getValue(await (await restart()).projects.open(id));
  expect(toContents(reopened.files)).toEqual({ "main.py": "import money" });
  expect([...keyValueStore.items.keys()].join()).not.toContain(moneyId);
});

test("a cursor move is saved, but is not an edit", async () => {
  const { projects, project, id, mainId, storage, restart } = await createTwoFileProject();
  projects.setCursorLine(id, mainId, 7);
  expect(projects.getOpenState(id).getState().saveState).toBe("saved");
  await storage.flush();

  const reopened = getValue(await (await restart()).projects.open(id));
  expect(reopened.files[0].cursorLine).toBe(7);
  expect(reopened.updatedAt).toBe(project.updatedAt);
});

test("a run's data files replace the previous set, and unchanged ones are not rewritten", async () => {
  const { projects, id, storage, keyValueStore, restart } = await createTwoFileProject();
  const keptFile = { fileName: "kept.txt", base64: "YQ==" };
  const newFile = { fileName: "saves/new.json", base64: "e30=" };
  projects.replaceDataFiles(id, [keptFile, { fileName: "old.txt", base64: "Yg==" }]);
  await storage.flush();
  const keptId = projects.getProject(id).dataFiles[0].id;
  keyValueStore.writtenKeys.length = 0;
  projects.replaceDataFiles(id, [keptFile, newFile]);
  await storage.flush();

  const reopened = getValue(await (await restart()).projects.open(id));
  expect(reopened.dataFiles).toMatchObject([keptFile, newFile]);
  expect(keyValueStore.writtenKeys.join()).not.toContain(keptId);
});

test("a run never changes or shadows a source file", async () => {
  const { projects, project, id } = await createTwoFileProject();
  const changed = getValue(projects.replaceDataFiles(id, [{ fileName: "main.py", base64: "" }]));
  expect(changed).toEqual(project);
});
