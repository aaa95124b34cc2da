import { expect } from "@playwright/test";
import { becomePro } from "../billing-actions";
import { runNewProject } from "../console/console-actions";
import { test } from "../fixtures";
import { getButton } from "../get-button";
import { inspectScreen } from "./inspect-screen";

const TIP_PROGRAM = "bill = 48\npeople = 3\ntotal = bill * 1.15\nshare = totl / people";
const TWO_MISTAKES_PROGRAM = `for guest in ["Ana", "Bo"]
    if guest == "Ana":
        print "Welcome to the party, we have saved a seat for you", guest`;

test("locked explanation card", async ({ page }) => {
  await runNewProject(page, TIP_PROGRAM);
  await expect(page.getByRole("button", { name: /^Explanation, locked/ })).toBeVisible();
  await inspectScreen(page, "explanation-locked");
});

test("explanation card before and after its fix", async ({ page }) => {
  await becomePro(page);
  await runNewProject(page, TIP_PROGRAM);
  await expect(getButton(page, "Apply fix")).toBeVisible();
  await inspectScreen(page, "explanation");

  await getButton(page, "Apply fix").click();
  await inspectScreen(page, "explanation-applied");
});

test("explanation card with several changes", async ({ page }) => {
  await becomePro(page);
  await runNewProject(page, TWO_MISTAKES_PROGRAM);
  await expect(getButton(page, "Apply fix")).toBeVisible();
  await inspectScreen(page, "explanation-several-changes");
});
