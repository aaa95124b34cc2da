import { isolateHistory } from "@codemirror/commands";
import {
  Annotation,
  Compartment,
  EditorState,
  type ChangeSpec,
  type Extension,
  type StateEffect,
  type TransactionSpec,
} from "@codemirror/state";
import { EditorView, type ViewUpdate } from "@codemirror/view";
import type { AppMessage, EditorSettings, TextChange } from "@/editor/editor-messages";
import { getCodeStart } from "./commands";
import { createSettingsExtension, editingExtensions } from "./extensions";
import { detectIndentUnit } from "./indentation";
import { sendMessage } from "./send-message";
import { createSyntaxMarks } from "./syntax-marks";

type DocumentContent = Extract<AppMessage, { type: "setDocument" }>;

interface PageDocument {
  revision: number;
  /** Outdated while the document is shown; `view.state` is current then. */
  state: EditorState;
  scrollEffect: StateEffect<unknown>;
}

interface DocumentViews {
  view: EditorView;
  configure(settings: EditorSettings): void;
  setDocument(content: DocumentContent): void;
  showDocument(documentId: string): void;
}

const replacedByApp = Annotation.define<boolean>();

/** Replaces only the range that differs, so the cursor and scroll position stay where they are. */
function getMinimalChange(before: string, after: string): ChangeSpec {
  const maxCommonLength = Math.min(before.length, after.length);
  let prefixLength = 0;
  while (prefixLength < maxCommonLength && before[prefixLength] === after[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxCommonLength &&
    before.at(-1 - suffixLength) === after.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return {
    from: prefixLength,
    to: before.length - suffixLength,
    insert: after.slice(prefixLength, after.length - suffixLength),
  };
}

function getCursorLine(state: EditorState): number {
  return state.doc.lineAt(state.selection.main.head).number;
}

/** One view that switches between one state per document, so selection and undo are per file. */
export function createDocumentViews(parent: HTMLElement): DocumentViews {
  const view = new EditorView({ parent, extensions: EditorView.editable.of(false) });
  const documents = new Map<string, PageDocument>();
  const settingsCompartment = new Compartment();
  let settingsExtension: Extension = [];
  let shownDocument: PageDocument | undefined;

  function reportUpdate(documentId: string, update: ViewUpdate): void {
    const revision = documents.get(documentId)?.revision ?? 0;
    for (const transaction of update.transactions) {
      if (transaction.docChanged && !transaction.annotation(replacedByApp)) {
        const changes: TextChange[] = [];
        transaction.changes.iterChanges((from, to, _newFrom, _newTo, inserted) => {
          changes.push({ from, to, text: inserted.toString() });
        });
        sendMessage({ type: "edit", documentId, revision, changes });
      }
    }
    const line = getCursorLine(update.state);
    if (line !== getCursorLine(update.startState)) {
      sendMessage({ type: "cursorMoved", documentId, line });
    }
  }

  function createDocument({ documentId, revision, content, cursorLine }: DocumentContent): void {
    const initialState = EditorState.create({
      doc: content,
      extensions: [
        EditorView.updateListener.of((update) => reportUpdate(documentId, update)),
        editingExtensions,
        detectIndentUnit(content),
        createSyntaxMarks(documentId),
        settingsCompartment.of(settingsExtension),
      ],
    });
    const anchor = getCodeStart(initialState, cursorLine);
    documents.set(documentId, {
      revision,
      state: initialState.update({ selection: { anchor } }).state,
      scrollEffect: EditorView.scrollIntoView(anchor, { y: "center" }),
    });
  }

  function setDocument(message: DocumentContent): void {
    const target = documents.get(message.documentId);
    if (target === undefined) {
      createDocument(message);
      return;
    }
    target.revision = message.revision;
    const state = target === shownDocument ? view.state : target.state;
    const replacement: TransactionSpec = {
      changes: getMinimalChange(state.doc.toString(), message.content),
      annotations: [replacedByApp.of(true), isolateHistory.of("full")],
      filter: false,
    };
    if (target === shownDocument) {
      view.dispatch(replacement);
    } else {
      target.state = state.update(replacement).state;
    }
  }

  function showDocument(documentId: string): void {
    const target = documents.get(documentId);
    if (target === undefined || target === shownDocument) {
      return;
    }
    if (shownDocument !== undefined) {
      shownDocument.state = view.state;
      shownDocument.scrollEffect = view.scrollSnapshot();
    }
    shownDocument = target;
    view.setState(target.state);
    view.dispatch({
      effects: [settingsCompartment.reconfigure(settingsExtension), target.scrollEffect],
    });
  }

  function configure(settings: EditorSettings): void {
    settingsExtension = createSettingsExtension(settings);
    view.dispatch({ effects: settingsCompartment.reconfigure(settingsExtension) });
  }

  return { view, configure, setDocument, showDocument };
}
