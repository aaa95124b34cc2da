import type { Page } from "@playwright/test";
import type { ProjectDraft } from "@/projects/project";
import { saveProjects } from "@test/project-fixtures";

/**
 * Stores `drafts` in the preview, in the app's own format, and reloads the Workspace.
 * Resolves with the project ids, in the order of `drafts`.
 */
export async function seedProjects(page: Page, drafts: ProjectDraft[]): Promise<string[]> {
  const { keyValueStore, projectIds } = await saveProjects(drafts);
  await page.goto("/");
  await page.evaluate(
    (items) => items.forEach(([key, value]) => localStorage.setItem(key, value)),
    [...keyValueStore.items],
  );
  await page.reload();
  await page.getByRole("textbox", { name: "Search names and code" }).waitFor();
  return projectIds;
}
