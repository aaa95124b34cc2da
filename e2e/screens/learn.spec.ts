import { expect } from "@playwright/test";
import { content } from "../bundled-content";
import { getCodeField, setCode } from "../editor/editor-actions";
import { test } from "../fixtures";
import { getButton } from "../get-button";
import { inspectScreen } from "./inspect-screen";

test("Learn, a category and a lesson", async ({ page }) => {
  await page.goto("/learn");
  await getButton(page, /^Loops, /).click();
  await getButton(page, /^Counting with range, /).click();
  await getButton(page, "Run").first().click();
  await expect(page.getByText(/^Finished/)).toBeVisible();
  await inspectScreen(page, "lesson");

  await getButton(page, "Go back").click();
  await inspectScreen(page, "category");

  await getButton(page, "Go back").click();
  await inspectScreen(page, "learn");

  await page.getByLabel("Search lessons").fill("list");
  await expect(page.getByText("Categories")).toBeHidden();
  await inspectScreen(page, "learn-search");
});

test("a lesson's failing example", async ({ page }) => {
  await page.goto("/lesson/reading-an-error");
  await getButton(page, "Run").first().click();
  await expect(page.getByRole("log")).toContainText("NameError");
  await inspectScreen(page, "lesson-error");
});

test("a challenge, its output, hints and results", async ({ page }) => {
  const challenge = content.challenges.find(({ id }) => id === "count-the-vowels");
  await page.goto(`/challenge/${challenge.id}`);
  await expect(getCodeField(page)).toBeVisible();
  await inspectScreen(page, "challenge");

  await getButton(page, "Run").click();
  await expect(page.getByRole("textbox", { name: "Program input" })).toBeVisible();
  await inspectScreen(page, "challenge-output");
  await getButton(page, "Edit code").click();

  await setCode(page, challenge.solutionCode.replace("print(count)", "print(cuont)"));
  await getButton(page, "Check").click();
  await expect(page.getByText("0 of 5 tests passed")).toBeVisible();
  await inspectScreen(page, "challenge-error");
  await getButton(page, "Close").click();

  await setCode(page, challenge.solutionCode.replace(".lower()", ""));
  await getButton(page, "Check").click();
  await expect(page.getByText("3 of 5 tests passed")).toBeVisible();
  await inspectScreen(page, "challenge-failed");

  await getButton(page, "Show a hint").click();
  await getButton(page, "Next hint").click();
  await inspectScreen(page, "challenge-hints");
  await getButton(page, "Close").click();

  await setCode(page, challenge.solutionCode);
  await getButton(page, "Check").click();
  await expect(page.getByText("Solved!")).toBeVisible();
  await inspectScreen(page, "challenge-solved");

  await getButton(page, "Compare with our solution").click();
  await inspectScreen(page, "challenge-solution");
});

test("Templates and a preview", async ({ page }) => {
  const template = content.templates.find(({ files }) => files.length > 1);
  await page.goto("/templates");
  await expect(page.getByRole("radio", { name: "All" })).toBeVisible();
  await inspectScreen(page, "templates");

  await page.getByLabel("Search templates").fill(template.title);
  await getButton(page, new RegExp(`^${template.title}, `)).click();
  await inspectScreen(page, "template-preview");
});
