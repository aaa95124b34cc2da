import { createStore, type StoreApi } from "zustand/vanilla";
import type { PythonRunner } from "@/runner/python-runner";
import type { WebViewHandle } from "@/web-view/web-view-host";
import { createDocumentSync, type DocumentSync } from "./document-sync";
import type { EditorDocument } from "./editor-document";
import {
  pageMessageSchema,
  type AppMessage,
  type EditorSettings,
  type PageMessage,
  type Search,
  type SearchMatches,
  type ShortcutAction,
} from "./editor-messages";

/** A page that does not answer a flush within this time must not block Run or Back. */
export const FLUSH_TIMEOUT_MS = 1000;

interface SessionState {
  status: "loading" | "ready" | "failed";
  /** The `key` of the WebView host; a new value loads the page again. */
  loadCount: number;
  matches: SearchMatches | null;
}

/** Input for the shown document, as opposed to the state that the session restores on each load. */
export type EditorInput = Extract<
  AppMessage,
  { type: "insert" | "command" | "goToLine" | "searchCommand" }
>;

/** The app's end of the editor bridge. It outlives page loads and restores each one. */
export interface EditorSession {
  state: StoreApi<SessionState>;
  setHost(host: WebViewHandle | null): void;
  setShortcutListener(listener: (action: ShortcutAction) => void): void;
  receiveMessage(json: string): void;
  handleTermination(): void;
  handleLoadError(): void;
  reloadPage(): void;
  configure(settings: EditorSettings): void;
  showDocument(document: EditorDocument): void;
  setSearch(search: Search | null): void;
  /** Input sent while the page loads is delivered when it is ready. */
  sendInput(input: EditorInput): void;
  /** Resolves when every edit made so far has reached its document. */
  flush(): Promise<void>;
  closeDocuments(): void;
}

interface EditorSessionOptions {
  checkSyntax: PythonRunner["checkSyntax"];
  /** True when the page must lose focus before focusing it opens the keyboard. */
  mustRenewFocus: () => boolean;
  onSizeLimitReached: () => void;
}

function needsFocus(input: EditorInput): boolean {
  const isBlur = input.type === "command" && input.command === "blur";
  return !isBlur && input.type !== "searchCommand";
}

export function createEditorSession(options: EditorSessionOptions): EditorSession {
  const state = createStore<SessionState>(() => ({
    status: "loading",
    loadCount: 0,
    matches: null,
  }));
  const syncs = new Map<string, DocumentSync>();
  const pendingFlushes = new Map<number, () => void>();
  const pendingInputs: EditorInput[] = [];
  let host: WebViewHandle | null = null;
  let shortcutListener: ((action: ShortcutAction) => void) | null = null;
  let settings: EditorSettings | null = null;
  let shownDocumentId: string | null = null;
  let search: Search | null = null;
  let lastFlushId = 0;

  function isReady(): boolean {
    return state.getState().status === "ready";
  }

  function sendMessage(message: AppMessage): void {
    if (isReady()) {
      host?.postMessage(JSON.stringify(message));
    }
  }

  function requestFocus(): void {
    if (options.mustRenewFocus()) {
      sendMessage({ type: "command", command: "blur" });
    }
    host?.requestFocus();
  }

  function sendInput(input: EditorInput): void {
    if (state.getState().status === "loading") {
      pendingInputs.push(input);
      return;
    }
    if (needsFocus(input)) {
      requestFocus();
    }
    sendMessage(input);
  }

  function sendShownDocument(): void {
    if (shownDocumentId !== null) {
      sendMessage({ type: "showDocument", documentId: shownDocumentId });
      sendMessage({ type: "search", search });
    }
  }

  function restorePage(): void {
    state.setState({ status: "ready" });
    if (settings !== null) {
      sendMessage({ type: "configure", settings });
    }
    syncs.forEach((sync) => sync.sendContent());
    sendShownDocument();
    pendingInputs.splice(0).forEach(sendInput);
  }

  async function answerSyntaxCheck(documentId: string, requestId: number): Promise<void> {
    const { loadCount } = state.getState();
    const source = syncs.get(documentId)?.getPageContent() ?? "";
    // Without the runtime there is no mark; Run reports that failure.
    const problem = await options.checkSyntax(source).catch(() => null);
    // Request ids start again on each page load.
    if (loadCount === state.getState().loadCount) {
      sendMessage({ type: "syntaxChecked", requestId, problem });
    }
  }

  function handleMessage(message: PageMessage): void {
    switch (message.type) {
      case "ready":
        return restorePage();
      case "edit":
        return syncs.get(message.documentId)?.applyEdit(message.revision, message.changes);
      case "cursorMoved":
        return syncs.get(message.documentId)?.document.setCursorLine(message.line);
      case "sizeLimitReached":
        return options.onSizeLimitReached();
      case "checkSyntax":
        return void answerSyntaxCheck(message.documentId, message.requestId);
      case "matches":
        return state.setState({ matches: message.matches });
      case "shortcut":
        return shortcutListener?.(message.action);
      case "flushed":
        return pendingFlushes.get(message.requestId)?.();
    }
  }

  function flush(): Promise<void> {
    if (!isReady()) {
      return Promise.resolve();
    }
    lastFlushId += 1;
    const requestId = lastFlushId;
    return new Promise((resolve) => {
      const timer = setTimeout(finishFlush, FLUSH_TIMEOUT_MS);
      function finishFlush(): void {
        clearTimeout(timer);
        pendingFlushes.delete(requestId);
        resolve();
      }
      pendingFlushes.set(requestId, finishFlush);
      sendMessage({ type: "flush", requestId });
    });
  }

  function showDocument(document: EditorDocument): void {
    if (!syncs.has(document.id)) {
      const sync = createDocumentSync(document, sendMessage);
      syncs.set(document.id, sync);
      sync.sendContent();
    }
    shownDocumentId = document.id;
    sendShownDocument();
  }

  function reloadPage(): void {
    state.setState(({ loadCount }) => ({ status: "loading", loadCount: loadCount + 1 }));
  }

  function handleLoadError(): void {
    state.setState({ status: "failed" });
  }

  return {
    state,
    sendInput,
    flush,
    showDocument,
    reloadPage,
    handleLoadError,
    // Reloading a page that terminates before it is ready could repeat without end.
    handleTermination: () => (isReady() ? reloadPage() : handleLoadError()),
    receiveMessage(json) {
      const message = pageMessageSchema.safeParse(JSON.parse(json));
      if (message.success) {
        handleMessage(message.data);
      }
    },
    setHost(nextHost) {
      host = nextHost;
    },
    setShortcutListener(listener) {
      shortcutListener = listener;
    },
    configure(nextSettings) {
      settings = nextSettings;
      sendMessage({ type: "configure", settings });
    },
    setSearch(nextSearch) {
      search = nextSearch;
      sendMessage({ type: "search", search });
    },
    closeDocuments() {
      syncs.forEach((sync) => sync.unsubscribe());
      syncs.clear();
    },
  };
}
