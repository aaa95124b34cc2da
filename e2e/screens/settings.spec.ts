import { test } from "../fixtures";
import { getButton } from "../get-button";
import { inspectScreen } from "./inspect-screen";

test("Settings and its confirmation", async ({ page }) => {
  await page.goto("/settings");
  await page.getByText("Font size").waitFor();
  await inspectScreen(page, "settings");

  await getButton(page, "Open-source licences").scrollIntoViewIfNeeded();
  await inspectScreen(page, "settings-about");

  await getButton(page, "Reset learning progress").click();
  await page.getByRole("dialog").waitFor();
  await inspectScreen(page, "settings-reset-progress");
});

test("open-source licences", async ({ page }) => {
  await page.goto("/licences");
  await getButton(page, /^Python, /).waitFor();
  await inspectScreen(page, "licences");

  await getButton(page, /^Python, /).click();
  await page.getByRole("dialog").waitFor();
  await inspectScreen(page, "licence-text");
});
