import type { Extension } from "@codemirror/state";
import { EditorView } from "@codemirror/view";
import { insertSymbol } from "./commands";

const TYPED_CHARACTERS = new Map([
  ["‘", "'"],
  ["’", "'"],
  ["‚", "'"],
  ["“", '"'],
  ["”", '"'],
  ["„", '"'],
  ["\u00a0", " "],
  [". ", "  "],
]);

/** Returns the keys that the user pressed when the keyboard replaced `replacedText` by `text`. */
function restoreTypedCharacters(text: string, replacedText: string): string {
  if (text === "—" && replacedText === "-") {
    return "--";
  }
  return TYPED_CHARACTERS.get(text) ?? text;
}

/**
 * CodeMirror asks the keyboard for no autocorrection, capitals or smart punctuation. This undoes
 * the substitutions of keyboards that ignore the request. Pasted text is never changed.
 */
export const literalInput: Extension = [
  EditorView.domEventHandlers({
    beforeinput: (event) => event.inputType === "insertReplacementText",
  }),
  EditorView.inputHandler.of((view, from, to, text) => {
    // Changing the text of an active composition would abort it.
    if (view.composing) {
      return false;
    }
    const typedText = restoreTypedCharacters(text, view.state.sliceDoc(from, to));
    if (typedText === text) {
      return false;
    }
    view.dispatch({ selection: { anchor: from, head: to } });
    insertSymbol(view, typedText);
    return true;
  }),
];
