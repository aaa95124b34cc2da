import { insertBracket } from "@codemirror/autocomplete";
import {
  cursorCharLeft,
  cursorCharRight,
  cursorLineDown,
  cursorLineUp,
  indentLess,
  redo,
  toggleComment,
  undo,
} from "@codemirror/commands";
import type { EditorState } from "@codemirror/state";
import { EditorView } from "@codemirror/view";
import type { EditorCommand } from "@/editor/editor-messages";
import { getIndentation, insertIndent } from "./indentation";
import { typeOverTripleQuote } from "./triple-quotes";

const COMMANDS: Record<EditorCommand, (view: EditorView) => void> = {
  indent: insertIndent,
  dedent: indentLess,
  undo,
  redo,
  toggleComment,
  cursorLeft: cursorCharLeft,
  cursorRight: cursorCharRight,
  cursorUp: cursorLineUp,
  cursorDown: cursorLineDown,
  focus: (view) => view.dispatch({ scrollIntoView: true }),
  blur: (view) => view.contentDOM.blur(),
};

function focusView(view: EditorView): void {
  if (!view.hasFocus) {
    view.focus();
  }
}

export function runCommand(view: EditorView, command: EditorCommand): void {
  if (command !== "blur") {
    focusView(view);
  }
  COMMANDS[command](view);
}

/** Inserts `text` at the selection as a keystroke would, pairing a bracket or quote. */
export function insertSymbol(view: EditorView, text: string): void {
  focusView(view);
  if (typeOverTripleQuote(view, text)) {
    return;
  }
  const { state } = view;
  view.dispatch(
    insertBracket(state, text) ??
      state.update(state.replaceSelection(text), { userEvent: "input.type", scrollIntoView: true }),
  );
}

/** The offset that follows the indentation of `lineNumber`, which is clamped to the document. */
export function getCodeStart(state: EditorState, lineNumber: number): number {
  const line = state.doc.line(Math.max(1, Math.min(lineNumber, state.doc.lines)));
  return line.from + getIndentation(line.text).length;
}

export function goToLine(view: EditorView, lineNumber: number): void {
  const anchor = getCodeStart(view.state, lineNumber);
  focusView(view);
  view.dispatch({
    selection: { anchor },
    effects: EditorView.scrollIntoView(anchor, { y: "center" }),
  });
}
