import { expect } from "@playwright/test";
import {
  createProject,
  expectCode,
  getActiveLineNumber,
  setCode,
  typeCode,
} from "../editor/editor-actions";
import { test } from "../fixtures";
import { getButton } from "../get-button";
import { inspectScreen } from "../screens/inspect-screen";
import { answerPrompt, getOutput, getRunStatus, runNewProject } from "./console-actions";

test("acceptance check 2: a typed program runs and finishes", async ({ page }) => {
  await page.goto("/");
  await createProject(page, "Hello");

  await typeCode(page, 'print("hi")');
  await getButton(page, "Run").click();

  await expect(getOutput(page).getByText("hi", { exact: true })).toBeVisible();
  await expect(getRunStatus(page)).toHaveText(/^Finished · \d+\.\d+ s$/);
});

test("acceptance check 3: a loop runs offline", async ({ page, context }) => {
  await page.goto("/");
  await createProject(page, "Count", "for n in range(1, 4):\n    print(n)\n");
  await expect(page.getByTitle("Python runtime")).toBeAttached();

  await context.setOffline(true);
  await getButton(page, "Run").click();

  await expect(getOutput(page)).toHaveText(/^1\n2\n3Finished/);
});

test("acceptance check 4: a prompt is answered inline", async ({ page }) => {
  await runNewProject(page, 'n=input("Name? "); print("Hi "+n)');
  await expect(getOutput(page)).toContainText("Name?");
  await expect(page.getByRole("textbox", { name: "Program input" })).toBeFocused();

  await answerPrompt(page, "Ana");

  await expect(getOutput(page)).toHaveText(/^Name\? Ana\nHi AnaFinished/);
});

test("acceptance check 5: tapping an error opens the Editor at its line", async ({ page }) => {
  await runNewProject(page, "a = 1\nb = 2\nc = 3\nif a < b\n    print(c)\n");
  const error = getOutput(page).getByText("SyntaxError: expected ':'");
  await expect(error).toHaveCSS("color", "rgb(232, 144, 144)");

  await error.click();

  await expect(getActiveLineNumber(page)).toHaveText("4");
});

test("acceptance check 10: an endless loop times out and the Editor responds", async ({ page }) => {
  await runNewProject(page, "while True: pass");

  await expect(getRunStatus(page)).toHaveText(/^Timed out · 3\d\.\d s$/, { timeout: 90_000 });
  await inspectScreen(page, "console-timed-out");
  await getButton(page, "Go back").click();
  await setCode(page, "x = 1");
  await typeCode(page, "2");

  await expectCode(page, "x = 12");
});
