import { router } from "expo-router";
import type { SourceLocation } from "@/code-view/source-location";

export function openProjectInEditor(projectId: string, location?: SourceLocation): void {
  const locationParams = location && { file: location.fileName, line: location.line };
  // Unlike `push`, `navigate` opens one Editor when a row is tapped twice.
  router.navigate({ pathname: "/project/[projectId]", params: { projectId, ...locationParams } });
}
