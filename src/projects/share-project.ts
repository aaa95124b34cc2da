import { strToU8 } from "fflate";
import { showToast } from "@/components/ui/toast-store";
import type { OutgoingFile } from "@/file-transfer/file-transfer";
import type { ProgramFile } from "@/runner/python-runner";
import type { Services } from "@/services/services";
import { toPortableName, writeArchive } from "./archive/write-archive";
import type { Project } from "./project";
import { getProjectStore } from "./project-store";
import { unwrapOutcome } from "./unwrap-outcome";

function showShareFailure(fileName: string): void {
  showToast(`Couldn't share ${fileName}. Check that your phone has free space.`, "error");
}

/** Opens the system share sheet, and shows a toast if that fails. */
export function shareFile(services: Services, file: OutgoingFile): Promise<void> {
  // A program can give a data file any name, and Android's file URIs reject some characters.
  const portableFile = { ...file, fileName: toPortableName(file.fileName) };
  return services.fileTransfer.shareFile(portableFile).catch(() => showShareFailure(file.fileName));
}

export function shareSourceFile(services: Services, file: ProgramFile): Promise<void> {
  const { fileName, content } = file;
  return shareFile(services, { fileName, mimeType: "text/x-python", bytes: strToU8(content) });
}

export async function shareArchive(
  services: Services,
  fileName: string,
  projects: Project[],
  progress?: unknown,
): Promise<void> {
  try {
    const bytes = writeArchive(projects, progress);
    await services.fileTransfer.shareFile({ fileName, mimeType: "application/zip", bytes });
  } catch {
    showShareFailure(fileName);
  }
}

export async function shareProject(services: Services, projectId: string): Promise<void> {
  const project = unwrapOutcome(await getProjectStore(services).read(projectId));
  if (project !== null) {
    await shareArchive(services, `${toPortableName(project.name)}.zip`, [project]);
  }
}
