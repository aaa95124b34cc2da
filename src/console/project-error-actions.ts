import { router } from "expo-router";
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
