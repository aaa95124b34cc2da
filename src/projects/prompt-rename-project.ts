import { promptForText } from "@/components/ui/prompt-for-text";
import { showToast } from "@/components/ui/toast-store";
import type { Services } from "@/services/services";
import { findProjectNameProblem } from "./project-name";
import { getProjectStore } from "./project-store";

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
  const outcome = await getProjectStore(services).rename(projectId, name);
  if (!outcome.isOk) {
    showToast(outcome.message, "error");
  } else if (outcome.value.name !== name.trim()) {
    showToast(`That name is taken, so this project is now "${outcome.value.name}".`);
  }
}
