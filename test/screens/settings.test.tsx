import { screen } from "@testing-library/react-native";
import { getProgress, recordActivity } from "@/learn/progress-store";
import { getProjectStore } from "@/projects/project-store";
import { createPickedFile } from "@test/fakes/file-transfer";
import { createFakeServices } from "@test/fakes/services";
import { pressControl, pressButton } from "@test/press-button";
import { saveProjects } from "@test/project-fixtures";
import { advanceTime, renderApp } from "@test/render-app";
import packageJson from "../../package.json";

async function openSettings(overrides) {
  const services = createFakeServices(overrides);
  return { app: await renderApp(services, "/settings"), services };
}

async function restartApp({ app, services }) {
  app.unmount();
  return openSettings({ keyValueStore: services.keyValueStore });
}

async function openSettingsWithWork() {
  const { keyValueStore } = await saveProjects([{ name: "Notes" }]);
  const { services } = await openSettings({ keyValueStore });
  recordActivity(services, { itemId: "sum", itemType: "challenge", state: "solved" });
  return services;
}

beforeEach(() => void jest.useFakeTimers());

test.each([
  ["Decrease font size", 2, "12"],
  ["Increase font size", 8, "22"],
])("%s stops at its limit", async (name, pressCount, expectedSize) => {
  await openSettings();

  for (let index = 0; index < pressCount; index += 1) {
    await pressButton(name);
  }

  expect(screen.getByText(expectedSize)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name })).toBeDisabled();
});

test("the editor settings last through a restart", async () => {
  const firstLaunch = await openSettings();
  await pressButton("Increase font size");
  await pressControl("radio", "2 spaces");
  await pressControl("switch", "Clear console on run");
  await advanceTime(1000);

  await restartApp(firstLaunch);

  expect(screen.getByText("15")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "2 spaces" })).toBeChecked();
  expect(screen.getByRole("switch", { name: "Clear console on run" })).not.toBeChecked();
});

describe("Reset learning progress", () => {
  test("clears the progress and keeps the projects", async () => {
    const services = await openSettingsWithWork();

    await pressButton("Reset learning progress");
    await pressButton(/^Reset$/);

    expect(getProgress(services).store.getState()).toEqual([]);
    expect(getProjectStore(services).summaries.getState()).toMatchObject([{ name: "Notes" }]);
  });

  test("changes nothing when cancelled", async () => {
    const services = await openSettingsWithWork();

    await pressButton("Reset learning progress");
    await pressButton("Cancel");

    expect(getProgress(services).store.getState()).toHaveLength(1);
  });
});

test("Restore a backup reads the file that Back up shared", async () => {
  const oldServices = await openSettingsWithWork();
  await pressButton("Back up everything");
  const [{ fileName, bytes }] = oldServices.fileTransfer.sharedFiles;
  screen.unmount();
  const { services } = await openSettings();
  services.fileTransfer.filesToPick = [createPickedFile(fileName, bytes)];

  await pressButton("Restore a backup");

  expect(getProjectStore(services).summaries.getState()).toMatchObject([{ name: "Notes" }]);
  expect(screen.getByRole("button", { name: "Restore a backup" })).toBeEnabled();
});

describe("Share analytics", () => {
  test("is off by default, and the reporter never starts", async () => {
    const { services } = await openSettings();

    expect(screen.getByRole("switch", { name: "Share analytics" })).not.toBeChecked();
    expect(services.crashReporter.startCount).toBe(0);
  });

  test("starts the reporter at once and at the next launch", async () => {
    const firstLaunch = await openSettings();

    await pressControl("switch", "Share analytics");
    const secondLaunch = await restartApp(firstLaunch);

    expect(firstLaunch.services.crashReporter.isStarted).toBe(true);
    expect(secondLaunch.services.crashReporter.isStarted).toBe(true);
  });

  test("stops the reporter when withdrawn, also after an immediate restart", async () => {
    const firstLaunch = await openSettings();
    await pressControl("switch", "Share analytics");

    await pressControl("switch", "Share analytics");
    const secondLaunch = await restartApp(firstLaunch);

    expect(firstLaunch.services.crashReporter.isStarted).toBe(false);
    expect(secondLaunch.services.crashReporter.startCount).toBe(0);
  });
});

describe("About", () => {
  test("shows the versions of the app and of Python", async () => {
    await openSettings();

    expect(screen.getByText(packageJson.version)).toBeOnTheScreen();
    expect(screen.getByText(/^3\.14\.\d+$/)).toBeOnTheScreen();
  });

  test("leads to the text of each licence", async () => {
    await openSettings();

    await pressButton("Open-source licences");
    await pressButton(/^Pyodide, /);

    expect(screen.getByText("Mozilla Public License Version 2.0")).toBeOnTheScreen();
  });
});
