import { expect } from "@playwright/test";
import { test } from "../fixtures";
import { getButton } from "../get-button";
import {
  addFile,
  chooseEditorMenuItem,
  createProject,
  expectCode,
  getActiveLine,
  getCodeField,
  getEditorFrame,
  setCode,
  typeCode,
} from "./editor-actions";

// Template strings and `except` without brackets are new in Python 3.14.
const PYTHON_314_CODE = `numbers = [*range(3), (last := 4)]
greeting = t"Hi {f"{"a"}"}"
try:
    pass
except ValueError, TypeError:
    pass
`;

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await createProject(page, "Tips");
});

test("symbol keys type at the cursor and leave the code focused", async ({ page }) => {
  await typeCode(page, "print");
  await getButton(page, "Open bracket").tap();
  await getButton(page, "Double quote").tap();
  await expectCode(page, 'print("")');
  await expect(getCodeField(page)).toBeFocused();

  await page.keyboard.type("hi");

  await expectCode(page, 'print("hi")');
});

test("the last keystroke survives a tab switch, Back and a restart", async ({ page }) => {
  await addFile(page, "money.py");
  await typeCode(page, "rate = 2");
  await page.getByRole("tab", { name: "main.py" }).click();
  await expectCode(page, "");
  await typeCode(page, "bill = 48");
  await getButton(page, "Go back").click();
  await expect(page.getByRole("heading", { name: "Workspace" })).toBeVisible();

  await page.reload();
  await getButton(page, /^Tips, /).click();

  await expectCode(page, "bill = 48");
  await page.getByRole("tab", { name: "money.py" }).click();
  await expectCode(page, "rate = 2");
});

test("typing continues after the editor's process is terminated", async ({ page }) => {
  const iframe = await page.locator('iframe[title="Code editor"]').elementHandle();
  await typeCode(page, "a = 1\nb = 2");

  await iframe?.dispatchEvent("terminate");
  await iframe?.waitForElementState("hidden");
  await expect(getActiveLine(page)).toHaveText("b = 2");
  await typeCode(page, "# ");

  await expectCode(page, "a = 1\n# b = 2");
});

test("the cursor on the last line of a long file stays above the symbol bar", async ({ page }) => {
  async function getGapAboveBar() {
    const lineBox = await getActiveLine(page).boundingBox();
    const barBox = await page.getByRole("toolbar", { name: "Symbols" }).boundingBox();
    return lineBox && barBox && barBox.y - (lineBox.y + lineBox.height);
  }
  await setCode(page, "x = 1\n".repeat(2000));

  // A keyboard leaves about this much of the window.
  await page.setViewportSize({ width: 390, height: 500 });
  await typeCode(page, "\n\nlast = 1");

  await expect(getActiveLine(page)).toBeInViewport();
  await expect.poll(getGapAboveBar).toBeGreaterThanOrEqual(0);
});

test("Python's own compiler decides what is marked", async ({ page }) => {
  await setCode(page, `${PYTHON_314_CODE}if True\n`);

  await expect(getEditorFrame(page).getByRole("button")).toHaveText("Line 7: expected ':'");
  await expect(getEditorFrame(page).locator("[class*=cm-lint]")).toHaveCount(1);
});

test("the find bar replaces every match and returns focus to the code", async ({ page }) => {
  await setCode(page, "totl = 1\nprint(totl)");
  await chooseEditorMenuItem(page, "Find and replace");
  await page.getByRole("textbox", { name: "Find in this file" }).pressSequentially("totl");
  await expect(page.getByText("1 of 2")).toBeVisible();

  await page.getByRole("textbox", { name: "Replace with" }).fill("total");
  await getButton(page, "Replace all").click();
  await getButton(page, "Close find").click();

  await expectCode(page, "total = 1\nprint(total)");
  await expect(getCodeField(page)).toBeFocused();
});

test("a paste past 200 KB is refused with a message", async ({ page }) => {
  await typeCode(page, "a = 1");

  await setCode(page, "x = 1\n".repeat(35_000));

  await expect(page.getByText(/A file can hold up to 200 KB/)).toBeVisible();
  await expectCode(page, "a = 1");
});
