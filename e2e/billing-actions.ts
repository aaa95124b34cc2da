import { expect, type Page } from "@playwright/test";
import { storageKeys } from "@/storage/keys";
import { PRO_ENTITLEMENT } from "@test/grant-pro";
import { FAKE_BILLING_KEY, type FakeBillingConfig } from "../dev/fake-billing";

/** Launches the app as a user who bought Pro earlier. Call it before `page.goto`. */
export async function becomePro(page: Page) {
  const items = {
    [storageKeys.entitlement]: JSON.stringify(PRO_ENTITLEMENT),
    [FAKE_BILLING_KEY]: JSON.stringify({ isOwned: true }),
  };
  await page.addInitScript((initialItems) => {
    // The script runs again in each frame and after each reload.
    if (window === window.top) {
      for (const [key, value] of Object.entries(initialItems)) {
        localStorage.setItem(key, localStorage.getItem(key) ?? value);
      }
    }
  }, items);
}

/** Replaces the fake store's configuration in a loaded page; omitted fields take their defaults. */
export async function configureFakeStore(page: Page, config: Partial<FakeBillingConfig>) {
  await page.evaluate(({ key, json }) => localStorage.setItem(key, json), {
    key: FAKE_BILLING_KEY,
    json: JSON.stringify(config),
  });
}

export function getBuyButton(page: Page) {
  return page.getByRole("button", { name: "Buy for $4.99" });
}

/** Buys Pro on the open Paywall, which then returns to the previous screen. */
export async function buyPro(page: Page) {
  await getBuyButton(page).click();
  await expect(page).not.toHaveURL(/paywall/);
}
