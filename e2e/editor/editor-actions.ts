import { expect, type Page } from "@playwright/test";
import { getButton } from "../get-button";

export function getEditorFrame(page: Page) {
  return page.locator('iframe[title="Code editor"]').last().contentFrame();
}

export function getCodeField(page: Page) {
  return getEditorFrame(page).getByRole("textbox", { name: "Code" });
}

/** The line that holds the cursor. */
export function getActiveLine(page: Page) {
  return getEditorFrame(page).locator(".cm-activeLine");
}

export function getActiveLineNumber(page: Page) {
  return getEditorFrame(page).locator(".cm-activeLineGutter");
}

/** Types at the cursor key by key, so brackets pair and Enter indents. */
export async function typeCode(page: Page, text: string) {
  await getCodeField(page).focus();
  await page.keyboard.type(text);
}

/** Replaces the whole text by pasting, so `code` arrives exactly as given. */
export async function setCode(page: Page, code: string) {
  const codeField = getCodeField(page);
  await codeField.press("ControlOrMeta+a");
  await codeField.evaluate((element, text) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData("text/plain", text);
    element.dispatchEvent(new ClipboardEvent("paste", { clipboardData, bubbles: true }));
  }, code);
}

/** CodeMirror renders only the lines near the viewport, so `code` must be short. */
export async function expectCode(page: Page, code: string) {
  const lines = getEditorFrame(page).locator(".cm-line:not(:has(.cm-placeholder))");
  await expect.poll(async () => (await lines.allTextContents()).join("\n")).toBe(code);
}

/** Creates a project from the Workspace, and leaves its Editor open. */
export async function createProject(page: Page, name: string, code?: string) {
  await getButton(page, "New project").first().click();
  await page.getByRole("textbox", { name: "Project name" }).fill(name);
  await getButton(page, "Create").click();
  await expect(getCodeField(page)).toBeVisible();
  if (code !== undefined) {
    await setCode(page, code);
  }
}

/** Adds a file to the open project, and leaves it shown. */
export async function addFile(page: Page, fileName: string, code?: string) {
  await getButton(page, "Add file").click();
  await page.getByRole("textbox", { name: "File name" }).fill(fileName);
  await getButton(page, "Create").click();
  await expect(page.getByRole("tab", { name: fileName, selected: true })).toBeVisible();
  await expectCode(page, "");
  if (code !== undefined) {
    await setCode(page, code);
  }
}

export async function chooseEditorMenuItem(page: Page, name: string) {
  await getButton(page, "More options").click();
  await page.getByRole("dialog").getByRole("button", { name }).click();
}
