import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { getProjectKey, parseProjectKey, storageKeys } from "@/storage/keys";
import type { Storage } from "@/storage/storage";
import { projectDetailsSchema, type Project, type ProjectDetails } from "./project";
import { createUniqueName } from "./project-name";
import { projectRecordSchema, removeProject } from "./project-records";

/** The list shows edit times to the minute. */
const EDIT_TIME_RESOLUTION_MS = 60_000;

const summarySchema = projectDetailsSchema
  .pick({ name: true, origin: true, favourite: true, updatedAt: true })
  .extend({ id: z.string(), fileCount: z.number() });

export type ProjectSummary = z.infer<typeof summarySchema>;

/** The rows of the Workspace, saved under one key so that launch reads no project. */
export interface ProjectIndex {
  /** Most recently edited first. */
  store: StoreApi<ProjectSummary[]>;
  load(): Promise<void>;
  find(projectId: string): ProjectSummary | undefined;
  /** Adds or refreshes the summary of `project` in memory. */
  put(project: Project): void;
  remove(projectId: string): void;
  /** Schedules a write if the summaries differ from the stored ones. */
  scheduleSave(): void;
}

function toSummary(id: string, details: ProjectDetails, fileCount: number): ProjectSummary {
  const { name, origin, favourite, updatedAt } = details;
  return { id, name, origin, favourite, updatedAt, fileCount };
}

/** ISO timestamps sort as text, which is cheaper than parsing both in each comparison. */
function sortByLastEdit(summaries: ProjectSummary[]): ProjectSummary[] {
  return summaries.sort(
    (left, right) =>
      Number(right.updatedAt > left.updatedAt) - Number(right.updatedAt < left.updatedAt),
  );
}

/** An edit time may lag while the row keeps its position, so typing changes the index rarely. */
function isSummaryCurrent(
  summary: ProjectSummary,
  project: Project,
  precedingSummary: ProjectSummary | undefined,
): boolean {
  const lagMs = Math.abs(Date.parse(project.updatedAt) - Date.parse(summary.updatedAt));
  const keepsPosition = !precedingSummary || precedingSummary.updatedAt > project.updatedAt;
  return (
    (lagMs === 0 || (keepsPosition && lagMs < EDIT_TIME_RESOLUTION_MS)) &&
    summary.name === project.name &&
    summary.favourite === project.favourite &&
    summary.fileCount === project.files.length
  );
}

export function createProjectIndex(storage: Storage, getTimestamp: () => string): ProjectIndex {
  const store = createStore<ProjectSummary[]>(() => []);
  let savedSummaries = store.getState();
  let loadPromise: Promise<void> | undefined;

  function find(projectId: string): ProjectSummary | undefined {
    return store.getState().find(({ id }) => id === projectId);
  }

  /** A record that cannot be read now is left out, and is found again at the next launch. */
  async function readSummaries(ids: string[], takenNames: string[]): Promise<ProjectSummary[]> {
    const results = await storage.readMany(ids.map(getProjectKey), projectRecordSchema);
    const summaries: ProjectSummary[] = [];
    for (const [index, id] of ids.entries()) {
      const result = results[index];
      if (result?.status === "found") {
        summaries.push(toSummary(id, result.value, result.value.files.length));
      } else if (result?.status === "invalid") {
        const names = [...takenNames, ...summaries.map(({ name }) => name)];
        const name = createUniqueName("Recovered project", names);
        const updatedAt = getTimestamp();
        summaries.push({ id, name, origin: "blank", favourite: false, updatedAt, fileCount: 1 });
      }
    }
    return summaries;
  }

  /** The record keys decide which projects exist; the index only caches their summaries. */
  async function reconcileSummaries(
    indexed: ProjectSummary[],
    keys: readonly string[],
  ): Promise<ProjectSummary[]> {
    const parsedKeys = keys.flatMap((key) => parseProjectKey(key) ?? []);
    const recordIds = new Set(
      parsedKeys.filter(({ kind }) => kind === "record").map(({ projectId }) => projectId),
    );
    for (const { projectId } of parsedKeys) {
      // Contents without a record are what an interrupted delete or create left behind.
      if (!recordIds.has(projectId) && find(projectId) === undefined) {
        storage.schedule(getProjectKey(projectId), () => removeProject(storage, projectId));
      }
    }
    const existing = indexed.filter(({ id }) => recordIds.has(id));
    const indexedIds = new Set(indexed.map(({ id }) => id));
    const unindexedIds = [...recordIds].filter((id) => !indexedIds.has(id));
    if (existing.length === indexed.length && unindexedIds.length === 0) {
      return indexed;
    }
    const names = existing.map(({ name }) => name);
    return sortByLastEdit([...existing, ...(await readSummaries(unindexedIds, names))]);
  }

  async function readIndex(): Promise<void> {
    const [result, keys] = await Promise.all([
      storage.read(storageKeys.projectIndex, z.array(summarySchema)),
      storage.listKeys().catch(() => null),
    ]);
    savedSummaries = result.status === "found" ? result.value : [];
    const summaries =
      keys === null ? savedSummaries : await reconcileSummaries(savedSummaries, keys);
    const earlySummaries = store.getState();
    store.setState(
      earlySummaries.length === 0
        ? summaries
        : [...earlySummaries, ...summaries.filter(({ id }) => find(id) === undefined)],
      true,
    );
    scheduleSave();
  }

  function load(): Promise<void> {
    loadPromise ??= readIndex();
    return loadPromise;
  }

  async function saveIndex(): Promise<void> {
    await load();
    const summaries = store.getState();
    await storage.write(storageKeys.projectIndex, summaries);
    savedSummaries = summaries;
  }

  function scheduleSave(): void {
    if (store.getState() !== savedSummaries) {
      storage.schedule(storageKeys.projectIndex, saveIndex);
    }
  }

  function listOthers(projectId: string): ProjectSummary[] {
    return store.getState().filter(({ id }) => id !== projectId);
  }

  function put(project: Project): void {
    const summaries = store.getState();
    const summaryIndex = summaries.findIndex(({ id }) => id === project.id);
    const current = summaries[summaryIndex];
    if (current && isSummaryCurrent(current, project, summaries[summaryIndex - 1])) {
      return;
    }
    const summary = toSummary(project.id, project, project.files.length);
    store.setState(
      current?.updatedAt === summary.updatedAt
        ? summaries.map((other) => (other === current ? summary : other))
        : sortByLastEdit([summary, ...listOthers(project.id)]),
      true,
    );
  }

  return {
    store,
    load,
    find,
    put,
    remove: (projectId) => store.setState(listOthers(projectId), true),
    scheduleSave,
  };
}
