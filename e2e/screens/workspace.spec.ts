import type { Page } from "@playwright/test";
import { strToU8, zipSync } from "fflate";
import { toFiles } from "@test/project-fixtures";
import { seedProjects } from "../../scripts/seed-projects";
import { test } from "../fixtures";
import { inspectScreen } from "./inspect-screen";

function getTimeAgo(minuteCount: number) {
  return new Date(Date.now() - minuteCount * 60_000).toISOString();
}

function seedWorkspace(page: Page) {
  return seedProjects(page, [
    {
      name: "Tip splitter",
      favourite: true,
      updatedAt: getTimeAgo(2),
      files: toFiles({ "main.py": "import money\n\ntotal = money.add_tip(48)", "money.py": "" }),
    },
    { name: "Guess the number", origin: "template", favourite: true, updatedAt: getTimeAgo(70) },
    {
      name: "Counting with range",
      origin: "lesson",
      updatedAt: getTimeAgo(60 * 25),
      files: toFiles({ "main.py": 'print("Added up, the numbers total", sum(range(1, 101)))' }),
    },
    { name: "Totals by month", origin: "template", updatedAt: getTimeAgo(60 * 24 * 3) },
    {
      name: "A project whose name is as long as a name is allowed to be!!",
      updatedAt: getTimeAgo(60 * 24 * 8),
    },
    { name: "Hello", updatedAt: getTimeAgo(60 * 24 * 15) },
  ]);
}

async function importFile(page: Page, name: string, bytes: Uint8Array) {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Import .py or .zip" }).click();
  await (await fileChooser).setFiles({ name, mimeType: "", buffer: Buffer.from(bytes) });
  await page.getByRole("dialog").waitFor();
}

test("empty Workspace and the naming sheet", async ({ page }) => {
  await page.goto("/");
  await page.getByText("No projects yet").waitFor();
  await inspectScreen(page, "workspace-empty");
  await page.getByRole("button", { name: "New project" }).click();
  await page.getByRole("button", { name: "Create" }).click();
  await page.getByText("Give your project a name.").waitFor();
  await inspectScreen(page, "workspace-new-project");
});

test("project list and search", async ({ page }) => {
  await seedWorkspace(page);
  await inspectScreen(page, "workspace");
  await page.getByRole("textbox").fill("total");
  await page.getByText("main.py · line 3").waitFor();
  await inspectScreen(page, "workspace-search");
  await page.getByRole("textbox").fill("zebra");
  await page.getByText("No matches").waitFor();
  await inspectScreen(page, "workspace-no-matches");
});

test("project menu and delete confirmation", async ({ page }) => {
  await seedWorkspace(page);
  await page.getByRole("button", { name: "More options for Tip splitter" }).click();
  await inspectScreen(page, "workspace-menu");
  await page.getByRole("button", { name: "Delete" }).click();
  await inspectScreen(page, "workspace-delete");
});

test("import results", async ({ page }) => {
  await seedWorkspace(page);
  await importFile(page, "menu.py", Buffer.from('print("café")', "latin1"));
  await inspectScreen(page, "workspace-import-refused");
  await page.getByRole("button", { name: "OK" }).click();
  const content = strToU8("print(1)");
  await importFile(page, "Week 1.zip", zipSync({ "ex-1.py": content, "My Script.PY": content }));
  await inspectScreen(page, "workspace-import-renamed");
});
