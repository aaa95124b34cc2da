import { act, screen } from "@testing-library/react-native";
import { openSheet } from "@/components/ui/sheet-store";
import { getPreferences } from "@/preferences/preferences-store";
import { getProjectStore } from "@/projects/project-store";
import { pressButton } from "@test/press-button";
import { advanceTime } from "@test/render-app";
import { openEditor } from "./editor/open-editor";

const RENDER_ERROR = new Error("Render failed");

function FailingContent() {
  throw RENDER_ERROR;
}

async function throwRenderError() {
  act(() => openSheet({ title: "Failing sheet", content: <FailingContent /> }));
  await advanceTime();
}

// React logs each error that a boundary catches.
beforeEach(() => void jest.spyOn(console, "error").mockImplementation(() => {}));
afterEach(() => jest.mocked(console.error).mockRestore());

test("a render error saves the pending edit at once", async () => {
  const { page, readSavedContents } = await openEditor();
  page.setCode("unsaved = True");
  await advanceTime();

  await throwRenderError();

  expect(screen.getByRole("heading", { name: "Something went wrong" })).toBeOnTheScreen();
  expect(await readSavedContents()).toMatchObject({ "main.py": "unsaved = True" });
});

test("Reload keeps an edit that could not be written", async () => {
  const { page, services, projectId } = await openEditor();
  services.keyValueStore.capacityBytes = 0;
  page.setCode("unsaved = 'longer than the saved content'");
  await advanceTime();
  await throwRenderError();

  await pressButton("Reload");

  expect(screen.queryByText("Something went wrong")).toBeNull();
  expect(getProjectStore(services).getProject(projectId).files[0].content).toMatch(/^unsaved/);
});

test("a render error reaches the reporter after consent", async () => {
  const { services } = await openEditor();
  act(() => getPreferences(services).update((value) => ({ ...value, analyticsConsent: true })));

  await throwRenderError();

  expect(services.crashReporter.reportedErrors).toEqual([RENDER_ERROR]);
});
