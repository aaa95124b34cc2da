import { useEffect, useImperativeHandle } from "react";
import {
  appMessageSchema,
  type AppMessage,
  type EditorSettings,
  type PageMessage,
} from "@/editor/editor-messages";
import type { WebViewHostProps } from "@/web-view/web-view-host";

type HostListeners = Pick<WebViewHostProps, "onMessage" | "onLoadError" | "onTerminate">;

interface FakeDocument {
  id: string;
  revision: number;
  content: string;
  cursorLine: number;
}

/**
 * The page's end of the editor bridge, without CodeMirror: text is typed at the end of the shown
 * document. As on a phone, messages reach the app asynchronously, so follow each action with
 * `await advanceTime()`. With several editors mounted, it acts on the last one.
 */
export function createFakeEditorPage() {
  const receivedMessages: AppMessage[] = [];
  const documents = new Map<string, FakeDocument>();
  let listeners: HostListeners | undefined;
  let shownDocument: FakeDocument | undefined;
  let settings: EditorSettings | undefined;
  let latencyMs = 0;

  function sendMessage(message: PageMessage) {
    const recipient = listeners;
    function deliverMessage() {
      recipient?.onMessage(JSON.stringify(message));
    }
    if (latencyMs === 0) {
      void Promise.resolve().then(deliverMessage);
    } else {
      setTimeout(deliverMessage, latencyMs);
    }
  }

  function getShownDocument() {
    if (shownDocument === undefined) {
      throw new Error("The editor page shows no document; await advanceTime() first");
    }
    return shownDocument;
  }

  function replaceFrom(from: number, text: string) {
    const document = getShownDocument();
    const changes = [{ from, to: document.content.length, text }];
    document.content = document.content.slice(0, from) + text;
    sendMessage({ type: "edit", documentId: document.id, revision: document.revision, changes });
  }

  function type(text: string) {
    replaceFrom(getShownDocument().content.length, text);
  }

  function moveCursor(line: number) {
    const document = getShownDocument();
    document.cursorLine = line;
    sendMessage({ type: "cursorMoved", documentId: document.id, line });
  }

  function receiveMessage(json: string) {
    const message = appMessageSchema.parse(JSON.parse(json));
    receivedMessages.push(message);
    if (message.type === "configure") {
      settings = message.settings;
    } else if (message.type === "setDocument") {
      const { documentId: id, revision, content, cursorLine } = message;
      const document = documents.get(id) ?? { id, revision, content, cursorLine };
      documents.set(id, Object.assign(document, { revision, content }));
    } else if (message.type === "showDocument") {
      shownDocument = documents.get(message.documentId);
    } else if (message.type === "goToLine") {
      moveCursor(message.line);
    } else if (message.type === "insert") {
      type(message.text);
    } else if (message.type === "flush") {
      sendMessage({ type: "flushed", requestId: message.requestId });
    }
  }

  /** Starts a page load and returns the function that ends it. */
  function load(hostListeners: HostListeners) {
    const loadListeners = { ...hostListeners };
    listeners = loadListeners;
    documents.clear();
    shownDocument = undefined;
    sendMessage({ type: "ready" });
    return () => {
      // An unmounted WebView delivers nothing that is still in transit.
      loadListeners.onMessage = () => {};
    };
  }

  function WebViewHost({ ref, onMessage, onLoadError, onTerminate }: WebViewHostProps) {
    useImperativeHandle(ref, () => ({ postMessage: receiveMessage, requestFocus() {} }), []);
    useEffect(
      () => load({ onMessage, onLoadError, onTerminate }),
      [onMessage, onLoadError, onTerminate],
    );
    return null;
  }

  return {
    WebViewHost,
    receivedMessages,
    receiveMessage,
    load,
    sendMessage,
    type,
    moveCursor,
    /** Replaces the whole text, as the user would by selecting all and pasting. */
    setCode: (code: string) => replaceFrom(0, code),
    getContent: () => getShownDocument().content,
    getCursorLine: () => getShownDocument().cursorLine,
    getSettings: () => settings,
    /** Delays each later message to the app. */
    setLatency(durationMs: number) {
      latencyMs = durationMs;
    },
    terminate: () => listeners?.onTerminate(),
    failToLoad: () => listeners?.onLoadError(),
  };
}
