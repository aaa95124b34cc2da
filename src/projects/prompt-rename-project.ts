import { promptForText } from "@/components/ui/prompt-for-text";
import { showToast } from "@/components/ui/toast-store";
import type { Services } from "@/services/services";
import { findProjectNameProblem } from "./project-name";
import { getProjectStore } from "./project-store";
import { unwrapOutcome } from "./unwrap-outcome";

export async function promptRenameProject(
  services: Services,
  projectId: string,
  currentName: string,
): Promise<void> {
  const name = await promptForText({
    title: "Rename project",
    label: "Project name",
    submitLabel: "Rename",
    initialValue: currentName,
    getErrorMessage: findProjectNameProblem,
  });
  if (name === null) {
    return;
  }
  const project = unwrapOutcome(await getProjectStore(services).rename(projectId, name));
  if (project !== null && project.name !== name.trim()) {
    showToast(`That name is taken, so this project is now "${project.name}".`);
  }
}
