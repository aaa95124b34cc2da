import { expect, type Page } from "@playwright/test";
import { sizes } from "@/styles/tokens";
import { test } from "./editor-page-fixture";

const LONG_FILE = Array.from({ length: 3000 }, (_, index) => `value_${index} = 1`).join("\n");

async function getActiveLineBottom(page: Page) {
  const box = await page.locator(".cm-activeLine").boundingBox();
  return box === null ? Infinity : box.y + box.height;
}

test("the page draws its own font with no network request", async ({ editor, page }) => {
  await editor.open("a != b");

  await expect
    .poll(() => page.evaluate(() => [...document.fonts].map(({ status }) => status)))
    .toEqual(["loaded"]);
  expect(editor.requestedUrls.filter((url) => !/^(file|data):/.test(url))).toEqual([]);
});

test("code is highlighted and numbered", async ({ editor, page }) => {
  await editor.open("def f():\n    pass");

  await expect(page.getByText("def", { exact: true })).toHaveCSS("color", "rgb(198, 120, 221)");
  await expect(page.locator(".cm-lineNumbers .cm-gutterElement:visible")).toHaveText(["1", "2"]);
});

test("an indented line has a guide", async ({ editor, page }) => {
  await editor.open("if a:\n    b");

  await expect(page.locator(".cm-indent-markers")).toHaveText("    b");
});

test("the bracket at the cursor and its partner are marked", async ({ editor, page }) => {
  await editor.open("f([1], 2)");

  await expect(page.locator(".cm-matchingBracket")).toHaveText(["(", ")"]);
});

test("markup in code stays text", async ({ editor, page }) => {
  await editor.open("a = '</script><img src=x>\u2028'");
  await page.keyboard.type("#");

  await editor.expectContent("a = '</script><img src=x>\u2028'#");
  await expect(page.locator("img[src]")).toHaveCount(0);
});

test("a keystroke in a long file sends only the change", async ({ editor, page }) => {
  await editor.open(LONG_FILE);
  await page.keyboard.type("2");

  await editor.expectContent(`${LONG_FILE}2`);
  expect(Math.max(...editor.sentMessages.map((json) => json.length))).toBeLessThan(200);
});

test("undo is per document", async ({ editor, page }) => {
  const firstDocument = await editor.open("a");
  await page.keyboard.type("1");
  const secondDocument = await editor.open("b");
  await page.keyboard.type("2");

  editor.session.showDocument(firstDocument);
  await editor.runCommand("undo");
  await expect.poll(() => firstDocument.getContent()).toBe("a");
  expect(secondDocument.getContent()).toBe("b2");

  await editor.runCommand("redo");
  await expect.poll(() => firstDocument.getContent()).toBe("a1");
});

test("switching documents keeps focus and each scroll position", async ({ editor, page }) => {
  const longDocument = await editor.open(LONG_FILE);
  await expect(page.locator(".cm-activeLine")).toBeInViewport();
  await editor.open("a");

  editor.session.showDocument(longDocument);

  await expect(page.getByText("value_2999")).toBeInViewport();
  await expect(page.getByRole("textbox")).toBeFocused();
});

test("a replacement by the app is one undo step and no edit", async ({ editor, page }) => {
  const document = await editor.open("totl");
  await page.keyboard.type("!");
  await editor.expectContent("totl!");
  editor.sentMessages.length = 0;

  document.setContent("total = 1\ntotal!");
  await expect(page.locator(".cm-line")).toHaveText(["total = 1", "total!"]);
  expect(editor.sentMessages.filter((json) => json.includes('"edit"'))).toEqual([]);

  await editor.runCommand("undo");
  await editor.expectContent("totl!");
});

test("a document that changes while hidden is current when shown", async ({ editor, page }) => {
  const firstDocument = await editor.open("a");
  await editor.open("b");

  firstDocument.setContent("changed");
  editor.session.showDocument(firstDocument);

  await expect(page.locator(".cm-line")).toHaveText("changed");
});

test("an edit past the size limit is refused whole, counting bytes", async ({ editor, page }) => {
  await editor.configure({ maxContentBytes: 10 });
  await editor.open("# éé");

  await page.keyboard.insertText("ééé");
  await page.keyboard.insertText("éé");
  await page.keyboard.type("a");

  await editor.expectContent("# éééé");
  expect(editor.refusals.count).toBe(2);
});

test("a reloaded page restores the text and the cursor line", async ({ editor, page }) => {
  await editor.open(LONG_FILE);
  await page.keyboard.type("2");
  await editor.expectContent(`${LONG_FILE}2`);

  await page.reload();

  await expect(page.locator(".cm-activeLine")).toHaveText("value_2999 = 12");
  await expect(page.locator(".cm-activeLine")).toBeInViewport();
});

test("the last line stays above the bars when the keyboard opens", async ({ editor, page }) => {
  const heightAboveKeyboard = 260;
  const maxBottom = heightAboveKeyboard - sizes.touchTarget;
  await editor.open(LONG_FILE);

  await page.setViewportSize({ width: 390, height: heightAboveKeyboard });
  await expect.poll(() => getActiveLineBottom(page)).toBeLessThanOrEqual(maxBottom);

  await page.keyboard.type("\n\n\n\nvalue");
  await expect.poll(() => getActiveLineBottom(page)).toBeLessThanOrEqual(maxBottom);
  await expect(page.locator(".cm-activeLine")).toBeInViewport();
});

test("Enter after a long indented line scrolls back to the left edge", async ({ editor, page }) => {
  await editor.open(`if a:\n    if b:\n        c = "${"word ".repeat(40)}"`);

  await page.keyboard.press("Enter");

  await expect(page.locator(".cm-scroller")).toHaveJSProperty("scrollLeft", 0);
});

test("a requested line past the end goes to the last line", async ({ editor, page }) => {
  await editor.open("a\nb");
  await page.keyboard.press("ArrowUp");

  editor.session.sendInput({ type: "goToLine", line: 99 });

  await expect(page.locator(".cm-activeLine")).toHaveText("b");
});

test("the font size applies at once", async ({ editor, page }) => {
  await editor.open("a");
  await editor.configure({ fontSize: 22 });

  await expect(page.getByRole("textbox")).toHaveCSS("font-size", "22px");
});

test("line wrap removes horizontal scrolling", async ({ editor, page }) => {
  function getOverflow() {
    return page.locator(".cm-scroller").evaluate((node) => node.scrollWidth - node.clientWidth);
  }
  await editor.open(`a = "${"word ".repeat(40)}"`);
  expect(await getOverflow()).toBeGreaterThan(0);

  await editor.configure({ wrapsLines: true });

  await expect.poll(getOverflow).toBe(0);
});
