import { router } from "expo-router";
import { getPreferences } from "@/preferences/preferences-store";
import { getEntryFile } from "@/projects/project";
import { getProjectStore } from "@/projects/project-store";
import type { Services } from "@/services/services";
import { getStorage } from "@/storage/storage";
import { getRunStore } from "./run-store";
import { requestRunner } from "./start-run";

/** Saves and runs the open project. Resolves with false if no run was started. */
export async function startProjectRun(services: Services, projectId: string): Promise<boolean> {
  if (!(await requestRunner(services))) {
    return false;
  }
  // Read after the previous run has stopped, because stopping can keep data files.
  const projects = getProjectStore(services);
  const project = projects.getProject(projectId);
  if (project === null) {
    return false;
  }
  const runs = getRunStore(services);
  const unsubscribe = projects.getOpenState(projectId).subscribe(({ status }) => {
    if (status === "notFound") {
      runs.resetSession(projectId);
    }
  });
  runs.start({
    sessionId: projectId,
    projectId,
    files: project.files.map(({ fileName, content }) => ({ fileName, content })),
    entry: getEntryFile(project).fileName,
    dataFiles: project.dataFiles.map(({ fileName, base64 }) => ({ fileName, base64 })),
    keepsOutput: !getPreferences(services).store.getState().clearOnRun,
    onDataFiles: (dataFiles) => projects.replaceDataFiles(projectId, dataFiles),
    onDone: unsubscribe,
  });
  void getStorage(services).flush();
  return true;
}

export function openConsole(projectId: string): void {
  router.navigate({ pathname: "/console/[projectId]", params: { projectId } });
}

/** Saves and runs the open project, and opens its Console. */
export async function runProject(services: Services, projectId: string): Promise<void> {
  if (await startProjectRun(services, projectId)) {
    openConsole(projectId);
  }
}
