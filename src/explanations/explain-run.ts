import type { SourceLocation } from "@/code-view/source-location";
import type { ProgramFile, PythonRunner, RunResult } from "@/runner/python-runner";
import type { VerifiedDiagnosis } from "./diagnosis";
import { parseFailureFacts } from "./failure-facts";
import type { FailureFacts } from "./failure-facts";
import { applyFix, createFix } from "./fix";
import type { Fix } from "./fix";
import { GENERIC_TIMEOUT_TEXT, getGenericText } from "./generic-explanations";
import { diagnoseRuntimeError } from "./runtime-rules/diagnose-runtime-error";
import { diagnoseTimeout } from "./runtime-rules/endless-loops";
import { applyEdits, createSourceFile, getLineNumber } from "./source/source-file";
import type { SourceFile, SourceLine } from "./source/source-file";
import { diagnoseSyntaxError } from "./syntax-rules/diagnose-syntax-error";
import { splitInlineCode } from "./wording";

export interface Explanation {
  /** The identifier of the recognised mistake, or null for a generic explanation. */
  cause: string | null;
  /** Inline code is written between ‹ and ›. */
  text: string;
  /** The line to change, which can be earlier than the failing line. */
  location: SourceLocation | null;
  fix: Fix | null;
}

export interface ExplanationReport {
  isGeneric: boolean;
  cardText: string;
  fixLine: number | null;
  fixedFiles: Record<string, string> | null;
}

export interface FailedRun {
  files: ProgramFile[];
  result: RunResult;
  checkSyntax: PythonRunner["checkSyntax"];
  /** Receives the exception of a rule that throws. The explanation is then the generic one. */
  onRuleError?: (error: unknown) => void;
}

export function isExplainable(result: RunResult): boolean {
  return result.status === "timedOut" || (result.status === "error" && result.errorType !== null);
}

async function diagnoseRun(
  { result, checkSyntax }: FailedRun,
  sources: SourceFile[],
  facts: FailureFacts,
): Promise<VerifiedDiagnosis | undefined> {
  const problem = facts.syntaxProblem;
  const invalidSource = sources.find((source) => source.fileName === problem?.fileName);
  if (problem && invalidSource) {
    return diagnoseSyntaxError(invalidSource, problem, checkSyntax);
  }
  const diagnosis =
    result.status === "timedOut"
      ? diagnoseTimeout(sources)
      : diagnoseRuntimeError(sources, result, facts);
  const editedSource = diagnosis?.edits?.[0]?.source;
  if (!diagnosis?.edits || !editedSource) {
    return diagnosis;
  }
  const fixedContent = applyEdits(editedSource, diagnosis.edits);
  const compiles = await checkSyntax(fixedContent).then(
    (remainingProblem) => remainingProblem === null,
    () => false,
  );
  return compiles && fixedContent !== editedSource.content
    ? { ...diagnosis, fixedContent }
    : diagnosis;
}

function getDiagnosisLocation({ location, edits }: VerifiedDiagnosis): SourceLine | undefined {
  const edit = edits?.[0];
  return location ?? (edit && { source: edit.source, line: getLineNumber(edit.source, edit.from) });
}

/** Resolves with null when the run raised nothing and did not time out. */
export async function explainRun(run: FailedRun): Promise<Explanation | null> {
  const { files, result } = run;
  if (!isExplainable(result)) {
    return null;
  }
  const facts = parseFailureFacts(result.errorFacts);
  const sources = files.map((file) => createSourceFile(file.fileName, file.content));
  // Rules read arbitrary programs. If one fails on some input, the generic explanation still holds.
  const diagnosis = await diagnoseRun(run, sources, facts).catch((error: unknown) => {
    run.onRuleError?.(error);
    return undefined;
  });
  const errorLocation =
    result.errorFile !== null && result.errorLine !== null
      ? { fileName: result.errorFile, line: result.errorLine }
      : null;
  if (!diagnosis) {
    const text =
      result.errorType === null || result.status === "timedOut"
        ? GENERIC_TIMEOUT_TEXT
        : getGenericText(result.errorType, facts.errorTypes);
    return { cause: null, text, location: errorLocation, fix: null };
  }
  const { cause, text, edits, fixedContent } = diagnosis;
  const location = getDiagnosisLocation(diagnosis);
  const editedSource = edits?.[0]?.source;
  return {
    cause,
    text,
    location: location
      ? { fileName: location.source.fileName, line: location.line }
      : errorLocation,
    fix:
      editedSource && fixedContent !== undefined
        ? createFix(editedSource.fileName, editedSource.content, fixedContent)
        : null,
  };
}

/** The caption between the card's text and its diff. */
export function formatLocationCaption({ cause, location, fix }: Explanation): string | null {
  if (!location) {
    return null;
  }
  const lineOfFile = `line ${location.line} of ${location.fileName}`;
  if (!fix) {
    return cause === null ? `Look at ${lineOfFile}` : `Check ${lineOfFile}`;
  }
  if (fix.changes.every((change) => change.removedLines.length === 0)) {
    return `Add at ${lineOfFile}`;
  }
  const changesOneLine = fix.changes.flatMap((change) => change.removedLines).length === 1;
  return changesOneLine ? `Change ${lineOfFile}` : `Change ${lineOfFile} and related lines`;
}

/** The `explanation` field of a `run-python` result. */
export function toExplanationReport(
  explanation: Explanation | null,
  files: ProgramFile[],
): ExplanationReport | null {
  if (!explanation) {
    return null;
  }
  const { cause, text, location, fix } = explanation;
  const diffLines = (fix?.changes ?? []).flatMap((change) => [
    ...change.removedLines.map((line) => `- ${line}`),
    ...change.addedLines.map((line) => `+ ${line}`),
  ]);
  const plainText = splitInlineCode(text)
    .map((segment) => segment.text)
    .join("");
  const fixedEntries = files.map(({ fileName, content }): [string, string] => [
    fileName,
    fileName === fix?.fileName ? (applyFix(fix, content) ?? content) : content,
  ]);
  return {
    isGeneric: cause === null,
    cardText: [plainText, formatLocationCaption(explanation) ?? "", ...diffLines].join("\n").trim(),
    fixLine: location?.line ?? null,
    fixedFiles: fix ? Object.fromEntries(fixedEntries) : null,
  };
}
