import { confirmAction } from "@/components/ui/confirm-action";
import { copyText } from "@/components/ui/copy-text";
import { promptForText } from "@/components/ui/prompt-for-text";
import { showNotice } from "@/components/ui/show-notice";
import { showToast } from "@/components/ui/toast-store";
import {
  findDeleteFileProblem,
  findFileCountProblem,
  findFileNameProblem,
} from "@/projects/file-rules";
import type { Project, SourceFile } from "@/projects/project";
import type { ProjectStore } from "@/projects/project-store";
import { unwrapOutcome } from "@/projects/unwrap-outcome";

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

export function copyFile({ fileName, content }: SourceFile): Promise<void> {
  return copyText(content, {
    success: `Copied ${fileName}`,
    failure: `Couldn't copy ${fileName}. Try again.`,
  });
}
