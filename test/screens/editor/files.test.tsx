import { act, fireEvent, screen } from "@testing-library/react-native";
import { createFakeKeyValueStore } from "@test/fakes/key-value-store";
import { createFakeServices } from "@test/fakes/services";
import { pressControl, pressButton } from "@test/press-button";
import { advanceTime, renderApp } from "@test/render-app";
import { setStringAsync } from "expo-clipboard";
import { router } from "expo-router";
import { getProjectStore } from "@/projects/project-store";
import { chooseEditorMenuItem, chooseFileMenuItem, openEditor } from "./open-editor";

async function submitFileName(fileName: string, buttonName: string) {
  fireEvent.changeText(screen.getByLabelText("File name"), fileName);
  await pressButton(buttonName);
}

test("a tab shows its file", async () => {
  const { page } = await openEditor();

  await pressControl("tab", "money.py");

  expect(page.getContent()).toBe("rate = 2");
});

test("a new file gets the .py extension and is shown", async () => {
  await openEditor();

  await pressButton("Add file");
  await submitFileName("shapes", "Create");

  expect(screen.getByRole("tab", { name: "shapes.py", selected: true })).toBeOnTheScreen();
});

test("an invalid file name gets a suggestion", async () => {
  await openEditor();

  await pressButton("Add file");
  await submitFileName("my shapes.py", "Create");

  expect(screen.getByText(/Try my_shapes\.py/)).toBeOnTheScreen();
});

test("a 21st file is refused before its name is asked", async () => {
  const files = Array.from({ length: 20 }, (_, index) => ({
    fileName: `file_${index}.py`,
    content: "",
  }));
  await openEditor({ files });

  await pressButton("Add file");

  expect(screen.getByText(/can have up to 20 files/)).toBeOnTheScreen();
});

test("Rename file renames the shown file", async () => {
  await openEditor();

  await chooseEditorMenuItem("Rename file");
  await submitFileName("app.py", "Rename");

  expect(screen.getByRole("tab", { name: "app.py, entry file" })).toBeOnTheScreen();
});

test("the entry file cannot be deleted", async () => {
  await openEditor();

  await chooseFileMenuItem(/^main\.py/, "Delete file");

  expect(screen.getByText(/Make another file the entry file/)).toBeOnTheScreen();
});

test("Run starts from the file that was made the entry file", async () => {
  const { services } = await openEditor();

  await chooseFileMenuItem("money.py", /^Make entry file/);
  await pressButton("Run");

  expect(services.runner.runs[0].entry).toBe("money.py");
});

test("changing the entry file keeps the shown file", async () => {
  await openEditor();

  await chooseFileMenuItem("money.py", /^Make entry file/);

  expect(screen.getByRole("tab", { name: "main.py", selected: true })).toBeOnTheScreen();
});

test("Copy all copies the shown file with its last keystroke", async () => {
  const { page } = await openEditor();
  await pressControl("tab", "money.py");
  page.type("5");

  await chooseEditorMenuItem("Copy all");

  expect(setStringAsync).toHaveBeenLastCalledWith("rate = 25");
});

test.each([
  ["Share file", "main.py"],
  ["Share project as .zip", "Tips.zip"],
])("%s shares %s", async (itemName, fileName) => {
  const { services } = await openEditor();

  await chooseEditorMenuItem(itemName);

  expect(services.fileTransfer.sharedFiles).toMatchObject([{ fileName }]);
});

test("Step through traces the project from its entry file", async () => {
  const { services } = await openEditor();
  await pressControl("tab", "money.py");

  await chooseEditorMenuItem("Step through");

  expect(services.runner.runs).toMatchObject([{ entry: "main.py", options: { isTraced: true } }]);
});

describe("data files", () => {
  const dataFiles = [{ fileName: "notes.txt", base64: btoa("Buy milk") }];

  test("a text file can be viewed", async () => {
    await openEditor({ dataFiles });

    await chooseEditorMenuItem("Data files, 1");
    await pressButton("notes.txt, 8 bytes");

    expect(screen.getByText("Buy milk")).toBeOnTheScreen();
  });

  test("a file is deleted after confirmation", async () => {
    const { readSavedProject } = await openEditor({ dataFiles });

    await chooseEditorMenuItem("Data files, 1");
    await pressButton("Delete notes.txt");
    await pressButton("Delete");
    await advanceTime(1000);

    expect(screen.getByText(/Files that your program saves appear here/)).toBeOnTheScreen();
    expect((await readSavedProject()).dataFiles).toEqual([]);
  });
});

describe("route parameters", () => {
  test("file and line select the tab and move the cursor", async () => {
    const files = [
      { fileName: "main.py", content: "a" },
      { fileName: "money.py", content: "a\nb\nc" },
    ];
    const { page } = await openEditor({ files }, "?file=money.py&line=3");

    expect([page.getContent(), page.getCursorLine()]).toEqual(["a\nb\nc", 3]);
  });

  test("a new request moves the cursor to the same line again", async () => {
    const { page } = await openEditor({}, "?file=main.py&line=2&request=1");
    page.moveCursor(3);

    act(() => router.setParams({ request: "2" }));
    await advanceTime();

    expect(page.getCursorLine()).toBe(2);
  });

  test.each(["?file=gone.py&line=2", "?line=abc"])("%s opens the entry file", async (query) => {
    const { page } = await openEditor({}, query);

    expect([page.getContent(), page.getCursorLine()]).toEqual(["a = 1\nb = 2\nc = 3", 1]);
  });
});

test("a deleted project shows the not-found screen", async () => {
  const { services, projectId } = await openEditor();

  await act(() => getProjectStore(services).remove(projectId));

  expect(screen.getByText("Project not found")).toBeOnTheScreen();
});

test("an unreadable project opens on Try again", async () => {
  const { app, services, projectId } = await openEditor();
  app.unmount();
  const keyValueStore = createFakeKeyValueStore(services.keyValueStore.items);
  keyValueStore.isReadFailing = (key) => key.includes(projectId);
  await renderApp(createFakeServices({ keyValueStore }), `/project/${projectId}`);

  keyValueStore.isReadFailing = () => false;
  await pressButton("Try again");

  expect(screen.getByRole("tab", { name: "money.py" })).toBeOnTheScreen();
});
