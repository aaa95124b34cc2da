import { expect } from "@playwright/test";
import { getRunStatus, runNewProject } from "../console/console-actions";
import { createProject, getCodeField, setCode } from "../editor/editor-actions";
import { test } from "../fixtures";
import { getButton } from "../get-button";
import { inspectScreen } from "./inspect-screen";

const CHALLENGE_URL = "/challenge/count-the-vowels";

test("the runtime fails to load in the Console and in a check", async ({ page }) => {
  await page.route(/python.*\.html/, (route) => route.abort());
  await runNewProject(page, "print(1)");
  await expect(getRunStatus(page)).toHaveText(/^Error/);
  await inspectScreen(page, "console-runtime-unavailable");

  await page.goto(CHALLENGE_URL);
  await getButton(page, "Check").click();
  await expect(page.getByRole("dialog", { name: "Python couldn't start" })).toBeVisible();
  await inspectScreen(page, "challenge-runtime-unavailable");
});

test("the editor fails to load, and Try again recovers it", async ({ page }) => {
  await page.route(/editor.*\.html/, (route) => route.abort());
  await page.goto(CHALLENGE_URL);
  await expect(page.getByText("The editor couldn't start")).toBeVisible();
  await expect(getButton(page, "Colon")).toBeHidden();
  await inspectScreen(page, "editor-unavailable");

  await page.unrouteAll();
  await getButton(page, "Try again").click();
  await expect(getCodeField(page)).toBeVisible();
});

test("a save fails on a full disk", async ({ page }) => {
  await page.goto("/");
  await createProject(page, "Hello");
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("Storage is full", "QuotaExceededError");
    };
  });

  await setCode(page, "print(1)");

  await expect(page.getByText("Not saved")).toBeVisible();
  await inspectScreen(page, "editor-not-saved");
});

test("a check is in progress, and a test times out", async ({ page }) => {
  await page.goto(CHALLENGE_URL);
  await setCode(page, "while True: pass");
  await getButton(page, "Check").click();

  await expect(page.getByText(/still running after 3 seconds/)).toBeVisible();
  await inspectScreen(page, "challenge-timeout");
});
