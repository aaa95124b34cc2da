import { strToU8 } from "fflate";
import { showToast } from "@/components/ui/toast-store";
import type { OutgoingFile } from "@/file-transfer/file-transfer";
import type { ProgramFile } from "@/runner/python-runner";
import type { Services } from "@/services/services";
import { toPortableName, writeArchive, ZIP_MIME_TYPE } from "./archive/write-archive";
import { getProjectStore } from "./project-store";

/** Opens the system share sheet, and shows a toast if that or `createBytes` fails. */
export async function shareFile(
  services: Services,
  file: Omit<OutgoingFile, "bytes">,
  createBytes: () => Uint8Array,
): Promise<void> {
  try {
    await services.fileTransfer.shareFile({ ...file, bytes: createBytes() });
  } catch {
    showToast(`Couldn't share ${file.fileName}. Check that your phone has free space.`, "error");
  }
}

export function shareSourceFile(services: Services, file: ProgramFile): Promise<void> {
  const { fileName, content } = file;
  return shareFile(services, { fileName, mimeType: "text/x-python" }, () => strToU8(content));
}

export async function shareProject(services: Services, projectId: string): Promise<void> {
  const project = await getProjectStore(services).read(projectId);
  if (!project.isOk) {
    showToast(project.message, "error");
    return;
  }
  const fileName = `${toPortableName(project.value.name)}.zip`;
  await shareFile(services, { fileName, mimeType: ZIP_MIME_TYPE }, () =>
    writeArchive([project.value]),
  );
}
