import type { Diagnosis } from "@/explanations/diagnosis";
import { maskCode } from "@/explanations/source/masked-code";
import type { CodeLine, MaskedCode } from "@/explanations/source/masked-code";
import { getOffset, replaceRange } from "@/explanations/source/source-file";
import type { SourceFile, TextEdit } from "@/explanations/source/source-file";
import type { SyntaxProblem } from "@/runner/python-runner";

export interface SyntaxFailure extends MaskedCode {
  source: SourceFile;
  message: string;
  /** The range that Python underlined. */
  from: number;
  to: number;
  errorLine: CodeLine;
  /** The error line, extended over the lines that brackets join to it. */
  statement: CodeLine;
}

/**
 * Returns candidate diagnoses, most likely first. One with edits is used only if the edits remove
 * the error, so a rule need not prove its guess. One without edits must be certain, and no later
 * candidate is tried.
 */
export type SyntaxRule = (failure: SyntaxFailure) => Diagnosis | Diagnosis[] | undefined;

interface Rewrite {
  cause: string;
  /** Restricts the rule to these compiler messages. */
  message?: RegExp;
  /** Matched against the masked statement. */
  pattern: RegExp;
  replacement: string | ((...groups: string[]) => string);
  /** A function receives the first match and its groups, unmasked. */
  text: string | ((...groups: string[]) => string);
}

const LETTER = String.raw`A-Za-z_\u00C0-\u00D6\u00D8-\u00F6\u00F8-\u1FFF\u3040-\uD7FF`;
export const NAME = String.raw`[${LETTER}][${LETTER}\d]*`;
/** A name with any attributes and simple subscripts. */
export const TARGET = String.raw`${NAME}(?:\.${NAME}|\[[^\[\]]*\])*`;
export const BLOCK_KEYWORD =
  /^(?:async )?(if|elif|else|for|while|def|class|try|except|finally|with|match|case)\b/;

/** A template tag for a global regular expression that interpolates `NAME` or `TARGET`. */
export function buildPattern(strings: TemplateStringsArray, ...parts: string[]): RegExp {
  return new RegExp(String.raw(strings, ...parts), "g");
}

function findStatement({ lines, masked }: MaskedCode, errorLine: CodeLine): CodeLine {
  let firstIndex = errorLine.line - 1;
  while (lines[firstIndex]?.isContinuation) {
    firstIndex -= 1;
  }
  const nextLine = lines.slice(errorLine.line).find((line) => !line.isContinuation);
  const first = lines[firstIndex] ?? errorLine;
  const { to } = (nextLine && lines[nextLine.line - 2]) ?? errorLine;
  return { ...first, to, code: masked.slice(first.from, to) };
}

export function createSyntaxFailure(
  source: SourceFile,
  problem: SyntaxProblem,
): SyntaxFailure | undefined {
  const maskedCode = maskCode(source);
  const errorLine = maskedCode.lines[problem.line - 1] ?? maskedCode.lines.at(-1);
  if (!errorLine) {
    return undefined;
  }
  const from = getOffset(source, problem.line, problem.column);
  return {
    ...maskedCode,
    source,
    message: problem.message,
    from,
    to: Math.max(from, getOffset(source, problem.endLine, problem.endColumn)),
    errorLine,
    statement: findStatement(maskedCode, errorLine),
  };
}

/** Replaces a line or statement with masked `code`. */
export function rewriteCode(failure: SyntaxFailure, line: CodeLine, code: string): TextEdit {
  let prefixLength = 0;
  // Skipping the common prefix puts the edit on the line that changes in a multi-line statement.
  while (prefixLength < code.length && code[prefixLength] === line.code[prefixLength]) {
    prefixLength += 1;
  }
  const range = { ...line, from: line.from + prefixLength };
  return replaceRange(range, failure.unmask(code.slice(prefixLength)));
}

export function createRewriteRule(rewrite: Rewrite): SyntaxRule {
  const { cause, message, pattern, replacement, text } = rewrite;
  return (failure) => {
    const { statement } = failure;
    const [match] = statement.code.matchAll(new RegExp(pattern.source, "g"));
    if (!match || message?.test(failure.message) === false) {
      return undefined;
    }
    const code =
      typeof replacement === "string"
        ? statement.code.replace(pattern, replacement)
        : statement.code.replace(pattern, replacement);
    const groups = Array.from(match, (group: string | undefined) => failure.unmask(group ?? ""));
    return {
      cause,
      text: typeof text === "string" ? text : text(...groups),
      edits: [rewriteCode(failure, statement, code)],
    };
  };
}

/** The first lines of the statements above `line`, nearest first. */
export function getStatementsAbove({ lines }: SyntaxFailure, line: CodeLine): CodeLine[] {
  return lines
    .slice(0, line.line - 1)
    .filter((candidate) => candidate.code !== "" && !candidate.isContinuation)
    .reverse();
}

/** The non-empty lines that follow `line` for as long as `predicate` holds or brackets are open. */
export function takeLinesBelow(
  { lines }: SyntaxFailure,
  line: CodeLine,
  predicate: (candidate: CodeLine) => boolean,
): CodeLine[] {
  const below = lines.slice(line.line).filter((candidate) => candidate.code !== "");
  const endIndex = below.findIndex(
    (candidate) => !candidate.isContinuation && !predicate(candidate),
  );
  return endIndex === -1 ? below : below.slice(0, endIndex);
}

/** Whether the file assigns, defines, imports or receives `name` anywhere. */
export function isNameBound({ masked }: SyntaxFailure, name: string): boolean {
  const word = String.raw`(?<![${LETTER}\d.])${name.replace(/[^\w\u00C0-\uD7FF]/g, "")}(?![${LETTER}\d])`;
  return new RegExp(
    String.raw`${word}[\w, ]*=(?!=)|\b(?:def|class|import|as|lambda)\b[^\n:]*${word}|\bfor\b[^\n:]*${word}[^\n:]*\bin\b`,
  ).test(masked);
}
