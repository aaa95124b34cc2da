import { showNotice } from "@/components/ui/show-notice";
import { showToast } from "@/components/ui/toast-store";
import { getProgress } from "@/learn/progress-store";
import { BYTES_PER_MB, MAX_BACKUP_MB } from "@/projects/archive/manifest";
import type { Project } from "@/projects/project";
import { getProjectStore } from "@/projects/project-store";
import { shareArchive } from "@/projects/share-project";
import type { Services } from "@/services/services";

/** Leaves room for the manifest under the limit that a restore enforces. */
const MAX_CONTENT_MB = MAX_BACKUP_MB - 16;

function countContentBytes({ files, dataFiles }: Project): number {
  const byteCounts = [
    ...files.map(({ content }) => new TextEncoder().encode(content).length),
    ...dataFiles.map(({ base64 }) => (base64.length * 3) / 4),
  ];
  return byteCounts.reduce((sum, byteCount) => sum + byteCount, 0);
}

function formatLocalDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, "0"))
    .join("-");
}

/** Shares one zip of every project and the learning progress, and reports any problem. */
export async function backUpProjects(services: Services): Promise<void> {
  const store = getProjectStore(services);
  const progress = getProgress(services);
  const [isProgressLoaded] = await Promise.all([progress.load(), store.load()]);
  const summaries = store.summaries.getState();
  if (isProgressLoaded && summaries.length === 0 && progress.store.getState().length === 0) {
    showToast("There's nothing to back up yet. Create a project or try a lesson first.");
    return;
  }

  const projects: Project[] = [];
  const omissions = isProgressLoaded ? [] : ["Your learning progress couldn't be read."];
  let contentBytes = 0;
  for (const { id, name } of summaries) {
    const outcome = await store.read(id);
    const byteCount = outcome.isOk ? countContentBytes(outcome.value) : 0;
    if (!outcome.isOk) {
      omissions.push(`"${name}" couldn't be read.`);
    } else if (contentBytes + byteCount > MAX_CONTENT_MB * BYTES_PER_MB) {
      omissions.push(`"${name}" doesn't fit in ${MAX_BACKUP_MB} MB. Share it from the Workspace.`);
    } else {
      contentBytes += byteCount;
      projects.push(outcome.value);
    }
  }
  if (omissions.length > 0) {
    await showNotice("Left out of this backup", omissions);
  }
  const fileName = `pynook-backup-${formatLocalDate(new Date())}.zip`;
  await shareArchive(services, fileName, projects, progress.store.getState());
}
