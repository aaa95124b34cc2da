import { confirmAction } from "@/components/ui/confirm-action";
import { showNotice } from "@/components/ui/show-notice";
import { showToast } from "@/components/ui/toast-store";
import type { Services } from "@/services/services";
import { getStorage } from "@/storage/storage";
import { formatCount } from "@/text/format-number";
import type { ImportedProject } from "./archive/build-draft";
import { ImportError } from "./archive/import-error";
import { readPickedFiles } from "./archive/read-picked-files";
import { openProjectInEditor } from "./open-project-in-editor";
import type { Project } from "./project";
import { getProjectStore } from "./project-store";

const NOT_SAVED_NOTE =
  "Not everything is saved yet. Free up some space on your phone before you close Pynook.";

export function showImportFailure(title: string, error: unknown): Promise<void> {
  const cause =
    error instanceof ImportError
      ? error.message
      : "That file couldn't be opened. If it's in the cloud, download it to your phone first.";
  return showNotice(title, [cause, "Nothing was added or changed."]);
}

/** Asks first when a name is taken, because many unwanted copies are tedious to delete. */
export async function confirmCopies(
  services: Services,
  imported: ImportedProject[],
): Promise<boolean> {
  const summaries = getProjectStore(services).summaries.getState();
  const takenNames = new Set(summaries.map(({ name }) => name.toLowerCase()));
  const copyCount = imported.filter(({ draft }) => takenNames.has(draft.name.toLowerCase())).length;
  return (
    copyCount === 0 ||
    confirmAction({
      title: `Add ${formatCount(imported.length, "project")}?`,
      message: `You already have ${formatCount(copyCount, "project")} with the same name. Yours won't change: each copy gets a number, like (2).`,
      confirmLabel: "Add",
    })
  );
}

/** Creates and saves the projects. `notes` is what the user needs to be told about them. */
export async function addProjects(
  services: Services,
  imported: ImportedProject[],
): Promise<{ projects: Project[]; notes: string[] }> {
  const store = getProjectStore(services);
  const projects = imported.map(({ draft }) => store.create(draft));
  await getStorage(services).flush();
  const hasFailedSave = projects.some(({ id }) => {
    const state = store.getOpenState(id).getState();
    return state.status === "ready" && state.saveState === "failed";
  });
  const notes = imported.flatMap((project) => project.notes);
  return { projects, notes: hasFailedSave ? [NOT_SAVED_NOTE, ...notes] : notes };
}

export async function announceResult(title: string, notes: string[]): Promise<void> {
  if (notes.length === 0) {
    showToast(title, "success");
  } else {
    await showNotice(title, notes);
  }
}

async function importOneProject(services: Services, imported: ImportedProject): Promise<void> {
  // Without its archived edit time, the project is listed first.
  const draft = { ...imported.draft, updatedAt: undefined };
  const { projects, notes } = await addProjects(services, [{ ...imported, draft }]);
  for (const project of projects) {
    await announceResult(`Imported "${project.name}"`, notes);
    openProjectInEditor(project.id);
  }
}

/** Opens the system picker, adds the picked files as projects and reports the result. */
export async function importProjects(services: Services): Promise<void> {
  let imported: ImportedProject[];
  try {
    imported = await readPickedFiles(
      await services.fileTransfer.pickFiles({ allowsMultiple: true }),
    );
  } catch (error) {
    return showImportFailure("Couldn't import", error);
  }
  const [firstProject, ...otherProjects] = imported;
  if (firstProject === undefined) {
    return;
  }
  if (otherProjects.length === 0) {
    await importOneProject(services, firstProject);
  } else if (await confirmCopies(services, imported)) {
    const { notes } = await addProjects(services, imported);
    await announceResult(`Imported ${formatCount(imported.length, "project")}`, notes);
  }
}
