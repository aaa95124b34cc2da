import { fireEvent, screen } from "@testing-library/react-native";
import { createFakeKeyValueStore } from "@test/fakes/key-value-store";
import { createFakeServices } from "@test/fakes/services";
import { pressButton } from "@test/press-button";
import { toContents, getValue, saveProjects } from "@test/project-fixtures";
import { advanceTime, renderApp } from "@test/render-app";
import type { ProjectDraft } from "@/projects/project";
import { getProjectStore } from "@/projects/project-store";

const TWO_FILES = [
  { fileName: "main.py", content: "a = 1\nb = 2\nc = 3" },
  { fileName: "money.py", content: "rate = 2" },
];

/** Saves a project named "Tips" and starts the app at its Editor. */
export async function openEditor(draft: Partial<ProjectDraft> = {}, query = "") {
  const saved = await saveProjects([{ name: "Tips", files: TWO_FILES, ...draft }]);
  const [projectId] = saved.projectIds;
  const services = createFakeServices({ keyValueStore: saved.keyValueStore });
  const app = await renderApp(services, `/project/${projectId}${query}`);
  // An edit must have a later timestamp than the project's creation.
  await advanceTime(1);

  /** Reads the project as the next launch would if the process ended now. */
  async function readSavedProject() {
    const keyValueStore = createFakeKeyValueStore(services.keyValueStore.items);
    return getValue(await getProjectStore(createFakeServices({ keyValueStore })).read(projectId));
  }

  async function readSavedContents() {
    return toContents((await readSavedProject()).files);
  }

  return {
    app,
    page: services.editorPage,
    services,
    projectId,
    readSavedProject,
    readSavedContents,
  };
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
