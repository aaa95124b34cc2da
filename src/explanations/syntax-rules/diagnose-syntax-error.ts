import type { Diagnosis, VerifiedDiagnosis } from "@/explanations/diagnosis";
import { applyEdits, createSourceFile, getLineNumber } from "@/explanations/source/source-file";
import type { SourceFile } from "@/explanations/source/source-file";
import type { PythonRunner, SyntaxProblem } from "@/runner/python-runner";
import { ASSIGNMENT_RULES } from "./assignments";
import { BLOCK_HEADER_RULES } from "./block-headers";
import { BRACKET_RULES } from "./brackets";
import { DEFINITION_RULES } from "./definitions";
import { INDENTATION_RULES } from "./indentation";
import { MISPLACED_STATEMENT_RULES } from "./misplaced-statements";
import { OPERATOR_RULES, diagnoseMissingOperand } from "./operators";
import { OTHER_LANGUAGE_RULES } from "./other-languages";
import { PASTED_TEXT_RULES } from "./pasted-text";
import { QUOTE_RULES } from "./quotes";
import { SEPARATOR_RULES } from "./separators";
import { createSyntaxFailure } from "./syntax-failure";

/** Rules that recognise a distinctive mistake come before those that could fit many. */
const RULES = [
  ...PASTED_TEXT_RULES,
  ...OTHER_LANGUAGE_RULES,
  ...QUOTE_RULES,
  ...BRACKET_RULES,
  ...INDENTATION_RULES,
  ...BLOCK_HEADER_RULES,
  ...DEFINITION_RULES,
  ...OPERATOR_RULES,
  ...ASSIGNMENT_RULES,
  ...MISPLACED_STATEMENT_RULES,
  ...SEPARATOR_RULES,
  diagnoseMissingOperand,
];

const MAX_COMPILATIONS = 80;
const MIN_COMPILATIONS = 8;
const MAX_COMPILED_CHARACTERS = 1_000_000;
const MAX_EXTRA_CAUSES_SHOWN = 2;
/** Some patterns take quadratic time in the length of the statement. */
const MAX_STATEMENT_LENGTH = 4000;

interface Search {
  checkSyntax: PythonRunner["checkSyntax"];
  remainingCompilations: number;
}

interface Attempt {
  diagnosis: Diagnosis;
  content: string;
  problem: SyntaxProblem;
  /** True when the remaining error is beyond the lines that were wrong. */
  hasAdvanced: boolean;
}

/** Successive diagnoses. `fixedContent` is set when together they make the file compile. */
interface Repair {
  diagnoses: Diagnosis[];
  fixedContent?: string;
}

function getEditedLine(diagnosis: Diagnosis): number | undefined {
  const edit = diagnosis.edits?.[0];
  return diagnosis.location?.line ?? (edit && getLineNumber(edit.source, edit.from));
}

/** Whether a rival of `diagnosis` gets as far as its own edits, which leave the error `remaining`. */
async function isAmbiguous(
  search: Search,
  source: SourceFile,
  { edits = [], rivalEdits = [] }: Diagnosis,
  remaining: SyntaxProblem | null,
): Promise<boolean> {
  const rivalContents = new Set(rivalEdits.map((rival) => applyEdits(source, rival)));
  rivalContents.delete(applyEdits(source, edits));
  for (const content of rivalContents) {
    search.remainingCompilations -= 1;
    const problem = await search.checkSyntax(content);
    if (!problem || (remaining && problem.line >= remaining.line)) {
      return true;
    }
  }
  return false;
}

/** `maxSameLineSteps` stops guesses from being stacked until a line compiles as nonsense. */
async function findRepair(
  search: Search,
  source: SourceFile,
  problem: SyntaxProblem,
  maxSameLineSteps: number,
): Promise<Repair> {
  const failure = createSyntaxFailure(source, problem);
  const proposals =
    failure && failure.statement.code.length <= MAX_STATEMENT_LENGTH
      ? RULES.flatMap((rule) => rule(failure) ?? [])
      : [];
  const certainDiagnosis = proposals.find((diagnosis) => !diagnosis.edits);
  const candidates = certainDiagnosis
    ? proposals.slice(0, proposals.indexOf(certainDiagnosis))
    : proposals;
  const attempts: Attempt[] = [];
  const triedContents = new Set([source.content]);
  for (const diagnosis of candidates) {
    const content = applyEdits(source, diagnosis.edits ?? []);
    if (triedContents.has(content) || search.remainingCompilations <= 0) {
      continue;
    }
    triedContents.add(content);
    search.remainingCompilations -= 1;
    const remaining = await search.checkSyntax(content);
    const addedLineCount = content.split("\n").length - source.lineOffsets.length;
    const lastWrongLine = Math.max(problem.line, getEditedLine(diagnosis) ?? 0);
    const hasAdvanced = !remaining || remaining.line - addedLineCount > lastWrongLine;
    if (hasAdvanced && (await isAmbiguous(search, source, diagnosis, remaining))) {
      return { diagnoses: [diagnosis] };
    }
    if (!remaining) {
      return { diagnoses: [diagnosis], fixedContent: content };
    }
    attempts.push({ diagnosis, content, problem: remaining, hasAdvanced });
  }
  const advanced = attempts.filter((attempt) => attempt.hasAdvanced);
  const stalled = attempts.filter((attempt) => !attempt.hasAdvanced && maxSameLineSteps > 0);
  for (const attempt of [...advanced, ...stalled]) {
    const nextSource = createSourceFile(source.fileName, attempt.content);
    const stepCount = attempt.hasAdvanced ? 1 : 0;
    const rest = await findRepair(search, nextSource, attempt.problem, stepCount);
    if (rest.fixedContent !== undefined) {
      return { ...rest, diagnoses: [attempt.diagnosis, ...rest.diagnoses] };
    }
  }
  const unverified = advanced[0]?.diagnosis ?? certainDiagnosis;
  return { diagnoses: unverified ? [unverified] : [] };
}

/**
 * Python reports one syntax error at a time, and a fix must compile. The search therefore continues
 * through any further mistakes in the file, and the explanation mentions them.
 */
export async function diagnoseSyntaxError(
  source: SourceFile,
  problem: SyntaxProblem,
  checkSyntax: PythonRunner["checkSyntax"],
): Promise<VerifiedDiagnosis | undefined> {
  const affordableCount = Math.floor(MAX_COMPILED_CHARACTERS / source.content.length);
  const search: Search = {
    // Without the runtime no candidate can be verified, so each counts as leaving the error.
    checkSyntax: (content) => checkSyntax(content).catch(() => problem),
    remainingCompilations: Math.min(MAX_COMPILATIONS, Math.max(MIN_COMPILATIONS, affordableCount)),
  };
  const { diagnoses, fixedContent } = await findRepair(search, source, problem, 1);
  const [first] = diagnoses;
  if (!first) {
    return undefined;
  }
  const extraTexts = diagnoses
    .filter(
      ({ cause }, index) => index > 0 && diagnoses.findIndex((x) => x.cause === cause) === index,
    )
    .slice(0, MAX_EXTRA_CAUSES_SHOWN)
    .map((extra) => `The fix also corrects line ${getEditedLine(extra)}. ${extra.text}`);
  return { ...first, text: [first.text, ...extraTexts].join("\n\n"), fixedContent };
}
