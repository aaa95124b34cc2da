import { act, fireEvent, screen } from "@testing-library/react-native";
import { getProjectStore } from "@/projects/project-store";
import { createFakeServices } from "@test/fakes/services";
import { pressButton } from "@test/press-button";
import { getFileId } from "@test/project-fixtures";
import { advanceTime, renderApp } from "@test/render-app";
import { pressRun } from "@test/run-project";
import { createErrorScript } from "@test/run-scripts";
import { openEditor } from "./editor/open-editor";

async function runInEditor(script) {
  const editor = await openEditor();
  editor.services.runner.setScript(script);
  await pressRun();
  return editor;
}

test("two presses of the Editor's Run start one run and ask nothing", async () => {
  const { services } = await openEditor();
  services.runner.setScript([]);
  const runButton = screen.getByRole("button", { name: "Run" });

  fireEvent.press(runButton);
  fireEvent.press(runButton);
  await advanceTime(100);

  expect(screen.queryByText("A program is still running")).toBeNull();
  expect(screen.getByRole("button", { name: "Stop" })).toBeOnTheScreen();
});

test("a traceback of a file that was renamed says so", async () => {
  const { services, projectId } = await runInEditor(
    createErrorScript('  File "money.py", line 1\nNameError\n'),
  );
  const projects = getProjectStore(services);
  const fileId = getFileId(projects.getProject(projectId), "money.py");
  act(() => void projects.renameFile(projectId, fileId, "cash.py"));

  await pressButton(/NameError/);

  expect(screen.getByText(/^money.py has been renamed or deleted/)).toBeOnTheScreen();
});

test("a traceback that the program printed itself leads to its line", async () => {
  const { page } = await runInEditor(
    createErrorScript('  File "/project/main.py", line 3, in <module>\nValueError\n'),
  );

  await pressButton(/ValueError/);
  await advanceTime();

  expect(page.getCursorLine()).toBe(3);
});

test("a program that exits with a code shows the code", async () => {
  await runInEditor(createErrorScript("", { errorType: "SystemExit", errorMessage: "2" }));

  expect(screen.getByText("Your program ended itself with exit code 2.")).toBeOnTheScreen();
});

describe("after the Paywall that a check opened", () => {
  async function openPaywallFromCheck() {
    const services = createFakeServices();
    services.runner.setScript(createErrorScript("NameError\n", { errorType: "NameError" }));
    await renderApp(services, "/challenge/count-the-vowels");
    await pressButton("Check");
    await pressButton(/^Explanation, locked/);
    await advanceTime(1000);
  }

  test("a purchase returns to the results, with the explanation unlocked", async () => {
    await openPaywallFromCheck();

    await pressButton(/^Buy for/);
    await advanceTime(1000);

    expect(screen.getByText("0 of 5 tests passed")).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Explanation" })).toBeOnTheScreen();
  });

  test("Close returns to the results", async () => {
    await openPaywallFromCheck();

    await pressButton("Close");
    await advanceTime(1000);

    expect(screen.getByText("0 of 5 tests passed")).toBeOnTheScreen();
  });
});
