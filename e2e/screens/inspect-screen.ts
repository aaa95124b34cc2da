import path from "node:path";
import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { PHONE_CONTEXT_OPTIONS } from "../../scripts/chromium";
import { ROOT_DIRECTORY } from "../../scripts/project-paths";

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  phone: PHONE_CONTEXT_OPTIONS.viewport,
};

// Longer than the longest transition, a sheet's.
const ANIMATION_WAIT_MS = 350;

async function saveScreenshots(page: Page, name: string) {
  const selectedSizes = process.env.SIZES?.split(",") ?? Object.keys(VIEWPORTS);
  for (const [size, viewport] of Object.entries(VIEWPORTS)) {
    if (selectedSizes.includes(size)) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(ANIMATION_WAIT_MS * 2);
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, "screenshots", size, `${name}.png`),
      });
    }
  }
  await page.setViewportSize(VIEWPORTS.phone);
}

async function getAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // axe reaches a frame with postMessage, which the WebView pages would take for app messages.
    .options({ iframes: false })
    .withTags(["wcag2a", "wcag2aa", "wcag21aa", "wcag22aa"])
    // This rule concerns scrolling with a browser's Tab key.
    .disableRules(["scrollable-region-focusable"])
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
}

/** Runs axe on the current state. Under `npm run screenshots` it also saves it at each size. */
export async function inspectScreen(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_WAIT_MS);
  if (process.env.SCREENSHOTS) {
    await saveScreenshots(page, name);
  }
  // Polling skips the contrast of text that is still fading in.
  await expect
    .poll(() => getAccessibilityViolations(page), { message: `axe violations in ${name}` })
    .toEqual([]);
}
