import { router } from "expo-router";
import type { SourceLocation } from "@/code-view/source-location";
import { showToast } from "@/components/ui/toast-store";
import { applyFix, type Fix } from "@/explanations/fix";
import type { SourceFile } from "@/projects/project";
import { getProjectStore } from "@/projects/project-store";
import type { Services } from "@/services/services";

let requestCount = 0;

function findFile(services: Services, projectId: string, fileName: string): SourceFile | undefined {
  const project = getProjectStore(services).getProject(projectId);
  return project?.files.find((file) => file.fileName === fileName);
}

/** Opens the project's Editor at `location`, reusing the one below the Console. */
export function returnToEditor(
  services: Services,
  projectId: string,
  { fileName, line }: SourceLocation,
): void {
  if (findFile(services, projectId, fileName) === undefined) {
    showToast(`${fileName} has been renamed or deleted since this run.`, "info");
    return;
  }
  // A new `request` makes the Editor move again when the same line is requested twice.
  requestCount += 1;
  router.dismissTo({
    pathname: "/project/[projectId]",
    params: { projectId, file: fileName, line, request: requestCount },
  });
}

/** Returns false when the file or the line has changed since the run. */
export function applyFixToProject(services: Services, projectId: string, fix: Fix): boolean {
  const file = findFile(services, projectId, fix.fileName);
  const fixedContent = file ? applyFix(fix, file.content) : null;
  return (
    file !== undefined &&
    fixedContent !== null &&
    getProjectStore(services).editFile(projectId, file.id, fixedContent).isOk
  );
}
