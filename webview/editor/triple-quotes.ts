import { syntaxTree } from "@codemirror/language";
import { EditorView } from "@codemirror/view";

const TRIPLE_QUOTE_LENGTH = 3;

/**
 * Moves over one character of a closing triple quote. CodeMirror moves over all three, so that the
 * user's second and third quote would add an empty string.
 */
export function typeOverTripleQuote(view: EditorView, text: string): boolean {
  const { state } = view;
  const { head, empty } = state.selection.main;
  if (!empty || (text !== '"' && text !== "'")) {
    return false;
  }
  const { name, from, to } = syntaxTree(state).resolveInner(head, 1);
  const closingStart = to - TRIPLE_QUOTE_LENGTH;
  const isInClosingQuote =
    name.endsWith("String") &&
    closingStart >= from + TRIPLE_QUOTE_LENGTH &&
    head >= closingStart &&
    state.sliceDoc(closingStart, to) === text.repeat(TRIPLE_QUOTE_LENGTH);
  if (isInClosingQuote) {
    view.dispatch({ selection: { anchor: head + 1 }, scrollIntoView: true });
  }
  return isInClosingQuote;
}

export const tripleQuoteInput = EditorView.inputHandler.of(
  (view, _from, _to, text) => !view.composing && typeOverTripleQuote(view, text),
);
