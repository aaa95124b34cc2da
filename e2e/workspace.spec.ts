import { readFile } from "node:fs/promises";
import { expect, type Page } from "@playwright/test";
import { toFiles } from "@test/project-fixtures";
import { seedProjects } from "../scripts/seed-projects";
import { getActiveLineNumber, setCode } from "./editor/editor-actions";
import { test } from "./fixtures";

function getRow(page: Page, projectName: string) {
  return page.getByRole("button", { name: new RegExp(`^${projectName}, `) });
}

async function chooseFromMenu(page: Page, projectName: string, itemLabel: string) {
  await page.getByRole("button", { name: `More options for ${projectName}` }).click();
  await page.getByRole("dialog").getByRole("button", { name: itemLabel }).click();
}

async function deleteProject(page: Page, projectName: string) {
  await chooseFromMenu(page, projectName, "Delete");
  const confirmation = page.getByRole("dialog", { name: `Delete "${projectName}"?` });
  await confirmation.getByRole("button", { name: "Delete" }).click();
  await expect(page.getByText(projectName)).toHaveCount(0);
}

test("acceptance check 1: a fresh install shows the empty state", async ({ page }) => {
  await page.goto("/");

  await expect(page.getByText("No projects yet")).toBeVisible();
  await expect(page.getByRole("button", { name: "New project" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Browse templates" })).toBeVisible();
});

test('acceptance check 11: searching for "calc" lists only Calc', async ({ page }) => {
  await seedProjects(page, [{ name: "Calc" }, { name: "Notes" }]);
  await expect(getRow(page, "Notes")).toBeVisible();

  await page.getByRole("textbox", { name: "Search names and code" }).pressSequentially("calc");

  await expect(getRow(page, "Notes")).toBeHidden();
  await expect(getRow(page, "Calc")).toBeVisible();
});

test("acceptance check 12: a deleted project is gone after a restart", async ({ page }) => {
  await seedProjects(page, [{ name: "Calc" }, { name: "Notes" }]);

  await deleteProject(page, "Calc");
  await page.reload();

  await expect(getRow(page, "Notes")).toBeVisible();
  await expect(getRow(page, "Calc")).toBeHidden();
});

test("a long press opens the project's menu instead of the project", async ({ page }) => {
  await seedProjects(page, [{ name: "Calc" }]);

  await getRow(page, "Calc").hover();
  await page.mouse.down();
  await expect(page.getByRole("dialog", { name: "Calc" })).toBeVisible();
  await page.mouse.up();

  await expect(page.getByRole("button", { name: "Duplicate" })).toBeVisible();
  await expect(page).toHaveURL("/");
});

test("a content match opens at its line, and the results follow an edit", async ({ page }) => {
  const files = toFiles({ "main.py": "", "money.py": "# Rates\n\nEURO = 2" });
  await seedProjects(page, [{ name: "Tips", files }]);
  await page.getByRole("textbox", { name: "Search names and code" }).fill("euro");

  await page.getByText("money.py · line 3").click();
  await expect(getActiveLineNumber(page)).toHaveText("3");
  await setCode(page, "EURO = 3");
  await page.getByRole("button", { name: "Go back" }).click();

  await expect(getRow(page, "Tips")).toHaveAccessibleName("Tips, money.py, line 1, EURO = 3");
});

test("a shared zip imports as the same project", async ({ page }) => {
  const files = toFiles({ "main.py": "import money", "money.py": "# Rates\nEURO = '€'" });
  await seedProjects(page, [{ name: "Tips", files }]);
  const downloadEvent = page.waitForEvent("download");
  await chooseFromMenu(page, "Tips", "Share as .zip");
  const download = await downloadEvent;
  await deleteProject(page, "Tips");

  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Import .py or .zip" }).click();
  const buffer = await readFile(await download.path());
  await (await fileChooser).setFiles({ name: download.suggestedFilename(), mimeType: "", buffer });

  await expect(page).toHaveURL(/\/project\//);
  await page.goto("/");
  await page.getByRole("textbox", { name: "Search names and code" }).fill("€");
  await expect(getRow(page, "Tips")).toHaveAccessibleName("Tips, money.py, line 2, EURO = '€'");
});
