import { act, screen } from "@testing-library/react-native";
import { pressControl, pressButton } from "@test/press-button";
import { advanceTime } from "@test/render-app";
import { AppState } from "react-native";
import { chooseFileMenuItem, openEditor } from "./open-editor";

const LATENCY_MS = 100;
const AUTOSAVE_DELAY_MS = 1000;
const EDITED_CONTENT = "a = 1\nb = 2\nc = 34";

/** The keystroke is in the page, and reaches the app only after `LATENCY_MS`. */
async function openWithKeystrokeInTransit() {
  const editor = await openEditor();
  editor.page.setLatency(LATENCY_MS);
  editor.page.type("4");
  return editor;
}

describe("the last keystroke survives", () => {
  test("an immediate Run", async () => {
    const { services } = await openWithKeystrokeInTransit();

    await pressButton("Run");
    await advanceTime(LATENCY_MS);

    expect(services.runner.runs[0].files[0].content).toBe(EDITED_CONTENT);
  });

  test("an immediate tab switch", async () => {
    const { readSavedContents } = await openWithKeystrokeInTransit();

    await pressControl("tab", "money.py");
    await advanceTime(LATENCY_MS + AUTOSAVE_DELAY_MS);

    expect(await readSavedContents()).toEqual({
      "main.py": EDITED_CONTENT,
      "money.py": "rate = 2",
    });
  });

  test("an immediate Back", async () => {
    const { readSavedContents } = await openWithKeystrokeInTransit();

    await pressButton("Go back");
    await advanceTime(LATENCY_MS);
    await advanceTime();

    expect(screen.getByRole("heading", { name: "Workspace" })).toBeOnTheScreen();
    expect(await readSavedContents()).toMatchObject({ "main.py": EDITED_CONTENT });
  });

  test("backgrounding", async () => {
    const addListener = jest.mocked(AppState.addEventListener).mockClear();
    const { readSavedContents } = await openWithKeystrokeInTransit();

    act(() => addListener.mock.calls.forEach(([, listener]) => listener("background")));
    await advanceTime(LATENCY_MS);

    expect(await readSavedContents()).toMatchObject({ "main.py": EDITED_CONTENT });
  });

  test("a terminated WebView", async () => {
    const { page } = await openEditor();
    page.type("4");
    await advanceTime();

    act(() => page.terminate());
    await advanceTime();

    expect(page.getContent()).toBe(EDITED_CONTENT);
  });
});

test("editing a file and deleting it within a second leaves the others unchanged", async () => {
  const { page, readSavedContents } = await openEditor();
  await pressControl("tab", "money.py");
  page.type("5");

  await chooseFileMenuItem("money.py", "Delete file");
  page.setLatency(LATENCY_MS);
  page.type("6");
  await pressButton("Delete");
  await advanceTime(LATENCY_MS + AUTOSAVE_DELAY_MS);

  expect(await readSavedContents()).toEqual({ "main.py": "a = 1\nb = 2\nc = 3" });
  expect(page.getContent()).toBe("a = 1\nb = 2\nc = 3");
});

test("the header shows Saving until the autosave", async () => {
  const { page } = await openEditor();

  page.type("4");
  await advanceTime();
  expect(screen.getByText("Saving…")).toBeOnTheScreen();

  await advanceTime(AUTOSAVE_DELAY_MS);
  expect(screen.getByText("Saved")).toBeOnTheScreen();
});

test("a failed write shows Not saved and keeps the edit", async () => {
  const { page, services } = await openEditor();
  services.keyValueStore.isWriteFailing = () => true;

  page.type("4");
  await advanceTime(AUTOSAVE_DELAY_MS);

  expect(screen.getByText("Not saved")).toBeOnTheScreen();
  expect(page.getContent()).toBe(EDITED_CONTENT);
});

test("an edit past 200 KB is refused with a message", async () => {
  const { page } = await openEditor();

  page.type("x".repeat(200 * 1024));
  await advanceTime();

  expect(screen.getByText(/A file can hold up to 200 KB/)).toBeOnTheScreen();
  expect(page.getContent()).toBe("a = 1\nb = 2\nc = 3");
});

test("the cursor line is restored when the project is opened again", async () => {
  const { page } = await openEditor();
  page.moveCursor(3);
  await pressButton("Go back");

  await pressButton(/^Tips, /);

  expect(page.getCursorLine()).toBe(3);
});
