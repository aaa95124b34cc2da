import { indentLess, indentMore } from "@codemirror/commands";
import {
  indentOnInput,
  indentService,
  indentUnit,
  syntaxTree,
  type IndentContext,
} from "@codemirror/language";
import { countColumn, EditorState, Prec, type Extension } from "@codemirror/state";
import { keymap, type EditorView } from "@codemirror/view";

/** For each keyword that continues a statement, the clauses that it can follow. */
const PRECEDING_CLAUSES = new Map([
  ["else", /^\s*(if|elif|for|async for|while|except)\b/],
  ["elif", /^\s*(if|elif)\b/],
  ["except", /^\s*(try|except)\b/],
  ["finally", /^\s*(try|except|else)\b/],
]);
const CLAUSE_START = /^\s*(else|elif|except|finally)[ :(*]$/;
const BRACKET_PAIRS = ["()", "[]", "{}"];

export function getIndentation(lineText: string): string {
  return lineText.slice(0, lineText.search(/[^ \t]|$/));
}

/** Python rejects a block that mixes tabs and spaces, so pasted code keeps its tabs. */
function getUnitAfter(state: EditorState, indentation: string): string {
  return indentation.includes("\t") ? "\t" : state.facet(indentUnit);
}

/** Overrides the tab width setting when the first block of `content` is indented with a tab. */
export function detectIndentUnit(content: string): Extension {
  const usesTabs = /:[ \t]*\n+([ \t])/.exec(content)?.[1] === "\t";
  return usesTabs ? Prec.high(indentUnit.of("\t")) : [];
}

function isInString(state: EditorState, offset: number): boolean {
  return syntaxTree(state).resolveInner(offset, -1).name.endsWith("String");
}

/** Whether the code between `lineStart` and `offset` ends in a colon, ignoring a comment. */
function endsInColon(state: EditorState, lineStart: number, offset: number): boolean {
  const node = syntaxTree(state).resolveInner(offset, -1);
  const codeEnd = node.name === "Comment" ? node.from : offset;
  return state.sliceDoc(lineStart, codeEnd).trimEnd().endsWith(":") && !isInString(state, codeEnd);
}

function insertIndentedNewline(view: EditorView): boolean {
  const { state } = view;
  const { from, to } = state.selection.main;
  const line = state.doc.lineAt(from);
  const textBefore = state.sliceDoc(line.from, from);
  const indentation = getIndentation(textBefore);
  const unit = getUnitAfter(state, indentation);
  const isBetweenBrackets = BRACKET_PAIRS.includes(state.sliceDoc(Math.max(0, from - 1), to + 1));
  const opensBlock = isBetweenBrackets || endsInColon(state, line.from, from);
  const beforeCursor = `\n${indentation}${opensBlock ? unit : ""}`;
  const afterCursor = isBetweenBrackets ? `\n${indentation}` : "";
  // Spaces that follow the cursor would add to the new line's indentation.
  const textAfter = state.sliceDoc(to, state.doc.lineAt(to).to);
  const isInIndentation = textBefore === indentation;
  const start = isInIndentation ? line.from : from;
  const end = isInIndentation ? to : to + getIndentation(textAfter).length;
  view.dispatch({
    changes: { from: start, to: end, insert: beforeCursor + afterCursor },
    selection: { anchor: start + beforeCursor.length },
    userEvent: "input",
    scrollIntoView: true,
  });
  return true;
}

/** Indents the selected lines, or inserts white space up to the next tab stop. */
export function insertIndent(view: EditorView): boolean {
  const { state } = view;
  const { head, empty } = state.selection.main;
  if (!empty) {
    return indentMore(view);
  }
  const textBefore = state.sliceDoc(state.doc.lineAt(head).from, head);
  const unit = getUnitAfter(state, getIndentation(textBefore));
  const text = unit.slice(countColumn(textBefore, state.tabSize) % unit.length);
  view.dispatch(state.replaceSelection(text), { userEvent: "input", scrollIntoView: true });
  return true;
}

/**
 * Aligns `else`, `elif`, `except` and `finally` with the nearest enclosing clause that they can
 * follow. It reads lines, not the syntax tree, because the tree of unfinished code is unreliable.
 * Null leaves the line as it is; undefined defers to the language, which aligns a closing bracket.
 */
function getClauseColumn(context: IndentContext, offset: number): number | null | undefined {
  const { state } = context;
  const line = state.doc.lineAt(offset);
  if (/^\s*[)\]}]/.test(line.text)) {
    return undefined;
  }
  const precedingClause = PRECEDING_CLAUSES.get(/\w+/.exec(line.text)?.[0] ?? "");
  if (precedingClause === undefined || isInString(state, line.to)) {
    return null;
  }
  let maxColumn = context.lineIndent(line.from);
  for (let number = line.number - 1; number >= 1 && maxColumn >= 0; number -= 1) {
    const candidate = state.doc.line(number);
    const column = context.lineIndent(candidate.from);
    // A line that starts with a closing bracket continues the statement above it.
    if (column > maxColumn || /^\s*([#)\]}]|$)/.test(candidate.text)) {
      continue;
    }
    if (precedingClause.test(candidate.text)) {
      return column;
    }
    maxColumn = column - 1;
  }
  return null;
}

export const indentation: Extension = [
  keymap.of([
    { key: "Enter", run: insertIndentedNewline, shift: insertIndentedNewline },
    { key: "Tab", run: insertIndent, shift: indentLess },
  ]),
  EditorState.languageData.of(() => [{ indentOnInput: CLAUSE_START }]),
  indentService.of(getClauseColumn),
  indentOnInput(),
];
