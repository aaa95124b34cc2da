import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { getPreferences } from "@/preferences/preferences-store";
import { getProjectStore } from "@/projects/project-store";
import { createFakeServices } from "@test/fakes/services";
import { pressButton } from "@test/press-button";
import { advanceTime, renderApp } from "@test/render-app";
import { runProject } from "@test/run-project";
import { createErrorScript, createPrintStep, GREETING_SCRIPT, DONE } from "@test/run-scripts";

const PRINT_HI = createPrintStep("hi\n");

function getOutput() {
  return within(screen.getByLabelText("Output"));
}

test("acceptance check 2: a new project runs and finishes", async () => {
  const services = createFakeServices();
  services.runner.setScript([PRINT_HI, DONE]);
  await renderApp(services);
  await pressButton("New project");
  fireEvent.changeText(screen.getByLabelText("Project name"), "Hello");
  await pressButton("Create");
  await advanceTime();

  services.editorPage.type('print("hi")');
  await pressButton("Run");

  expect(services.runner.runs[0].files).toEqual([{ fileName: "main.py", content: 'print("hi")' }]);
  expect(getOutput().getByText("hi")).toBeOnTheScreen();
  expect(getOutput().getByText("Finished · 0.01 s")).toBeOnTheScreen();
});

test("acceptance check 3: a run makes no request", async () => {
  const fetchSpy = jest.spyOn(globalThis, "fetch");

  await runProject([createPrintStep("1\n2\n3\n"), DONE]);

  expect(getOutput().getByText("1\n2\n3")).toBeOnTheScreen();
  expect(fetchSpy).not.toHaveBeenCalled();
});

test("acceptance check 4: the answer to a prompt reaches the program", async () => {
  await runProject(GREETING_SCRIPT);
  expect(getOutput().getByText("Name?")).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText("Program input"), "Ana");
  await pressButton("Send");

  expect(getOutput().getByText("Name? Ana\nHi Ana")).toBeOnTheScreen();
});

test("acceptance check 5: tapping an error opens the Editor at its line", async () => {
  const traceback = `  File "main.py", line 4\n    if a < b\nSyntaxError: expected ':'\n`;
  const { services } = await runProject(
    createErrorScript(traceback),
    "a = 1\nb = 2\nc = 3\nif a < b\n    print(c)\n",
  );

  await pressButton(/SyntaxError/);
  await advanceTime();

  expect(services.editorPage.getCursorLine()).toBe(4);
});

test("acceptance check 10: the Editor accepts typing after a timeout", async () => {
  const { services } = await runProject([
    { event: "done", result: { status: "timedOut", durationMs: 30_000 } },
  ]);
  expect(getOutput().getByText("Timed out · 30.0 s")).toBeOnTheScreen();

  await pressButton("Go back");
  services.editorPage.type("# edited");
  await pressButton("Run");

  expect(services.runner.runs[1].files[0].content).toBe("# edited");
});

test("Stop ends the run as stopped", async () => {
  await runProject([]);

  await pressButton("Stop");

  expect(getOutput().getByText(/^Stopped/)).toBeOnTheScreen();
});

test("End input answers with end of input", async () => {
  await runProject(GREETING_SCRIPT);

  await pressButton("End input");

  expect(getOutput().getByText(/Hi null/)).toBeOnTheScreen();
});

test("the input field turns off every keyboard correction", async () => {
  await runProject(GREETING_SCRIPT);

  expect(screen.getByLabelText("Program input").props).toMatchObject({
    autoCapitalize: "none",
    autoCorrect: false,
    spellCheck: false,
  });
});

test("a password is hidden while it is typed", async () => {
  await runProject([{ event: "inputRequest", prompt: "Password: ", isSecret: true }]);

  expect(screen.getByLabelText("Program input")).toHaveProp("secureTextEntry", true);
});

test("Copy puts the output on the clipboard", async () => {
  await runProject([PRINT_HI, DONE]);

  await pressButton("Copy");

  expect(setStringAsync).toHaveBeenLastCalledWith("hi\n");
});

test("Clear empties the Console", async () => {
  await runProject([PRINT_HI, DONE]);

  await pressButton("Clear");

  expect(screen.getByText("Nothing here yet")).toBeOnTheScreen();
});

test("a program that prints nothing says so", async () => {
  await runProject([DONE]);

  expect(getOutput().getByText(/^No output/)).toBeOnTheScreen();
});

test("a system line from the runner is shown", async () => {
  await runProject([{ event: "system", payload: "Python could not start." }]);

  expect(getOutput().getByText("Python could not start.")).toBeOnTheScreen();
});

test("output is kept across runs when Clear console on run is off", async () => {
  const { services } = await runProject([PRINT_HI, DONE]);
  act(() =>
    getPreferences(services).update((preferences) => ({ ...preferences, clearOnRun: false })),
  );

  await pressButton("Run");

  expect(getOutput().getAllByText("hi")).toHaveLength(2);
});

test("files that a run wrote are passed to the next run", async () => {
  const dataFiles = [{ fileName: "notes.txt", base64: "aGk=" }];
  const { services } = await runProject([{ event: "dataFiles", payload: dataFiles }, DONE]);

  await pressButton("Run");

  expect(services.runner.runs[1].options.dataFiles).toEqual(dataFiles);
});

describe("after leaving the Console during a run", () => {
  test.each([
    ["Stop and run", 2],
    ["Cancel", 1],
  ])("Run asks first, and %s leaves %i runs started", async (answer, runCount) => {
    const { services } = await runProject([]);
    await pressButton("Go back");

    await pressButton("Run");
    await pressButton(answer);

    expect(services.runner.runs).toHaveLength(runCount);
  });

  test("the Workspace leads back to the Console", async () => {
    const { projectId } = await runProject(GREETING_SCRIPT);
    await pressButton("Go back");
    await pressButton("Go back");

    await pressButton(/^Open Console/);

    expect(screen).toHavePathname(`/console/${projectId}`);
  });

  test("deleting the project ends its run", async () => {
    const { services, projectId } = await runProject([]);
    await pressButton("Go back");
    await pressButton("Go back");

    await act(() => getProjectStore(services).remove(projectId));

    expect(screen.queryByRole("button", { name: /^Open Console/ })).toBeNull();
  });
});

test("the Console of a deleted project shows the not-found screen", async () => {
  await renderApp(createFakeServices(), "/console/missing");

  expect(screen.getByText("Project not found")).toBeOnTheScreen();
});

test.each([
  ["a finished run", [DONE], "Finished · 0.01 s"],
  ["a run that the end of the app interrupted", [], "Stopped"],
])("after a restart, the empty Console names %s", async (_name, script, expectedStatus) => {
  const { services, projectId } = await runProject(script);
  await advanceTime(1000);
  screen.unmount();

  await renderApp(
    createFakeServices({ keyValueStore: services.keyValueStore }),
    `/console/${projectId}`,
  );

  expect(screen.getByText(new RegExp(`Last run: ${expectedStatus}$`))).toBeOnTheScreen();
});
