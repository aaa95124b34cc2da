import { promptForText } from "@/components/ui/prompt-for-text";
import type { Services } from "@/services/services";
import { openProjectInEditor } from "./open-project-in-editor";
import type { ProjectDraft } from "./project";
import { findProjectNameProblem } from "./project-name";
import { getProjectStore } from "./project-store";

/** Asks for a name, creates the project and opens the Editor. `draft.name` prefills the field. */
export async function promptNewProject(
  services: Services,
  draft: ProjectDraft = { name: "" },
): Promise<void> {
  const name = await promptForText({
    title: "New project",
    label: "Project name",
    submitLabel: "Create",
    initialValue: draft.name,
    placeholder: "Number game",
    getErrorMessage: findProjectNameProblem,
  });
  if (name !== null) {
    openProjectInEditor(getProjectStore(services).create({ ...draft, name }).id);
  }
}
