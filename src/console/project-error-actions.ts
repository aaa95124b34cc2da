import { router } from "expo-router";
import { applyFix, type Fix } from "@/explanations/fix";
import { getProjectStore } from "@/projects/project-store";
import type { Services } from "@/services/services";
import type { SourceLocation } from "./output/output-blocks";

let requestCount = 0;

/** Opens the project's Editor at `location`, reusing the one below the Console. */
export function returnToEditor(projectId: string, { fileName, line }: SourceLocation): void {
  // A new `request` makes the Editor move again when the same line is requested twice.
  requestCount += 1;
  router.dismissTo({
    pathname: "/project/[projectId]",
    params: { projectId, file: fileName, line, request: requestCount },
  });
}

/** Returns false when the file or the line has changed since the run. */
export function applyFixToProject(services: Services, projectId: string, fix: Fix): boolean {
  const projects = getProjectStore(services);
  const file = projects
    .getProject(projectId)
    ?.files.find(({ fileName }) => fileName === fix.fileName);
  const fixedContent = file ? applyFix(fix, file.content) : null;
  return (
    file !== undefined &&
    fixedContent !== null &&
    projects.editFile(projectId, file.id, fixedContent).isOk
  );
}
