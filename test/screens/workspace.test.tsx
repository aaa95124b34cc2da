import { fireEvent, screen } from "@testing-library/react-native";
import { storageKeys } from "@/storage/keys";
import { createPickedFile } from "@test/fakes/file-transfer";
import { createFakeServices } from "@test/fakes/services";
import { pressControl, pressButton } from "@test/press-button";
import { saveProjects, toFiles } from "@test/project-fixtures";
import { advanceTime, renderApp } from "@test/render-app";

async function renderWorkspace(drafts = []) {
  const { keyValueStore, projectIds } = await saveProjects(drafts);
  const services = createFakeServices({ keyValueStore });
  return { app: await renderApp(services), services, projectIds };
}

async function searchProjects(text) {
  fireEvent.changeText(screen.getByLabelText("Search names and code"), text);
  await advanceTime(250);
}

function listProjectNames() {
  return screen
    .queryAllByLabelText(/^More options for /)
    .map(({ props }) => props.accessibilityLabel.replace("More options for ", ""));
}

test("acceptance check 1: a fresh install shows the empty state", async () => {
  await renderApp();

  expect(screen.getByText("No projects yet")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "New project" })).toBeOnTheScreen();
  await pressButton("Browse templates");
  expect(screen).toHavePathname("/templates");
});

test('acceptance check 11: searching for "calc" lists only Calc, after 250 ms', async () => {
  await renderWorkspace([{ name: "Calc" }, { name: "Notes" }]);

  fireEvent.changeText(screen.getByLabelText("Search names and code"), "calc");
  await advanceTime(249);
  expect(listProjectNames()).toEqual(["Notes", "Calc"]);
  await advanceTime(1);
  expect(listProjectNames()).toEqual(["Calc"]);
});

test("acceptance check 12: a deleted project is gone after a restart", async () => {
  const { app, services } = await renderWorkspace([{ name: "Calc" }, { name: "Notes" }]);

  fireEvent(screen.getByRole("button", { name: /^Calc, / }), "longPress");
  await pressButton("Delete");
  expect(screen.getByText('Delete "Calc"?')).toBeOnTheScreen();
  await pressButton("Delete");
  app.unmount();
  await renderApp(createFakeServices({ keyValueStore: services.keyValueStore }));

  expect(listProjectNames()).toEqual(["Notes"]);
});

test("cancelling the confirmation keeps the project", async () => {
  await renderWorkspace([{ name: "Calc" }]);

  await pressButton("More options for Calc");
  await pressButton("Delete");
  await pressButton("Cancel");

  expect(listProjectNames()).toEqual(["Calc"]);
});

test("New project refuses an empty name", async () => {
  await renderApp();
  await pressButton("New project");

  await pressButton("Create");

  expect(screen.getByText("Give your project a name.")).toBeOnTheScreen();
});

test("New project opens the Editor once a refused name is corrected", async () => {
  const app = await renderApp();
  await pressButton("New project");
  await pressButton("Create");

  fireEvent.changeText(screen.getByLabelText("Project name"), "Hello");
  await pressButton("Create");

  expect(app.getPathname()).toMatch(/^\/project\//);
});

test("renaming to a taken name adds a number and says so", async () => {
  await renderWorkspace([{ name: "Calc" }, { name: "Notes" }]);

  await pressButton("More options for Notes");
  await pressButton("Rename");
  fireEvent.changeText(screen.getByLabelText("Project name"), "Calc");
  await pressButton("Rename");

  expect(listProjectNames()).toEqual(["Calc (2)", "Calc"]);
  expect(screen.getByRole("alert")).toHaveTextContent(/That name is taken/);
});

test("Duplicate lists the copy first, also when a chip would hide it", async () => {
  await renderWorkspace([{ name: "Calc", favourite: true }, { name: "Notes" }]);
  await pressControl("radio", "Favourites");

  await pressButton("More options for Calc");
  await pressButton("Duplicate");

  expect(listProjectNames()).toEqual(["Calc (2)", "Notes", "Calc"]);
});

test("each chip lists its projects", async () => {
  await renderWorkspace([
    { name: "Own" },
    { name: "Dice", origin: "template" },
    { name: "Loops", origin: "lesson" },
  ]);
  await pressButton("More options for Own");
  await pressButton("Favourite");

  const namesByChip = ["From template", "From lesson", "Favourites", "All"].map((name) => {
    fireEvent.press(screen.getByRole("radio", { name }));
    return listProjectNames();
  });

  expect(namesByChip).toEqual([["Dice"], ["Loops"], ["Own"], ["Loops", "Dice", "Own"]]);
});

test("Clear filter resets both the search and the chip", async () => {
  await renderWorkspace([{ name: "Calc" }]);
  await pressControl("radio", "Favourites");
  await searchProjects("zebra");
  expect(screen.getByText("No matches")).toBeOnTheScreen();

  await pressButton("Clear filter");

  expect(listProjectNames()).toEqual(["Calc"]);
});

test("a content match shows its line and opens there", async () => {
  const files = toFiles({ "main.py": "", "money.py": "# Rates\nEURO = 2" });
  const { projectIds } = await renderWorkspace([{ name: "Tips", files }]);

  await searchProjects("euro");
  await pressButton("Tips, money.py, line 2, EURO = 2");

  expect(screen).toHavePathnameWithParams(`/project/${projectIds[0]}?file=money.py&line=2`);
});

test("an import names the renamed file before it opens the Editor", async () => {
  const { app, services } = await renderWorkspace();
  services.fileTransfer.filesToPick = [createPickedFile("ex-1.py", "print(1)")];

  await pressButton("Import .py or .zip");
  expect(screen.getByText("ex-1.py is now called ex_1.py.")).toBeOnTheScreen();
  await pressButton("OK");

  expect(app.getPathname()).toMatch(/^\/project\//);
});

test("one bad file refuses the whole import", async () => {
  const { services } = await renderWorkspace();
  services.fileTransfer.filesToPick = [
    createPickedFile("good.py", "print(1)"),
    createPickedFile("bad.zip", "not a zip"),
  ];

  await pressButton("Import .py or .zip");

  expect(screen.getByText(/^bad\.zip is damaged/)).toBeOnTheScreen();
  expect(services.keyValueStore.writtenKeys).toEqual([]);
});

test("a corrupt index shows a toast, and still lists the projects", async () => {
  const { keyValueStore } = await saveProjects([{ name: "Calc" }]);
  keyValueStore.items.set(storageKeys.projectIndex, "{corrupt");

  await renderApp(createFakeServices({ keyValueStore }));

  expect(screen.getByRole("alert")).toHaveTextContent(/couldn't be read/);
  expect(listProjectNames()).toEqual(["Calc"]);
});
