import { createStore, type StoreApi } from "zustand/vanilla";
import { memoizeByServices } from "@/services/memoize-by-services";
import { getProjectKey } from "@/storage/keys";
import { getStorage, type Storage } from "@/storage/storage";
import { createFileOperations, type FileOperations, type ProjectChange } from "./file-operations";
import {
  createSuccess,
  buildProject,
  getEntryFile,
  createRefusal,
  type Outcome,
  type Project,
  type ProjectDraft,
} from "./project";
import { createProjectIndex, type ProjectSummary } from "./project-index";
import { createUniqueName, findProjectNameProblem } from "./project-name";
import {
  getContents,
  readProject,
  removeProject,
  writeProject,
  type SavedContents,
} from "./project-records";

export type SaveState = "saved" | "saving" | "failed";

/** "unreadable": storage rejected a read, and `open` may succeed when it is called again. */
export type OpenProjectState =
  | { status: "loading" | "notFound" | "unreadable" }
  | { status: "ready"; project: Project; saveState: SaveState };

export interface ProjectStore extends FileOperations {
  /** Most recently edited first. */
  summaries: StoreApi<ProjectSummary[]>;
  /** Reads the index and no project. Never rejects. */
  load(): Promise<void>;
  /** Each project has its own store, so that an edit notifies only that project's subscribers. */
  getOpenState(projectId: string): StoreApi<OpenProjectState>;
  /** Returns null unless the project is open. */
  getProject(projectId: string): Project | null;
  /** Reads the project once and keeps it in memory, which the file operations require. */
  open(projectId: string): Promise<Outcome<Project>>;
  /** Reads the project without keeping it in memory. */
  read(projectId: string): Promise<Outcome<Project>>;
  /** Returns the new project, open, with its name trimmed, truncated and made unique. */
  create(draft: ProjectDraft): Project;
  rename(projectId: string, name: string): Promise<Outcome<Project>>;
  duplicate(projectId: string): Promise<Outcome<Project>>;
  setFavourite(projectId: string, favourite: boolean): Promise<Outcome<Project>>;
  remove(projectId: string): Promise<void>;
}

interface ProjectStoreOptions {
  storage: Storage;
  createId: () => string;
  getTimestamp: () => string;
}

interface ProjectEntry {
  state: StoreApi<OpenProjectState>;
  savedContents: SavedContents;
}

const NOT_FOUND_MESSAGE = "That project no longer exists.";

export function createProjectStore(options: ProjectStoreOptions): ProjectStore {
  const { storage, createId, getTimestamp } = options;
  const index = createProjectIndex(storage, getTimestamp);
  const entries = new Map<string, ProjectEntry>();

  function getEntry(projectId: string): ProjectEntry {
    const entry = entries.get(projectId) ?? {
      state: createStore<OpenProjectState>(() => ({ status: "loading" })),
      savedContents: new Map(),
    };
    entries.set(projectId, entry);
    return entry;
  }

  function getProject(projectId: string): Project | null {
    const state = entries.get(projectId)?.state.getState();
    return state?.status === "ready" ? state.project : null;
  }

  function getUniqueName(name: string, projectId?: string): string {
    const others = index.store.getState().filter(({ id }) => id !== projectId);
    return createUniqueName(
      name,
      others.map((summary) => summary.name),
    );
  }

  function setSaveState(projectId: string, saveState: SaveState): void {
    getEntry(projectId).state.setState(
      (state) =>
        state.status === "ready" && state.saveState !== saveState ? { ...state, saveState } : state,
      true,
    );
  }

  async function saveProject(projectId: string): Promise<void> {
    const project = getProject(projectId);
    if (project === null) {
      return;
    }
    try {
      await writeProject(storage, project, getEntry(projectId).savedContents);
    } catch (error) {
      setSaveState(projectId, "failed");
      throw error;
    }
    setSaveState(projectId, getProject(projectId) === project ? "saved" : "saving");
    index.scheduleSave();
  }

  function commitProject(project: Project, saveState: SaveState): void {
    getEntry(project.id).state.setState({ status: "ready", project, saveState }, true);
    index.put(project);
    storage.schedule(getProjectKey(project.id), () => saveProject(project.id));
  }

  function changeProject(projectId: string, change: ProjectChange): Outcome<Project> {
    const state = getEntry(projectId).state.getState();
    if (state.status !== "ready") {
      return createRefusal(NOT_FOUND_MESSAGE);
    }
    const outcome = change(state.project);
    if (outcome.isOk && outcome.value !== state.project) {
      // A cursor move is saved too, but only an edit is shown as "saving".
      const isEdit = outcome.value.updatedAt !== state.project.updatedAt;
      commitProject(
        outcome.value,
        isEdit && state.saveState === "saved" ? "saving" : state.saveState,
      );
    }
    return outcome;
  }

  async function read(projectId: string): Promise<Outcome<Project>> {
    await index.load();
    const summary = index.find(projectId);
    if (summary === undefined) {
      return createRefusal(NOT_FOUND_MESSAGE);
    }
    const { name, origin, favourite, updatedAt } = summary;
    const details = { name, origin, originRef: null, favourite, createdAt: updatedAt, updatedAt };
    try {
      return createSuccess(
        getProject(projectId) ?? (await readProject(storage, projectId, details)),
      );
    } catch {
      return createRefusal(`"${name}" couldn't be read. It hasn't been changed, so try again.`);
    }
  }

  async function open(projectId: string): Promise<Outcome<Project>> {
    const outcome = await read(projectId);
    const entry = getEntry(projectId);
    // During the read, another call may have opened and edited the project, or deleted it.
    const openProject = getProject(projectId);
    if (openProject !== null) {
      return createSuccess(openProject);
    }
    const summary = index.find(projectId);
    if (summary === undefined) {
      entry.state.setState({ status: "notFound" }, true);
      return createRefusal(NOT_FOUND_MESSAGE);
    }
    if (!outcome.isOk) {
      entry.state.setState({ status: "unreadable" }, true);
      return outcome;
    }
    // After an interrupted rename the index holds the old name, and the new one may be taken.
    const project = { ...outcome.value, name: getUniqueName(outcome.value.name, projectId) };
    entry.savedContents = getContents(project);
    entry.state.setState({ status: "ready", project, saveState: "saved" }, true);
    index.put(project);
    index.scheduleSave();
    return createSuccess(project);
  }

  function create(draft: ProjectDraft): Project {
    const name = getUniqueName(draft.name);
    const project = buildProject({ ...draft, name }, createId, getTimestamp());
    commitProject(project, "saving");
    void storage.flush();
    return project;
  }

  async function changeDetails(
    projectId: string,
    change: ProjectChange,
  ): Promise<Outcome<Project>> {
    const opened = await open(projectId);
    const outcome = opened.isOk ? changeProject(projectId, change) : opened;
    await storage.flush();
    return outcome;
  }

  function rename(projectId: string, name: string): Promise<Outcome<Project>> {
    return changeDetails(projectId, (project) => {
      const problem = findProjectNameProblem(name);
      return problem === null
        ? createSuccess({ ...project, name: getUniqueName(name, projectId) })
        : createRefusal(problem);
    });
  }

  async function duplicate(projectId: string): Promise<Outcome<Project>> {
    const outcome = await read(projectId);
    if (!outcome.isOk) {
      return outcome;
    }
    const { name, origin, originRef, files, dataFiles } = outcome.value;
    const entryFileName = getEntryFile(outcome.value).fileName;
    return createSuccess(create({ name, origin, originRef, files, dataFiles, entryFileName }));
  }

  function remove(projectId: string): Promise<void> {
    getEntry(projectId).state.setState({ status: "notFound" }, true);
    index.remove(projectId);
    // The task id is that of the project's save, so a pending save cannot restore the project.
    storage.schedule(getProjectKey(projectId), async () => {
      await removeProject(storage, projectId);
      index.scheduleSave();
    });
    return storage.flush();
  }

  return {
    ...createFileOperations({ changeProject, createId, getTimestamp }),
    summaries: index.store,
    load: index.load,
    getOpenState: (projectId) => getEntry(projectId).state,
    getProject,
    open,
    read,
    create,
    rename,
    duplicate,
    setFavourite: (projectId, favourite) =>
      changeDetails(projectId, (project) => createSuccess({ ...project, favourite })),
    remove,
  };
}

export const getProjectStore = memoizeByServices((services) =>
  createProjectStore({
    storage: getStorage(services),
    createId: services.createId,
    getTimestamp: () => new Date().toISOString(),
  }),
);
