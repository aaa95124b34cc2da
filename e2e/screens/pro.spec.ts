import type { Page } from "@playwright/test";
import type { FakeBillingConfig } from "../../dev/fake-billing";
import { becomePro, configureFakeStore, getBuyButton } from "../billing-actions";
import { test } from "../fixtures";
import { inspectScreen } from "./inspect-screen";

const LONG_DELAY_MS = 600_000;

async function openPaywall(page: Page, config: Partial<FakeBillingConfig>) {
  await page.goto("/settings");
  await configureFakeStore(page, config);
  await page.getByRole("button", { name: /^Pynook Pro/ }).click();
}

test("Paywall with a price, and the results of buying and restoring", async ({ page }) => {
  await openPaywall(page, { buy: "cancelled" });
  await getBuyButton(page).waitFor();
  await inspectScreen(page, "paywall");

  await getBuyButton(page).click();
  await page.getByText(/^Purchase cancelled/).waitFor();
  await inspectScreen(page, "paywall-cancelled");

  await page.getByRole("button", { name: "Restore purchases" }).click();
  await page.getByText(/^Nothing to restore/).waitFor();
  await inspectScreen(page, "paywall-nothing-to-restore");

  await configureFakeStore(page, { delayMs: LONG_DELAY_MS });
  await getBuyButton(page).click();
  await page.getByText("Buying…").waitFor();
  await inspectScreen(page, "paywall-buying");
});

test("Paywall after a refusal", async ({ page }) => {
  await openPaywall(page, { buy: "refused" });
  await getBuyButton(page).click();
  await page.getByText(/^The store couldn't complete/).waitFor();
  await inspectScreen(page, "paywall-refused");
});

test("Paywall without a price", async ({ page }) => {
  await openPaywall(page, { getProduct: "offline" });
  await page.getByText(/^You're offline/).waitFor();
  await inspectScreen(page, "paywall-offline");

  await configureFakeStore(page, { getProduct: "refused" });
  await page.getByRole("button", { name: "Try again" }).click();
  await page.getByText(/^Purchases are unavailable/).waitFor();
  await inspectScreen(page, "paywall-unavailable");

  await configureFakeStore(page, { delayMs: LONG_DELAY_MS });
  await page.getByRole("button", { name: "Try again" }).click();
  await page.getByText("Loading price…").waitFor();
  await inspectScreen(page, "paywall-loading");
});

test("Settings and the Paywall for a Pro user", async ({ page }) => {
  await becomePro(page);
  await page.goto("/settings");
  await page.getByText("Active", { exact: true }).waitFor();
  await inspectScreen(page, "settings-pro");

  await page.getByRole("button", { name: /^Pynook Pro/ }).click();
  await page.getByText("You have Pynook Pro").waitFor();
  await inspectScreen(page, "paywall-already-pro");
});

test("crash screen", async ({ page }) => {
  await page.goto("/?fake-store");
  await page.getByRole("button", { name: "Throw a render error" }).click();
  await page.getByText("Something went wrong").waitFor();
  await inspectScreen(page, "crash");
});
