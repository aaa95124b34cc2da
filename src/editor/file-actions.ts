import { setStringAsync } from "expo-clipboard";
import { confirmAction } from "@/components/ui/confirm-action";
import { promptForText } from "@/components/ui/prompt-for-text";
import { showToast } from "@/components/ui/toast-store";
import {
  findDeleteFileProblem,
  findFileCountProblem,
  findFileNameProblem,
} from "@/projects/file-rules";
import type { Outcome, Project, SourceFile } from "@/projects/project";
import type { ProjectStore } from "@/projects/project-store";
import { showNotice } from "@/projects/show-notice";

/** Returns the changed project, or shows the refusal and returns null. */
function unwrapOutcome(outcome: Outcome<Project>): Project | null {
  if (outcome.isOk) {
    return outcome.value;
  }
  showToast(outcome.message, "error");
  return null;
}

function addMissingExtension(text: string): string {
  const name = text.trim();
  return name === "" || name.includes(".") ? name : `${name}.py`;
}

async function promptForFileName(project: Project, file?: SourceFile): Promise<string | null> {
  const text = await promptForText({
    title: file ? "Rename file" : "Add file",
    label: "File name",
    submitLabel: file ? "Rename" : "Create",
    initialValue: file?.fileName,
    placeholder: "shapes.py",
    isCode: true,
    getErrorMessage: (name) => findFileNameProblem(project, addMissingExtension(name), file?.id),
  });
  return text === null ? null : addMissingExtension(text);
}

/** Resolves with the new file, or with undefined when none was added. */
export async function promptAddFile(
  projects: ProjectStore,
  project: Project,
): Promise<SourceFile | undefined> {
  const problem = findFileCountProblem(project);
  if (problem !== null) {
    await showNotice("This project is full", [problem]);
    return undefined;
  }
  const fileName = await promptForFileName(project);
  return fileName === null
    ? undefined
    : unwrapOutcome(projects.addFile(project.id, fileName))?.files.at(-1);
}

export async function promptRenameFile(
  projects: ProjectStore,
  project: Project,
  file: SourceFile,
): Promise<void> {
  const fileName = await promptForFileName(project, file);
  if (fileName !== null) {
    unwrapOutcome(projects.renameFile(project.id, file.id, fileName));
  }
}

export async function confirmDeleteFile(
  projects: ProjectStore,
  project: Project,
  file: SourceFile,
): Promise<void> {
  const problem = findDeleteFileProblem(project, file.id);
  if (problem !== null) {
    await showNotice("This file can't be deleted yet", [problem]);
    return;
  }
  const isConfirmed = await confirmAction({
    title: `Delete ${file.fileName}?`,
    message: "This deletes all the code in it. You can't undo this.",
    confirmLabel: "Delete",
    isDestructive: true,
  });
  if (isConfirmed) {
    unwrapOutcome(projects.deleteFile(project.id, file.id));
  }
}

export function makeEntryFile(projects: ProjectStore, project: Project, file: SourceFile): void {
  if (unwrapOutcome(projects.setEntryFile(project.id, file.id)) !== null) {
    showToast(`Run now starts from ${file.fileName}`, "success");
  }
}

export async function copyFile(file: SourceFile): Promise<void> {
  const isCopied = await setStringAsync(file.content).catch(() => false);
  if (isCopied) {
    showToast(`Copied ${file.fileName}`, "success");
  } else {
    showToast(`Couldn't copy ${file.fileName}. Try again.`, "error");
  }
}
