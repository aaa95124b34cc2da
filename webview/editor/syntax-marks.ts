import { forEachDiagnostic, linter, setDiagnosticsEffect, type Diagnostic } from "@codemirror/lint";
import type { Extension, Text } from "@codemirror/state";
import { ViewPlugin, type EditorView, type PluginValue } from "@codemirror/view";
import type { SyntaxProblem } from "@/runner/python-runner";
import { sendMessage } from "./send-message";

const CHECK_DELAY_MS = 900;

const pendingChecks = new Map<number, (problem: SyntaxProblem | null) => void>();
let lastRequestId = 0;

export function resolveSyntaxCheck(requestId: number, problem: SyntaxProblem | null): void {
  pendingChecks.get(requestId)?.(problem);
  pendingChecks.delete(requestId);
}

function requestSyntaxCheck(documentId: string): Promise<SyntaxProblem | null> {
  return new Promise((resolve) => {
    lastRequestId += 1;
    pendingChecks.set(lastRequestId, resolve);
    sendMessage({ type: "checkSyntax", documentId, requestId: lastRequestId });
  });
}

/** Python counts columns in code points from 1; CodeMirror counts UTF-16 code units from 0. */
function getOffset(doc: Text, lineNumber: number, column: number): number {
  const line = doc.line(Math.max(1, Math.min(lineNumber, doc.lines)));
  const precedingCharacters = Array.from(line.text).slice(0, Math.max(0, column - 1));
  return line.from + precedingCharacters.join("").length;
}

function createDiagnostic(doc: Text, problem: SyntaxProblem): Diagnostic {
  const from = getOffset(doc, problem.line, problem.column);
  const to = Math.max(from, getOffset(doc, problem.endLine, problem.endColumn));
  return { from, to, severity: "error", message: problem.message };
}

/** A touch screen has no hover, so a bar shows the message. A tap moves the cursor to the mark. */
function createProblemBar(view: EditorView): PluginValue {
  const button = view.dom.appendChild(document.createElement("button"));
  button.className = "cm-problem-bar";
  button.hidden = true;
  // The default action would take focus from the code and close the keyboard.
  button.addEventListener("mousedown", (event) => event.preventDefault());
  button.addEventListener("click", () => {
    view.focus();
    forEachDiagnostic(view.state, (_diagnostic, anchor) => {
      view.dispatch({ selection: { anchor }, scrollIntoView: true });
    });
  });
  return {
    update({ state, docChanged, transactions }) {
      const hasNewResult = transactions.some(({ effects }) =>
        effects.some((effect) => effect.is(setDiagnosticsEffect)),
      );
      if (docChanged || hasNewResult) {
        button.hidden = true;
      }
      if (hasNewResult) {
        forEachDiagnostic(state, ({ message }, from) => {
          button.textContent = `Line ${state.doc.lineAt(from).number}: ${message}`;
          button.hidden = false;
        });
      }
    },
    destroy: () => button.remove(),
  };
}

const problemBar = ViewPlugin.define(createProblemBar);

export function createSyntaxMarks(documentId: string): Extension {
  // CodeMirror discards the result if the document has changed since the request.
  async function checkSyntax({ state }: EditorView): Promise<Diagnostic[]> {
    const problem = await requestSyntaxCheck(documentId);
    return problem === null ? [] : [createDiagnostic(state.doc, problem)];
  }
  return [linter(checkSyntax, { delay: CHECK_DELAY_MS, tooltipFilter: () => [] }), problemBar];
}
