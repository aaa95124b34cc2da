import "../disable-zod-jit";
import { EditorView } from "@codemirror/view";
import { appMessageSchema, type AppMessage } from "@/editor/editor-messages";
import { listenToApp } from "../app-bridge";
import { goToLine, insertSymbol, runCommand } from "./commands";
import { createDocumentViews } from "./document-views";
import { runSearchCommand, setSearch } from "./search";
import { sendMessage } from "./send-message";
import { listenForShortcuts } from "./shortcuts";
import { resolveSyntaxCheck } from "./syntax-marks";

// On Android CodeMirror reads input from an EditContext unless this is false. An EditContext keeps
// composing after a symbol key or a suggestion has changed the text, so the next key erases code,
// and it keeps the previous document's text after `setState`.
Object.assign(EditorView, { EDIT_CONTEXT: false });

const documents = createDocumentViews(document.body);
const { view } = documents;

function handleMessage(message: AppMessage): void {
  switch (message.type) {
    case "configure":
      return documents.configure(message.settings);
    case "setDocument":
      return documents.setDocument(message);
    case "showDocument":
      return documents.showDocument(message.documentId);
    case "goToLine":
      return goToLine(view, message.line);
    case "insert":
      return insertSymbol(view, message.text);
    case "command":
      return runCommand(view, message.command);
    case "search":
      return setSearch(view, message.search);
    case "searchCommand":
      return runSearchCommand(view, message.command);
    case "syntaxChecked":
      return resolveSyntaxCheck(message.requestId, message.problem);
    case "flush":
      return sendMessage({ type: "flushed", requestId: message.requestId });
  }
}

// The app shrinks the page when the keyboard opens, which can leave the cursor below its edge.
window.addEventListener("resize", () => {
  if (view.hasFocus) {
    view.dispatch({ scrollIntoView: true });
  }
});

listenForShortcuts();

// Anything can post to a window, so a message that is not the app's is ignored.
listenToApp((json) => {
  const message = appMessageSchema.safeParse(json);
  if (message.success) {
    handleMessage(message.data);
  }
});
sendMessage({ type: "ready" });
