import { createFakeEditorPage } from "@test/fakes/editor-page";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createMemoryDocument } from "./editor-document";
import { createEditorSession, FLUSH_TIMEOUT_MS } from "./editor-session";

const LATENCY_MS = 50;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createDocument(id: string, content: string) {
  return { ...createMemoryDocument({ content, onChange() {} }), id };
}

async function startSession(document = createDocument("main", "a")) {
  const checkSyntax = vi.fn().mockResolvedValue(null);
  const session = createEditorSession({
    checkSyntax,
    mustRenewFocus: () => false,
    onSizeLimitReached() {},
  });
  const page = createFakeEditorPage();
  async function loadPage() {
    page.load({
      onMessage: session.receiveMessage,
      onLoadError: session.handleLoadError,
      onTerminate: session.handleTermination,
    });
    await vi.runAllTimersAsync();
  }
  session.setHost({ postMessage: page.receiveMessage, requestFocus() {} });
  session.showDocument(document);
  await loadPage();
  page.setLatency(LATENCY_MS);
  page.receivedMessages.length = 0;
  return { session, page, document, checkSyntax, loadPage };
}

test("an edit is not echoed to the page", async () => {
  const { page, document } = await startSession();

  page.type("b");
  page.type("c");
  await vi.runAllTimersAsync();

  expect(document.getContent()).toBe("abc");
  expect(page.receivedMessages).toEqual([]);
});

test("an edit with several changes uses the offsets before the edit", async () => {
  const { page, document } = await startSession(createDocument("main", "one two three"));
  const changes = [
    { from: 0, to: 3, text: "1" },
    { from: 8, to: 8, text: "and " },
  ];

  page.sendMessage({ type: "edit", documentId: "main", revision: 2, changes });
  await vi.runAllTimersAsync();

  expect(document.getContent()).toBe("1 two and three");
});

test("an edit that crosses a replacement by the app is not applied to the new text", async () => {
  const { page, document } = await startSession();

  page.type("b");
  document.setContent("fixed");
  page.type("!");
  await vi.runAllTimersAsync();

  expect([document.getContent(), page.getContent()]).toEqual(["fixed!", "fixed!"]);
});

test("an edit that the document refuses is reverted in the page", async () => {
  const { page } = await startSession({ ...createDocument("main", "a"), setContent() {} });

  page.type("b");
  await vi.runAllTimersAsync();

  expect(page.getContent()).toBe("a");
});

test("offsets stay aligned in a document with CRLF line endings", async () => {
  const { page, document } = await startSession(createDocument("main", "a\r\nb\r\n"));

  page.type("c");
  await vi.runAllTimersAsync();

  expect(document.getContent()).toBe("a\nb\nc");
});

test("an edit that arrives after termination is in the reloaded page", async () => {
  const { page, loadPage } = await startSession();

  page.type("b");
  page.terminate();
  await loadPage();

  expect(page.getContent()).toBe("ab");
});

test("an edit from an earlier page load is ignored once the next page is ready", async () => {
  const { page, document, loadPage } = await startSession();

  page.type("old");
  page.setLatency(0);
  page.terminate();
  await loadPage();

  expect([document.getContent(), page.getContent()]).toEqual(["a", "a"]);
});

test("a page that terminates before it is ready is not reloaded again", async () => {
  const { session, page } = await startSession();

  page.terminate();
  page.terminate();

  expect(session.state.getState()).toMatchObject({ status: "failed", loadCount: 1 });
});

test("input sent while the page loads follows the document", async () => {
  const { session, page, loadPage } = await startSession();
  page.terminate();

  session.sendInput({ type: "insert", text: ":" });
  await loadPage();

  expect(page.getContent()).toBe("a:");
});

test("input sent while the page has failed is discarded", async () => {
  const { session, page, loadPage } = await startSession();
  page.failToLoad();

  session.sendInput({ type: "insert", text: ":" });
  session.reloadPage();
  await loadPage();

  expect(page.getContent()).toBe("a");
});

test("flush resolves after the edits in transit", async () => {
  const { session, page, document } = await startSession();

  page.type("b");
  const contentAfterFlush = session.flush().then(() => document.getContent());
  await vi.advanceTimersByTimeAsync(LATENCY_MS);

  expect(await contentAfterFlush).toBe("ab");
});

test("flush resolves at its timeout when the page does not answer", async () => {
  const { session } = await startSession();
  const onFlushed = vi.fn();
  session.setHost(null);

  void session.flush().then(onFlushed);
  await vi.advanceTimersByTimeAsync(FLUSH_TIMEOUT_MS);

  expect(onFlushed).toHaveBeenCalledOnce();
});

test("a syntax check compiles the text that the page held when it asked", async () => {
  const { page, checkSyntax } = await startSession();

  page.type("b");
  page.sendMessage({ type: "checkSyntax", documentId: "main", requestId: 1 });
  page.type("c");
  await vi.runAllTimersAsync();

  expect(checkSyntax).toHaveBeenCalledExactlyOnceWith("ab");
});

test("an unavailable runtime marks nothing", async () => {
  const { page, checkSyntax } = await startSession();
  checkSyntax.mockRejectedValue(new Error("The runtime failed to load"));

  page.sendMessage({ type: "checkSyntax", documentId: "main", requestId: 1 });
  await vi.runAllTimersAsync();

  expect(page.receivedMessages).toEqual([{ type: "syntaxChecked", requestId: 1, problem: null }]);
});
