import type { Diagnosis } from "@/explanations/diagnosis";
import { getLineOffset, getLineText, insertAt } from "@/explanations/source/source-file";
import type { SourceRange } from "@/explanations/source/source-file";
import { quoteCode } from "@/explanations/wording";
import { isNameBound } from "./syntax-failure";
import type { SyntaxFailure } from "./syntax-failure";
import { KEYWORDS } from "@/explanations/spelling";

export interface RawLine extends SourceRange {
  text: string;
}

/** The mask is unreliable on a line whose quotes are wrong, so these rules read its raw text. */
export function getRawLine({ source, errorLine }: SyntaxFailure): RawLine {
  const text = getLineText(source, errorLine.line).trimEnd();
  const from = getLineOffset(source, errorLine.line);
  return { source, from, to: from + text.length, text };
}

/** Whether the code after the last bracket or quote has a word that is not one of the file's names. */
function endsWithProse(failure: SyntaxFailure, code: string): boolean {
  const tail = code.split(/[([{="']/).at(-1) ?? "";
  return [...tail.matchAll(/(?<![\w.])[A-Za-z_]\w+(?![\w(])/g)].some(
    ([word]) => !KEYWORDS.includes(word) && word !== "case" && !isNameBound(failure, word),
  );
}

/** A quote opens a string when code could precede it, and closes one when code could follow it. */
function classifyQuotes(
  failure: SyntaxFailure,
  text: string,
  quote: string,
): { index: number; isOpening: boolean }[] {
  let isInString = false;
  return [...text.matchAll(new RegExp(`(?<!\\\\)${quote}`, "g"))].map(({ index }) => {
    const before = text.slice(0, index);
    const canOpen =
      /(?:^|[=([{,+:*%]|\b(?:in|return|if|else|or|and|case))\s*[frb]?$/.test(before) &&
      (isInString || !endsWithProse(failure, before));
    const canClose = /^\s*(?:$|[)\]},:+*%#]|[=!]=|\.\w+\()|^ (?:in|if|else|or|and|for|not) /.test(
      text.slice(index + 1),
    );
    const isOpening = canOpen === canClose ? !isInString : canOpen;
    isInString = isOpening;
    return { index, isOpening };
  });
}

function followsVariable(failure: SyntaxFailure, code: string): boolean {
  const name = /\((\w+),$/.exec(code)?.[1];
  return name !== undefined && isNameBound(failure, name);
}

function countOpenBrackets(code: string): number {
  const bare = code.replace(/(["']).*?\1/g, "");
  return bare.replace(/[^([{]/g, "").length - bare.replace(/[^)\]}]/g, "").length;
}

/** Offsets in `content` at which an unclosed string could end, most likely first. */
function findStringEnds(failure: SyntaxFailure, before: string, content: string): number[] {
  const isLast = !/["']$/.test(content);
  const closers = String.raw`(?:[)\]}]\s*?){${Math.max(countOpenBrackets(before), 0)}}`;
  const colon = /^\s*(?:if|elif|while|for|with|case)\b/.test(before) ? ":" : "";
  const comma = failure.errorLine.isContinuation ? ",?" : "";
  const lineEnd = new RegExp(
    String.raw`${closers}(?:\.\w+\(\))*(?: as \w+)?${colon}${comma}(?:\s{2,}#.*)?$`,
  ).exec(content);
  const beforeVariable = [
    ...content.matchAll(
      /(?:,| ?\+| \*| and| or) ?\(?([A-Za-z_]\w*|\d+(?= [-+]))(?=\s*(?:[,+)([.*/<>=-]|!=)|$)/g,
    ),
  ].filter(
    ({ 1: name = "" }) =>
      isNameBound(failure, name) ||
      /^(str|len|round|sum|max|min|int|abs|sorted|type|end|sep|\d+)$/.test(name),
  );
  const beforeNextString = isLast
    ? null
    : /(?:[,:]| ?\+| (?:or|and|in) .*?|\].*?)\s*f?["']$/.exec(content);
  const beforeKeyValue = /[{,]\s*$|^\s*$/.test(before) ? /:(?= ?[\d[{TF])/.exec(content) : null;
  const beforeBracket = before.endsWith("[") ? /\]/.exec(content) : null;
  const beforeMethod = /\.(?:join|format)\(/.exec(content);
  return [
    beforeMethod,
    beforeBracket,
    ...beforeVariable,
    beforeNextString,
    beforeKeyValue,
    isLast ? lineEnd : null,
  ].flatMap((match) => (match ? [match.index] : []));
}

export function diagnoseMissingQuote(failure: SyntaxFailure): Diagnosis[] {
  const line = getRawLine(failure);
  const quote = /["']/.exec(failure.source.content.slice(failure.from))?.[0] ?? '"';
  const quotes = classifyQuotes(failure, line.text, quote);
  if (
    quotes.length % 2 === 0 ||
    !/unterminated (f-)?string|invalid|f-string/.test(failure.message)
  ) {
    return [];
  }
  const brokenIndex = quotes.findIndex(({ isOpening }, index) =>
    isOpening ? quotes[index + 1]?.isOpening !== false : quotes[index - 1]?.isOpening !== true,
  );
  const broken = quotes[brokenIndex];
  if (!broken) {
    return [];
  }
  const before = line.text.slice(0, broken.index);
  if (broken.isOpening) {
    const next = quotes[brokenIndex + 1];
    const content = line.text.slice(broken.index + 1, next && next.index + 1);
    return findStringEnds(failure, before, content).map((end) => {
      const text = content.slice(0, end);
      const to = line.from + broken.index + 1 + end;
      const endsWithOtherQuote = /^[^"']*["']$/.test(text);
      return {
        cause: "missing-closing-quote",
        text: `The text ${quoteCode(quote + text)} starts with a quote but never ends. Add the closing quote ‹${quote}›.`,
        edits: [{ source: line.source, from: endsWithOtherQuote ? to - 1 : to, to, insert: quote }],
      };
    });
  }
  const searchFrom = (quotes[brokenIndex - 1]?.index ?? -1) + 1;
  const starts = [
    ...before
      .slice(searchFrom)
      .matchAll(
        /\w\((?:f(?=[A-Z{]))?|(?:[=+]|return|(?<=^\s*(?:for|if|elif) \w+ (?:not )?)in) ?|[[{]|[,:] ?|^\s+/g,
      ),
  ]
    .map((match) => ({
      offset: searchFrom + match.index + match[0].length,
      isWeak:
        /^[,:\s]/.test(match[0]) &&
        !followsVariable(failure, before.slice(0, searchFrom + match.index + 1)),
    }))
    .reverse();
  return [...starts.filter((x) => !x.isWeak), ...starts.filter((x) => x.isWeak).reverse()].map(
    ({ offset }) => ({
      cause: "missing-opening-quote",
      text: `The text ${quoteCode(before.slice(offset) + quote)} ends with a quote but doesn't start with one. Add the opening quote ‹${quote}›.`,
      edits: [insertAt(line.source, line.from + offset, quote)],
    }),
  );
}
