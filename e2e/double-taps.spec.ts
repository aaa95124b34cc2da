import { expect, type Locator } from "@playwright/test";
import { seedProjects } from "../scripts/seed-projects";
import { answerPrompt, getRunStatus } from "./console/console-actions";
import { expectCode, setCode } from "./editor/editor-actions";
import { test } from "./fixtures";
import { getButton } from "./get-button";

/** Clicks `button`, and clicks the same point again as soon as another element covers it. */
async function doubleTap(button: Locator) {
  await button.click({ trial: true });
  await button.evaluate(async (element: HTMLElement) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const secondTap = Promise.withResolvers<void>();
    const observer = new MutationObserver(() => {
      const target = document.elementFromPoint(x + width / 2, y + height / 2);
      if (target !== null && !element.contains(target)) {
        observer.disconnect();
        target.dispatchEvent(new MouseEvent("click", { bubbles: true }));
        secondTap.resolve();
      }
    });
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    element.click();
    await secondTap.promise;
  });
}

test("a double tap on Next skips no lesson", async ({ page }) => {
  await page.goto("/lesson/counting-with-range");

  await doubleTap(getButton(page, "Next: Keeping a running total"));

  await getButton(page, "Next: While loops").click({ trial: true });
});

test("a double tap leaves the sheet that it opened open", async ({ page }) => {
  await page.goto("/");

  await doubleTap(getButton(page, "New project"));

  await getButton(page, "Create").click({ trial: true });
});

test("a double tap that closes a sheet types no symbol", async ({ page }) => {
  await page.goto("/challenge/count-the-vowels");
  await setCode(page, "x");
  await getButton(page, "Hint").click();

  await doubleTap(getButton(page, "Keep trying"));
  await getButton(page, "Colon").click();

  await expectCode(page, "x:");
});

test("a double tap on Run does not stop the program", async ({ page }) => {
  const files = [{ fileName: "main.py", content: "input()" }];
  await seedProjects(page, [{ name: "Hello", files }]);
  await getButton(page, /^Hello, /).click();

  await doubleTap(getButton(page, "Run"));
  await answerPrompt(page, "from the Editor");
  await expect(getRunStatus(page)).toHaveText(/^Finished/);

  await doubleTap(getButton(page, "Run"));
  await answerPrompt(page, "from the Console");
  await expect(getRunStatus(page)).toHaveText(/^Finished/);
});
