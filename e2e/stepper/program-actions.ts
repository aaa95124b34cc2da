import { expect, type Page } from "@playwright/test";
import { toFiles } from "@test/project-fixtures";
import { seedProjects } from "../../scripts/seed-projects";
import { chooseEditorMenuItem, getCodeField } from "../editor/editor-actions";
import { getButton } from "../get-button";

/** Opens the Editor on a new project. `contents` maps file names to code, main.py first. */
export async function openProgram(page: Page, contents: Record<string, string>) {
  await seedProjects(page, [{ name: "Program", files: toFiles(contents) }]);
  await getButton(page, /^Program, /).click();
  await expect(getCodeField(page)).toBeVisible();
}

export async function stepThroughProgram(page: Page, contents: Record<string, string>) {
  await openProgram(page, contents);
  await chooseEditorMenuItem(page, "Step through");
}

export async function runProgram(page: Page, code: string) {
  await openProgram(page, { "main.py": code });
  await getButton(page, "Run").click();
}

export async function pressNextStep(page: Page, pressCount: number) {
  for (let index = 0; index < pressCount; index += 1) {
    await getButton(page, "Next step").click();
  }
}

/** Taps the slider at `fraction` of its width. */
export async function slideTo(page: Page, fraction: number) {
  const slider = page.getByRole("slider", { name: "Step" });
  const { width = 0, height = 0 } = (await slider.boundingBox()) ?? {};
  await slider.click({ position: { x: 1 + (width - 2) * fraction, y: height / 2 } });
}
