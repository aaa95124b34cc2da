import { randomUUID } from "node:crypto";
import type { Outcome, Project, ProjectDraft } from "@/projects/project";
import { createProjectStore } from "@/projects/project-store";
import { createStorage } from "@/storage/storage";
import { createFakeKeyValueStore } from "./fakes/key-value-store";

export function createTestStorage(keyValueStore = createFakeKeyValueStore()) {
  const problems: string[] = [];
  const storage = createStorage({
    keyValueStore,
    createId: randomUUID,
    onProblem: (message) => problems.push(message),
  });
  return { keyValueStore, storage, problems };
}

let clockMs = Date.parse("2026-01-01T00:00:00.000Z");

/** Starts storage and a project store, as the app does. Each timestamp is 1 s after the last. */
export async function launchProjects(keyValueStore = createFakeKeyValueStore()) {
  const { storage, problems } = createTestStorage(keyValueStore);
  const projects = createProjectStore({
    storage,
    createId: randomUUID,
    getTimestamp: () => new Date((clockMs += 1000)).toISOString(),
  });
  await projects.load();
  return {
    keyValueStore,
    storage,
    problems,
    projects,
    listNames: () => projects.summaries.getState().map(({ name }) => name),
    /** Launches again from what is stored now. Injected failures do not carry over. */
    restart: () => launchProjects(createFakeKeyValueStore(keyValueStore.items)),
  };
}

/** Returns a store that holds `drafts`, to launch the app from. The last draft is listed first. */
export async function saveProjects(drafts: ProjectDraft[]) {
  const { projects, storage, keyValueStore } = await launchProjects();
  const projectIds = drafts.map((draft) => projects.create(draft).id);
  await storage.flush();
  return { keyValueStore: createFakeKeyValueStore(keyValueStore.items), projectIds };
}

export function getValue<Value>(outcome: Outcome<Value>): Value {
  if (!outcome.isOk) {
    throw new Error(`Expected an accepted outcome, got the refusal: ${outcome.message}`);
  }
  return outcome.value;
}

/** Converts `{ "main.py": "print(1)" }` to the `files` of a draft. */
export function toFiles(contents: Record<string, string>) {
  return Object.entries(contents).map(([fileName, content]) => ({ fileName, content }));
}

export function toContents(files: { fileName: string; content: string }[] = []) {
  return Object.fromEntries(files.map(({ fileName, content }) => [fileName, content]));
}

export function getFileId(project: Project, fileName: string): string {
  return project.files.find((file) => file.fileName === fileName)?.id ?? "";
}

/** The project without its ids, for comparison with a copy. */
export function omitIds({ id: _id, files, dataFiles, ...details }: Project) {
  return {
    ...details,
    files: files.map(({ id: _fileId, ...file }) => file),
    dataFiles: dataFiles.map(({ id: _fileId, ...file }) => file),
  };
}
