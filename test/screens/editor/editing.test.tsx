import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { pressButton } from "@test/press-button";
import { advanceTime } from "@test/render-app";
import { setKeyboardHeight } from "@test/set-keyboard-height";
import { Dimensions, Platform } from "react-native";
import { getPreferences } from "@/preferences/preferences-store";
import { getProjectStore } from "@/projects/project-store";
import { chooseEditorMenuItem, openEditor } from "./open-editor";

function getKeys() {
  return within(screen.getByLabelText("Symbols")).getAllByRole("button");
}

async function pressEveryKeyWithText() {
  for (const key of getKeys()) {
    if (within(key).queryByText(/^.$/)) {
      fireEvent.press(key);
    }
  }
  await advanceTime();
}

const EMPTY_FILES = [{ fileName: "main.py", content: "" }];

test("the first page of the symbol bar types its symbols", async () => {
  const { page } = await openEditor({ files: EMPTY_FILES });

  await pressEveryKeyWithText();

  expect(getKeys()).toHaveLength(18);
  expect(page.getContent()).toBe(`:()[]{}"'=#_<>`);
});

test("the second page of the symbol bar types its symbols", async () => {
  const { page } = await openEditor({ files: EMPTY_FILES });

  await pressButton("More keys");
  await pressEveryKeyWithText();

  expect(getKeys()).toHaveLength(18);
  expect(page.getContent()).toBe("+-*/%!\\,.");
});

test("an arrow key repeats until it is released", async () => {
  const { page } = await openEditor();
  await pressButton("More keys");
  const arrowKey = screen.getByRole("button", { name: "Move left" });
  page.receivedMessages.length = 0;

  fireEvent(arrowKey, "longPress");
  await advanceTime(250);
  fireEvent(arrowKey, "pressOut");
  await advanceTime(1000);

  expect(page.receivedMessages.filter(({ command }) => command === "cursorLeft")).toHaveLength(5);
});

test("preferences reach the page at once", async () => {
  const { page, services } = await openEditor();
  const initialFontSize = page.getSettings().fontSize;

  act(() => getPreferences(services).update((old) => ({ ...old, fontSize: 21, tabWidth: 2 })));

  expect(page.getSettings()).toMatchObject({ fontSize: initialFontSize * 1.5, tabWidth: 2 });
});

test("the menu toggles line wrap", async () => {
  const { page } = await openEditor();

  await chooseEditorMenuItem("Wrap long lines, Off");

  expect(page.getSettings().wrapsLines).toBe(true);
});

test("a change to the file from another screen reaches the page", async () => {
  const { page, services, projectId } = await openEditor();
  const projects = getProjectStore(services);

  act(() => void projects.editFile(projectId, projects.getProject(projectId).files[0].id, "fixed"));

  expect(page.getContent()).toBe("fixed");
});

test("the run shortcut runs the project", async () => {
  const { page, services } = await openEditor();

  page.sendMessage({ type: "shortcut", action: "run" });
  await advanceTime();

  expect(services.runner.runs).toHaveLength(1);
});

test("the find bar shows the page's match count", async () => {
  const { page } = await openEditor();
  await chooseEditorMenuItem("Find and replace");

  fireEvent.changeText(screen.getByLabelText("Find in this file"), "=");
  page.sendMessage({ type: "matches", matches: { count: 3, selectedNumber: 1 } });
  await advanceTime();

  expect(screen.getByText("1 of 3")).toBeOnTheScreen();
});

test("only Android releases focus before a key that must reopen the keyboard", async () => {
  const { page } = await openEditor();
  page.receivedMessages.length = 0;

  await pressButton("Undo");

  const commands = page.receivedMessages.map(({ command }) => command);
  expect(commands).toEqual(Platform.OS === "android" ? ["blur", "undo"] : ["undo"]);
});

test("a key keeps the page's focus while the keyboard is open", async () => {
  const { page } = await openEditor();
  page.receivedMessages.length = 0;
  setKeyboardHeight(200);

  await pressButton("Undo");

  expect(page.receivedMessages).toEqual([{ type: "command", command: "undo" }]);
});

describe("with the keyboard open", () => {
  const portraitWindow = Dimensions.get("window");

  beforeEach(() => setKeyboardHeight(200));
  afterEach(() => act(() => Dimensions.set({ window: portraitWindow })));

  test("the file tabs hide in landscape only", async () => {
    await openEditor();
    expect(screen.getByRole("tab", { name: "money.py" })).toBeOnTheScreen();

    act(() => Dimensions.set({ window: { ...portraitWindow, width: 844, height: 390 } }));

    expect(screen.queryByRole("tab", { name: "money.py" })).toBeNull();
  });
});

test("a page that fails to load opens on Try again", async () => {
  const { page } = await openEditor();

  act(() => page.failToLoad());
  expect(screen.getByText("The editor couldn't start")).toBeOnTheScreen();
  await pressButton("Try again");

  expect(screen.queryByText("Opening the editor…")).toBeNull();
  expect(page.getContent()).toBe("a = 1\nb = 2\nc = 3");
});
