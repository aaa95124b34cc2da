import {
  acceptCompletion,
  autocompletion,
  CompletionContext,
  currentCompletions,
  moveCompletionSelection,
  selectedCompletionIndex,
  type Completion,
  type CompletionResult,
} from "@codemirror/autocomplete";
import { localCompletionSource } from "@codemirror/lang-python";
import { syntaxTree } from "@codemirror/language";
import type { EditorState, Extension } from "@codemirror/state";
import { EditorView, keymap } from "@codemirror/view";
import { GLOBAL_COMPLETIONS, METHOD_COMPLETIONS } from "./python-names";

const NAME = /[\p{L}\p{N}_]*$/u;
const WHOLE_NAME = /^[\p{L}\p{N}_]+$/u;
const TEXT_NODE_NAMES = ["String", "FormatString", "Comment", "Number"];
/** A name that is being defined, or the fraction of a number. */
const UNKNOWN_WORD = /\b((def|class)\s+|\d+\.)\w*$/;
/** Bounds the scan for names, which runs at the start of each word. */
const SCAN_RADIUS = 10_000;
const FILE_NAME_BOOST = 50;

/** The names of kind `nodeName` near `wordStart`, without the word that is being typed. */
function findNearbyNames(state: EditorState, nodeName: string, wordStart: number): string[] {
  const names: string[] = [];
  syntaxTree(state).iterate({
    from: wordStart - SCAN_RADIUS,
    to: wordStart + SCAN_RADIUS,
    enter({ name, from, to }) {
      if (name === nodeName && from !== wordStart) {
        names.push(state.sliceDoc(from, to));
      }
    },
  });
  return names;
}

function mergeCompletions(fileNames: string[], known: Completion[]): Completion[] {
  const options = new Map(known.map((option) => [option.label, option]));
  for (const label of fileNames) {
    options.set(label, { label, boost: FILE_NAME_BOOST, ...options.get(label) });
  }
  return [...options.values()];
}

function completeName(context: CompletionContext): CompletionResult | null {
  const { state, pos } = context;
  const word = context.matchBefore(NAME);
  const nodeName = syntaxTree(state).resolveInner(pos, -1).name;
  if (word === null || TEXT_NODE_NAMES.includes(nodeName) || context.matchBefore(UNKNOWN_WORD)) {
    return null;
  }
  const { from, text } = word;
  if (from > 0 && state.sliceDoc(from - 1, from) === ".") {
    const options = mergeCompletions(
      findNearbyNames(state, "PropertyName", from),
      METHOD_COMPLETIONS,
    );
    return { from, options, validFor: WHOLE_NAME };
  }
  if (text === "" && !context.explicit) {
    return null;
  }
  // The language's source finds distant top-level names, but omits those assigned inside a block.
  const topLevelContext = new CompletionContext(state, 0, true);
  const definedNames = (localCompletionSource(topLevelContext)?.options ?? [])
    .map(({ label }) => label)
    .filter((label) => label !== text);
  const fileNames = [...definedNames, ...findNearbyNames(state, "VariableName", from)];
  return { from, options: mergeCompletions(fileNames, GLOBAL_COMPLETIONS), validFor: WHOLE_NAME };
}

function acceptSuggestion(view: EditorView): boolean {
  if (currentCompletions(view.state).length === 0) {
    return false;
  }
  if (selectedCompletionIndex(view.state) === null) {
    moveCompletionSelection(true)(view);
  }
  return acceptCompletion(view);
}

export const completion: Extension = [
  autocompletion({
    override: [completeName],
    // Nothing is preselected, so Enter always starts a new line.
    selectOnOpen: false,
    filterStrict: true,
    icons: false,
    interactionDelay: 0,
    maxRenderedOptions: 20,
    optionClass: ({ type }) => `cm-suggestion-${type ?? "plain"}`,
  }),
  keymap.of([{ key: "Tab", run: acceptSuggestion }]),
  // The theme lays the list out in a row, and CodeMirror scrolls it only vertically.
  EditorView.updateListener.of(({ state, view }) => {
    if (selectedCompletionIndex(state) !== null) {
      view.dom.querySelector("li[aria-selected]")?.scrollIntoView({ block: "nearest" });
    }
  }),
];
