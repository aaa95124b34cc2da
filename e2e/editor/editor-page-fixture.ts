import path from "node:path";
import { pathToFileURL } from "node:url";
import { expect, test as baseTest, type Page } from "@playwright/test";
import { createMemoryDocument } from "@/editor/editor-document";
import type { EditorCommand, EditorSettings } from "@/editor/editor-messages";
import { createEditorSession } from "@/editor/editor-session";
import type { SyntaxProblem } from "@/runner/python-runner";
import { GENERATED_DIRECTORY } from "../../scripts/project-paths";

const DEFAULT_SETTINGS: EditorSettings = {
  fontSize: 14,
  tabWidth: 4,
  wrapsLines: false,
  maxContentBytes: 200 * 1024,
};

/** Drives the asset that a phone gets, from `file://`, with the app's own session in Node. */
async function launchEditor(page: Page) {
  const sentMessages: string[] = [];
  const requestedUrls: string[] = [];
  const problemsBySource = new Map<string, SyntaxProblem>();
  const refusals = { count: 0 };
  const session = createEditorSession({
    checkSyntax: async (source) => problemsBySource.get(source) ?? null,
    onSizeLimitReached: () => (refusals.count += 1),
    mustRenewFocus: () => false,
  });
  let lastDelivery = Promise.resolve();
  let documentCount = 0;
  let shownDocument = createMemoryDocument({ content: "", onChange() {} });

  function postMessage(data: string) {
    lastDelivery = page
      .evaluate((json) => void dispatchEvent(new MessageEvent("message", { data: json })), data)
      // A syntax check can be answered after the test has closed the page.
      .catch(() => {});
  }

  /** Resolves when the page has handled every message that was sent to it. */
  async function waitForPage() {
    await lastDelivery;
    await session.flush();
  }

  session.setHost({ postMessage, requestFocus() {} });
  session.configure(DEFAULT_SETTINGS);
  page.on("request", (request) => requestedUrls.push(request.url()));
  await page.exposeFunction("postToApp", (json: string) => {
    sentMessages.push(json);
    session.receiveMessage(json);
  });
  await page.addInitScript("window.ReactNativeWebView = { postMessage: (m) => postToApp(m) }");
  await page.goto(pathToFileURL(path.join(GENERATED_DIRECTORY, "editor.html")).href);
  await expect.poll(() => session.state.getState().status).toBe("ready");

  async function runCommand(command: EditorCommand) {
    session.sendInput({ type: "command", command });
    await waitForPage();
  }

  return {
    session,
    sentMessages,
    requestedUrls,
    problemsBySource,
    refusals,
    waitForPage,
    runCommand,
    /** Shows a new document, focused, with the cursor at its end. */
    async open(content = "") {
      documentCount += 1;
      const document = createMemoryDocument({ content, onChange() {} });
      shownDocument = { ...document, id: `document-${documentCount}` };
      session.showDocument(shownDocument);
      await runCommand("focus");
      await page.keyboard.press("ControlOrMeta+End");
      return shownDocument;
    },
    async configure(settings: Partial<EditorSettings>) {
      session.configure({ ...DEFAULT_SETTINGS, ...settings });
      await waitForPage();
    },
    async pressSymbols(symbols: string) {
      for (const text of symbols) {
        session.sendInput({ type: "insert", text });
      }
      await waitForPage();
    },
    /** Checks the text that the app holds for the document that was opened last. */
    async expectContent(content: string) {
      await waitForPage();
      await expect.poll(() => shownDocument.getContent()).toBe(content);
    },
  };
}

export const test = baseTest.extend<{ editor: Awaited<ReturnType<typeof launchEditor>> }>({
  editor: async ({ page }, provide) => {
    const errorMessages: string[] = [];
    page.on("pageerror", (error) => errorMessages.push(error.message));
    page.on("console", (message) => {
      // CodeMirror catches an extension's exception and logs it.
      if (message.type() === "error") {
        errorMessages.push(message.text());
      }
    });
    await provide(await launchEditor(page));
    expect(errorMessages).toEqual([]);
  },
});
