import {
  closeSearchPanel,
  findNext,
  findPrevious,
  getSearchQuery,
  openSearchPanel,
  replaceAll,
  replaceNext,
  search,
  searchPanelOpen,
  SearchQuery,
  setSearchQuery,
} from "@codemirror/search";
import type { EditorState, Extension } from "@codemirror/state";
import { EditorView, type Command } from "@codemirror/view";
import type { Search, SearchCommand, SearchMatches } from "@/editor/editor-messages";
import { sendMessage } from "./send-message";

const SEARCH_COMMANDS: Record<SearchCommand, Command> = {
  findNext,
  findPrevious,
  replaceNext,
  replaceAll,
};

function countMatches(state: EditorState): SearchMatches {
  const query = getSearchQuery(state);
  const matches: SearchMatches = { count: 0, selectedNumber: null };
  if (!query.valid) {
    return matches;
  }
  const { from, to } = state.selection.main;
  const cursor = query.getCursor(state);
  for (let match = cursor.next(); !match.done; match = cursor.next()) {
    matches.count += 1;
    if (match.value.from === from && match.value.to === to) {
      matches.selectedNumber = matches.count;
    }
  }
  return matches;
}

export function setSearch(view: EditorView, request: Search | null): void {
  if (request === null) {
    closeSearchPanel(view);
    return;
  }
  const query = new SearchQuery({
    search: request.text,
    replace: request.replacement,
    caseSensitive: request.isCaseSensitive,
    // Otherwise `\n` would match a line break, not the two characters in a string literal.
    literal: true,
  });
  openSearchPanel(view);
  // Searching from the start of the selection keeps the same match while the text grows.
  const anchor = view.state.selection.main.from;
  view.dispatch({ effects: setSearchQuery.of(query), selection: { anchor } });
  runSearchCommand(view, "findNext");
}

export function runSearchCommand(view: EditorView, command: SearchCommand): void {
  if (getSearchQuery(view.state).valid) {
    SEARCH_COMMANDS[command](view);
  }
}

/** The app draws the find bar. CodeMirror highlights matches only while a panel is open. */
export const searchHighlighting: Extension = [
  search({ createPanel: () => ({ dom: document.createElement("div") }) }),
  EditorView.updateListener.of(({ state, docChanged, selectionSet }) => {
    if (searchPanelOpen(state) && (docChanged || selectionSet)) {
      sendMessage({ type: "matches", matches: countMatches(state) });
    }
  }),
];
