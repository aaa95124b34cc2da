import type { Extension } from "@codemirror/state";
import { EditorView } from "@codemirror/view";
import { revertSmartPunctuation } from "@/text/smart-punctuation";
import { insertSymbol } from "./commands";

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
    // The inner call matches a substitution of earlier keys, the outer one a key over a selection.
    const replacedText = view.state.sliceDoc(from, to);
    const typedText = revertSmartPunctuation("", revertSmartPunctuation(replacedText, text));
    if (typedText === text) {
      return false;
    }
    view.dispatch({ selection: { anchor: from, head: to } });
    insertSymbol(view, typedText);
    return true;
  }),
];
