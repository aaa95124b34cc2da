import { mergeProgress, progressSchema, type Progress } from "@/learn/progress";
import { getProgress } from "@/learn/progress-store";
import type { ImportedProject } from "@/projects/archive/build-draft";
import { ImportError } from "@/projects/archive/import-error";
import { readPickedArchive } from "@/projects/archive/read-picked-files";
import {
  addProjects,
  announceResult,
  confirmCopies,
  showImportFailure,
} from "@/projects/import-projects";
import type { Services } from "@/services/services";
import { formatCount } from "@/text/format-number";

interface Backup {
  projects: ImportedProject[];
  progress: Progress;
}

/** Resolves with null when the user cancels the picker. */
async function pickBackup(services: Services): Promise<Backup | null> {
  const [file] = await services.fileTransfer.pickFiles({ allowsMultiple: false });
  if (file === undefined) {
    return null;
  }
  const archive = /\.zip$/i.test(file.fileName) ? await readPickedArchive(file) : null;
  if (!archive?.manifest) {
    throw new ImportError(
      `${file.fileName} isn't a Pynook backup. To add other Python files, use Import in the Workspace.`,
    );
  }
  const progress = progressSchema.safeParse(archive.manifest.progress ?? []);
  if (!progress.success) {
    throw new ImportError(
      `The learning progress in ${file.fileName} is damaged. To add just its projects, use Import in the Workspace.`,
    );
  }
  return { projects: archive.projects, progress: progress.data };
}

function describeContents({ projects, progress }: Backup): string {
  const projectCount = formatCount(projects.length, "project");
  if (progress.length === 0) {
    return projectCount;
  }
  return projects.length === 0 ? "your progress" : `${projectCount} and your progress`;
}

/** Adds the projects and progress of a picked backup. Nothing on the device is overwritten. */
export async function restoreBackup(services: Services): Promise<void> {
  const backup = await pickBackup(services).catch(async (error: unknown) => {
    await showImportFailure("Couldn't restore", error);
    return null;
  });
  if (backup === null || !(await confirmCopies(services, backup.projects))) {
    return;
  }
  getProgress(services).update((progress) => mergeProgress(progress, backup.progress));
  const { notes } = await addProjects(services, backup.projects);
  await announceResult(`Restored ${describeContents(backup)}`, notes);
}
