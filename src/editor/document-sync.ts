import { applyChanges } from "./apply-changes";
import type { EditorDocument } from "./editor-document";
import type { AppMessage, TextChange } from "./editor-messages";

/** Keeps one document and the page's copy of it equal. The document wins every conflict. */
export interface DocumentSync {
  document: EditorDocument;
  getPageContent(): string;
  /** Sends the whole content under a new revision, which invalidates edits still in transit. */
  sendContent(): void;
  applyEdit(revision: number, changes: TextChange[]): void;
  unsubscribe(): void;
}

export function createDocumentSync(
  document: EditorDocument,
  sendMessage: (message: AppMessage) => void,
): DocumentSync {
  let currentRevision = 0;
  let documentContent = document.getContent();
  // Differs from `documentContent` only in line endings, which CodeMirror normalises.
  let pageContent = "";

  function sendContent(): void {
    currentRevision += 1;
    documentContent = document.getContent();
    pageContent = documentContent.replace(/\r\n?/g, "\n");
    sendMessage({
      type: "setDocument",
      documentId: document.id,
      revision: currentRevision,
      content: pageContent,
      cursorLine: document.getCursorLine(),
    });
  }

  function sendContentIfChanged(): void {
    if (document.getContent() !== documentContent) {
      sendContent();
    }
  }

  function applyEdit(revision: number, changes: TextChange[]): void {
    if (revision !== currentRevision) {
      return;
    }
    pageContent = applyChanges(pageContent, changes);
    documentContent = pageContent;
    document.setContent(pageContent);
    // A document that refuses an edit does not notify its listeners.
    sendContentIfChanged();
  }

  return {
    document,
    getPageContent: () => pageContent,
    sendContent,
    applyEdit,
    unsubscribe: document.subscribe(sendContentIfChanged),
  };
}
