import { expect, type Page } from "@playwright/test";
import {
  createProject,
  expectCode,
  getCodeField,
  setCode,
  typeCode,
} from "./editor/editor-actions";
import { test } from "./fixtures";
import { getButton } from "./get-button";

async function openTab(page: Page, name: string) {
  await page.getByRole("tab", { name }).click();
}

async function runCode(page: Page, code: string, expectedOutput: string) {
  await setCode(page, code);
  await getButton(page, "Run").click();
  await expect(page.getByRole("log")).toContainText(expectedOutput);
  await expect(page.getByRole("status")).toContainText("Finished");
}

test("font size and tab width apply to the editor without a restart", async ({ page }) => {
  await page.goto("/settings");
  await getButton(page, "Increase font size").click({ clickCount: 4 });
  await page.getByRole("radio", { name: "2 spaces" }).click();

  await openTab(page, "Workspace");
  await createProject(page, "Loop");
  await typeCode(page, "if True:\npass");

  await expectCode(page, "if True:\n  pass");
  await expect(getCodeField(page)).toHaveCSS("font-size", "18px");
});

test("the Console keeps earlier output when Clear console on run is off", async ({ page }) => {
  await page.goto("/settings");
  await page.getByRole("switch", { name: "Clear console on run" }).click();
  await openTab(page, "Workspace");
  await createProject(page, "Twice");

  await runCode(page, 'print("first")', "first");
  await getButton(page, "Go back").last().click();
  await runCode(page, 'print("second")', "second");

  await expect(page.getByRole("log")).toContainText("first");
});
