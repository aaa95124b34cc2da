import { fireEvent, screen } from "@testing-library/react-native";
import { createFakeEditorPage } from "@test/fakes/editor-page";
import { createFakeKeyValueStore } from "@test/fakes/key-value-store";
import { createFakeServices } from "@test/fakes/services";
import { pressButton } from "@test/press-button";
import { advanceTime, renderApp } from "@test/render-app";
import type { ProjectDraft } from "@/projects/project";
import { getProjectStore } from "@/projects/project-store";
import { getStorage } from "@/storage/storage";

const TWO_FILES = [
  { fileName: "main.py", content: "a = 1\nb = 2\nc = 3" },
  { fileName: "money.py", content: "rate = 2" },
];

/** Saves a project named "Tips" and starts the app at its Editor. */
export async function openEditor(draft: Partial<ProjectDraft> = {}, query = "") {
  const page = createFakeEditorPage();
  const services = createFakeServices({ WebViewHost: page.WebViewHost });
  const projects = getProjectStore(services);
  await projects.load();
  const projectId = projects.create({ name: "Tips", files: TWO_FILES, ...draft }).id;
  await getStorage(services).flush();
  const app = await renderApp(services, `/project/${projectId}${query}`);
  // An edit must have a later timestamp than the project's creation.
  await advanceTime(1);

  /** Reads the project as the next launch would if the process ended now. */
  async function readSavedProject() {
    const keyValueStore = createFakeKeyValueStore(services.keyValueStore.items);
    const outcome = await getProjectStore(createFakeServices({ keyValueStore })).read(projectId);
    if (!outcome.isOk) {
      throw new Error(outcome.message);
    }
    return outcome.value;
  }

  async function readSavedContents() {
    const { files } = await readSavedProject();
    return Object.fromEntries(files.map(({ fileName, content }) => [fileName, content]));
  }

  return { app, page, services, projectId, readSavedProject, readSavedContents };
}

export async function pressTab(name: string | RegExp) {
  fireEvent.press(screen.getByRole("tab", { name }));
  await advanceTime();
}

export async function chooseFileMenuItem(fileName: RegExp | string, itemName: string | RegExp) {
  fireEvent(screen.getByRole("tab", { name: fileName }), "longPress");
  await advanceTime();
  await pressButton(itemName);
}

export async function chooseEditorMenuItem(itemName: string | RegExp) {
  await pressButton("More options");
  await pressButton(itemName);
}
