import { screen } from "@testing-library/react-native";
import { strFromU8, unzipSync } from "fflate";
import { backUpProjects } from "@/backup/back-up-projects";
import { restoreBackup } from "@/backup/restore-backup";
import { getProgress, recordActivity } from "@/learn/progress-store";
import { getProjectStore } from "@/projects/project-store";
import { storageKeys } from "@/storage/keys";
import { createPickedFile } from "@test/fakes/file-transfer";
import { createFakeServices } from "@test/fakes/services";
import { pressButton } from "@test/press-button";
import { getValue, omitIds, saveProjects, toFiles } from "@test/project-fixtures";
import { advanceTime, renderApp } from "@test/render-app";

const GAME_DRAFT = {
  name: "Game",
  favourite: true,
  files: toFiles({ "main.py": "import board", "board.py": "SIZE = 3" }),
  dataFiles: [{ fileName: "score.txt", base64: "OQ==" }],
};

async function createPhone(drafts) {
  const { keyValueStore } = await saveProjects(drafts);
  return createFakeServices({ keyValueStore });
}

async function createBackup(services) {
  await backUpProjects(services);
  const [{ fileName, bytes }] = services.fileTransfer.sharedFiles;
  return createPickedFile(fileName, bytes);
}

async function startRestore(services, file) {
  await renderApp(services);
  services.fileTransfer.filesToPick = [file];
  void restoreBackup(services);
  await advanceTime();
}

async function readAllProjects(services) {
  const store = getProjectStore(services);
  const outcomes = await Promise.all(store.summaries.getState().map(({ id }) => store.read(id)));
  return outcomes.map(getValue).map(omitIds);
}

beforeEach(() => void jest.useFakeTimers());

test("a backup moves every project and the learning progress to a new phone", async () => {
  const oldPhone = await createPhone([GAME_DRAFT, { name: "Notes" }]);
  recordActivity(oldPhone, { itemId: "sum", itemType: "challenge", state: "solved" });
  const newPhone = await createPhone([]);

  await startRestore(newPhone, await createBackup(oldPhone));

  expect(screen.getByRole("alert")).toHaveTextContent("Restored 2 projects and your progress");
  expect(await readAllProjects(newPhone)).toEqual(await readAllProjects(oldPhone));
  expect(getProgress(newPhone).store.getState()).toMatchObject([{ state: "solved" }]);
});

test("a backup never holds the entitlement", async () => {
  const phone = await createPhone([GAME_DRAFT]);
  phone.keyValueStore.items.set(storageKeys.entitlement, '{"pro":true}');

  const entries = unzipSync(await (await createBackup(phone)).readBytes());

  const manifest = JSON.parse(strFromU8(entries["pynook-archive.json"]));
  expect(Object.keys(manifest)).toEqual(["version", "projects", "progress"]);
  expect(Object.keys(entries)).toHaveLength(4);
});

test("a restore adds a numbered copy, and never overwrites", async () => {
  const backup = await createBackup(await createPhone([GAME_DRAFT]));
  const phone = await createPhone([{ name: "Game", files: toFiles({ "main.py": "newer" }) }]);

  await startRestore(phone, backup);
  await pressButton("Add");

  expect(await readAllProjects(phone)).toMatchObject([
    { name: "Game", files: [{ content: "newer" }] },
    { name: "Game (2)", files: GAME_DRAFT.files },
  ]);
});

test("a file that is not a backup is refused", async () => {
  const phone = await createPhone([]);

  await startRestore(phone, createPickedFile("main.py", "print(1)"));

  expect(screen.getByText(/^main\.py isn't a Pynook backup/)).toBeOnTheScreen();
});

test("a restore onto a full disk says that it is not saved", async () => {
  const backup = await createBackup(await createPhone([GAME_DRAFT]));
  const phone = await createPhone([]);
  phone.keyValueStore.capacityBytes = 0;

  await startRestore(phone, backup);

  expect(screen.getByText(/^Not everything is saved yet/)).toBeOnTheScreen();
});

test("a backup names an unreadable project and holds the others", async () => {
  const { keyValueStore, projectIds } = await saveProjects([GAME_DRAFT, { name: "Notes" }]);
  keyValueStore.isReadFailing = (key) => key.includes(projectIds[0]);
  const phone = createFakeServices({ keyValueStore });
  await renderApp(phone);

  void backUpProjects(phone);
  await advanceTime();
  expect(screen.getByText('"Game" couldn\'t be read.')).toBeOnTheScreen();
  await pressButton("OK");

  expect(unzipSync(phone.fileTransfer.sharedFiles[0].bytes)).toHaveProperty(["Notes/main.py"]);
});

test("a backup says so when the learning progress cannot be read", async () => {
  const phone = await createPhone([GAME_DRAFT]);
  phone.keyValueStore.isReadFailing = (key) => key === storageKeys.progress;
  await renderApp(phone);

  void backUpProjects(phone);
  await advanceTime();

  expect(screen.getByText("Your learning progress couldn't be read.")).toBeOnTheScreen();
});
