import { expect, type Page } from "@playwright/test";
import { createProject } from "../editor/editor-actions";
import { getButton } from "../get-button";

export function getOutput(page: Page) {
  return page.getByRole("log", { name: "Output" });
}

export function getRunStatus(page: Page) {
  return getOutput(page).getByRole("status").first();
}

/** Opens the app, creates a project that holds `code`, and taps Run. */
export async function runNewProject(page: Page, code: string, projectName = "Hello") {
  await page.goto("/");
  await createProject(page, projectName, code);
  await getButton(page, "Run").click();
  await expect(getOutput(page)).toBeVisible();
}

export async function answerPrompt(page: Page, answer: string) {
  const field = page.getByRole("textbox", { name: "Program input" });
  await field.fill(answer);
  await field.press("Enter");
}
