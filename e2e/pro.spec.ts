import { expect } from "@playwright/test";
import { becomePro, buyPro, configureFakeStore, getBuyButton } from "./billing-actions";
import { test } from "./fixtures";
import { getButton } from "./get-button";

test("a purchase returns to the previous screen and lasts through a restart", async ({ page }) => {
  await page.goto("/settings");
  await getButton(page, "Pynook Pro, Not active").click();

  await buyPro(page);
  await expect(getButton(page, "Pynook Pro, Active")).toBeVisible();
  await configureFakeStore(page, { verify: "offline" });
  await page.reload();

  await expect(getButton(page, "Pynook Pro, Active")).toBeVisible();
});

test("a double tap buys once and goes back one screen", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("tab", { name: "Settings" }).click();
  await getButton(page, "Pynook Pro, Not active").click();

  await getBuyButton(page).dblclick();

  await expect(getButton(page, "Pynook Pro, Active")).toBeVisible();
  await expect(page).toHaveURL("/settings");
});

test("buying without a network says so", async ({ page, context }) => {
  await page.goto("/paywall");
  await getBuyButton(page).waitFor();

  await context.setOffline(true);
  await getBuyButton(page).click();

  await expect(page.getByRole("alert")).toHaveText("You're offline — try again when connected.");
});

test("a refund in the fake store removes Pro at the next launch", async ({ page }) => {
  await becomePro(page);
  await page.goto("/settings");
  await getButton(page, "Pynook Pro, Active").waitFor();

  await page.keyboard.press("Alt+Shift+S");
  await page.getByRole("radio", { name: "no", exact: true }).click();
  await page.reload();

  await expect(getButton(page, "Pynook Pro, Not active")).toBeVisible();
});

test("Reload after a render error shows a working app", async ({ page }) => {
  await page.goto("/?fake-store");
  await getButton(page, "Throw a render error").click();

  await getButton(page, "Reload").click();
  await page.getByRole("tab", { name: "Settings" }).click();
  await getButton(page, "Pynook Pro, Not active").click();

  await expect(getBuyButton(page)).toBeVisible();
});
