import { expect, type Page } from "@playwright/test";
import { becomePro, buyPro } from "../billing-actions";
import { getOutput, getRunStatus, runNewProject } from "../console/console-actions";
import {
  chooseEditorMenuItem,
  expectCode,
  getActiveLineNumber,
  setCode,
} from "../editor/editor-actions";
import { test } from "../fixtures";
import { getButton } from "../get-button";

const MISSPELLED_PROGRAM = "total = 5\nprint(totl)\nprint(totl * 2)";

function getCard(page: Page) {
  return page.getByRole("region", { name: "Explanation" });
}

test("acceptance check 6: a free user's locked card opens the Paywall", async ({ page }) => {
  await runNewProject(page, MISSPELLED_PROGRAM);
  await expect(getOutput(page)).toContainText("NameError: name 'totl' is not defined");
  await expect(getCard(page)).toHaveCount(0);

  await page.getByRole("button", { name: /^Explanation, locked/ }).click();
  await expect(page).toHaveURL(/paywall/);

  await buyPro(page);
  await expect(getCard(page)).toContainText("totl");
});

test("acceptance check 7: a Pro user's card names the undefined variable", async ({ page }) => {
  await becomePro(page);
  await runNewProject(page, MISSPELLED_PROGRAM);
  await expect(getCard(page)).toContainText("Python has no variable called totl.");

  await getButton(page, "Apply fix").click();
  await getButton(page, "Run").click();

  await expect(getRunStatus(page)).toContainText("Finished");
  await expect(getOutput(page)).toContainText("10");
});

test("Apply fix is one undoable edit, also when it changes two lines", async ({ page }) => {
  await becomePro(page);
  await runNewProject(page, MISSPELLED_PROGRAM);

  await getButton(page, "Apply fix").click();
  await expect(getCard(page)).toContainText("Fix applied");
  await getButton(page, "Go to line").click();
  await expectCode(page, "total = 5\nprint(total)\nprint(total * 2)");
  await expect(getActiveLineNumber(page)).toHaveText("2");

  await getButton(page, "Undo").click();
  await expectCode(page, MISSPELLED_PROGRAM);
});

test("Apply fix is refused after the line has changed", async ({ page }) => {
  const editedProgram = "total = 5\nprint(totl + 1)\nprint(totl * 2)";
  await becomePro(page);
  await runNewProject(page, MISSPELLED_PROGRAM);
  await getButton(page, "Go to line").click();
  await setCode(page, editedProgram);
  await chooseEditorMenuItem(page, "Console");

  await getButton(page, "Apply fix").click();

  await expect(getCard(page)).toContainText("This line has changed since the run");
  await getButton(page, "Go to line").click();
  await expectCode(page, editedProgram);
});
