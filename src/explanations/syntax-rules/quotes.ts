import type { Diagnosis } from "@/explanations/diagnosis";
import { insertAt, replaceRange } from "@/explanations/source/source-file";
import { quoteCode } from "@/explanations/wording";
import { isNameBound } from "./syntax-failure";
import type { SyntaxFailure, SyntaxRule } from "./syntax-failure";
import { type RawLine, getRawLine, diagnoseMissingQuote } from "./missing-quotes";

function isUnterminated({ message }: SyntaxFailure): boolean {
  return /^unterminated (f-)?string/.test(message);
}

function proposeLines(line: RawLine, cause: string, text: string, rewrites: string[]): Diagnosis[] {
  return rewrites
    .filter((rewrite) => rewrite !== line.text)
    .map((rewrite) => ({ cause, text, edits: [replaceRange(line, rewrite)] }));
}

function diagnoseApostrophe(failure: SyntaxFailure): Diagnosis[] {
  const line = getRawLine(failure);
  const word = /[A-Za-z]+'(?:s|t|m|d|re|ll|ve|clock|[A-Z][a-z]+)\b/.exec(
    line.text.replace(/\bf'/g, "'"),
  )?.[0];
  const rewrite = line.text.replace(
    /"[^"]*"|(?<=\W|\bf)'((?:[^'\\]|\\.|(?<=\w)'(?=[A-Za-z]))*)'(?![A-Za-z])/g,
    (token: string, content?: string) =>
      content?.includes("'") ? `"${content.replaceAll('"', '\\"')}"` : token,
  );
  const text = `The apostrophe in ‹${word}› ends the text early, because the text also starts with a single quote. Put double quotes ‹"› around it instead.`;
  return word ? proposeLines(line, "apostrophe-in-string", text, [rewrite]) : [];
}

function diagnoseTrailingBackslash(failure: SyntaxFailure): Diagnosis[] {
  const line = getRawLine(failure);
  const text =
    "A backslash ‹\\› just before a quote stops that quote from ending the text. To end with a real backslash, write two: ‹\\\\›.";
  const rewrite = line.text.replace(/(?<!\\)\\(["'])(?=[^"']*$)/, "\\\\$1");
  return isUnterminated(failure) ? proposeLines(line, "trailing-backslash", text, [rewrite]) : [];
}

function diagnoseMismatchedQuotes(failure: SyntaxFailure): Diagnosis[] {
  const line = getRawLine(failure);
  const rewrite = line.text.replace(
    /(["'])(?:(?!\1).)*\1(?![A-Za-z\d])|(["'])((?:(?!\2).)*?)(?!\2)["'](?=\s*(?:[)\]},:+.*]|[=!]=|$)| (?:in|if|else|and|or) )/g,
    (token: string, _, quote?: string, content?: string) =>
      quote ? `${quote}${content}${quote}` : token,
  );
  const text =
    "This text starts with one kind of quote and ends with the other. Use the same quote, ‹\"› or ‹'›, at both ends.";
  return isUnterminated(failure) ? proposeLines(line, "mismatched-quotes", text, [rewrite]) : [];
}

function diagnoseStringOverLines(failure: SyntaxFailure): Diagnosis[] {
  const { source, from } = failure;
  const match =
    /^(f?)(["'])((?:(?!\2)[^\n)])*\n(?:(?!\2)[^=(])*[^\s=(,[{+]\s?)\2(?=\)?[ \t]*$)/m.exec(
      source.content.slice(from, from + 1000),
    );
  if (!isUnterminated(failure) || match?.index !== 0) {
    return [];
  }
  const [token, prefix = "", quote = "", content = ""] = match;
  const insert = `${prefix}${quote.repeat(3)}${content}${quote.repeat(3)}`;
  return [
    {
      cause: "string-over-lines",
      text: "Text in ordinary quotes has to end on the line where it starts. For text over several lines, use three quotes at each end.",
      edits: [replaceRange({ source, from, to: from + token.length }, insert)],
    },
  ];
}

function diagnoseUnterminatedString(failure: SyntaxFailure): Diagnosis[] {
  const line = getRawLine(failure);
  if (failure.message.startsWith("unterminated triple-quoted")) {
    const cause = "unclosed-triple-quotes";
    const text =
      "This text starts with three quotes and never ends, so it swallows the rest of the file. Close it with the same three quotes.";
    const rewrite = line.text.replace(/(("|')\2\2.*?[^"'])\2{1,2}(\)?)$/, "$1$2$2$2$3");
    const rest = failure.source.content.slice(failure.from);
    const quotes = /"""|'''/.exec(rest)?.[0] ?? "";
    const length = rest.search(
      /\n\s*(?:print\(|return\b|[\w.]+ [-+]?= |(?:def|for|while|if) .*:\n)/,
    );
    const closing = `${rest.slice(0, length).includes("\n") ? "\n" : ""}${quotes}`;
    const beforeCode =
      length === -1
        ? []
        : [{ cause, text, edits: [insertAt(failure.source, failure.from + length, closing)] }];
    return [...proposeLines(line, cause, text, [rewrite]), ...beforeCode, { cause, text }];
  }
  if (!isUnterminated(failure)) {
    return [];
  }
  const text = "This line has one quote too many. Text needs exactly one quote at each end.";
  return [
    ...proposeLines(line, "extra-quote", text, [line.text.replace(/(?<=[^\s(,=])(["'])\1/, "$1")]),
    ...diagnoseMissingQuote(failure),
    {
      cause: "missing-closing-quote",
      text: "Some text on this line has a quote at only one end. Check that every opening quote has a matching closing quote.",
    },
  ];
}

/** The closing quotes open a new string, so Python can report the error many lines further down. */
function diagnoseShortTripleQuotes({ source, errorLine }: SyntaxFailure): Diagnosis | undefined {
  const match = /^([ \t]*)(["'])\2(?=[^"'\n].*\2{3}$)/m.exec(source.content);
  const [, indent = "", quote = ""] = match ?? [];
  return match && match.index <= errorLine.from
    ? {
        cause: "short-triple-quotes",
        text: "Text that ends with three quotes has to start with three quotes too.",
        edits: [insertAt(source, match.index + indent.length, quote)],
      }
    : undefined;
}

function diagnoseQuotesInString(failure: SyntaxFailure): Diagnosis[] {
  const line = getRawLine(failure);
  const match = /^([^"']*)(["'])(.*?)\2([^"'\s,+)](?:[^"']*[^"'\s,+(])?)\2(.*)\2([^"']*)$/.exec(
    line.text,
  );
  const [, before = "", quote = "", start = "", inner = "", end = "", after = ""] = match ?? [];
  const isVariable = !inner.includes(" ") && isNameBound(failure, inner);
  // A quote in `start` ends a complete string, as in a dictionary with a colon missing.
  if (!match || isUnterminated(failure) || isVariable || start.includes(quote)) {
    return [];
  }
  const content = `${start}${quote}${inner}${quote}${end}`;
  const otherQuote = quote === '"' ? "'" : '"';
  const literal = content.includes(otherQuote)
    ? `${quote}${content.replaceAll(quote, `\\${quote}`)}${quote}`
    : `${otherQuote}${content}${otherQuote}`;
  const text = `The quotes around ${quoteCode(inner)} end the text early, because the same kind of quote started it. Use the other kind on the outside, or put a backslash before each inner quote.`;
  return proposeLines(line, "quotes-in-string", text, [before + literal + after]);
}

function diagnoseBackslashEscape(failure: SyntaxFailure): Diagnosis[] {
  const line = getRawLine(failure);
  const text =
    "In text, a backslash starts a special code, and ‹\\U›, ‹\\u›, ‹\\x› or ‹\\N› here isn't a valid one. Put ‹r› before the opening quote to keep backslashes as they are.";
  const rewrite = line.text.replace(/(["'])[^"']*\\[UuxN][^"']*\1/g, "r$&");
  return failure.message.includes("unicodeescape")
    ? proposeLines(line, "backslash-escape", text, [rewrite])
    : [];
}

function diagnoseFormatString(failure: SyntaxFailure): Diagnosis[] {
  const line = getRawLine(failure);
  if (/\bf ["']/.test(failure.errorLine.code)) {
    const text =
      "The ‹f› of an f-string has to touch its opening quote, with no space between them.";
    return proposeLines(line, "space-after-f", text, [line.text.replace(/\bf (?=["'])/g, "f")]);
  }
  const hasUnbalancedBraces = line.text.split("{").length !== line.text.split("}").length;
  if (
    !/\bf["'].*[{}]/.test(line.text) ||
    !(hasUnbalancedBraces || failure.message.includes("f-string"))
  ) {
    return [];
  }
  if (failure.message.includes("valid expression required")) {
    const text =
      "The ‹{}› in this f-string is empty. Put a variable or calculation between the braces, such as ‹{name}›.";
    return [{ cause: "empty-placeholder", text }];
  }
  const cause = "unbalanced-placeholder";
  const text =
    "In an f-string, each value needs an opening brace ‹{› and a closing brace ‹}›. One on this line is missing its partner.";
  const value = String.raw`\w+(?:\([^()]*\)|\[[^\]]*\]|\.\w+| ?[-+*/] ?\w+)*(?::(?:[<>^,.\d]+[a-z%]?|[dfg]\b))?`;
  const rewrites = [
    line.text.replace(new RegExp(String.raw`(\{${value})[)\]](?=[^{}]*["'])`), "$1}"),
    line.text.replace(new RegExp(String.raw`\{(?=(${value}))\1(?![^{"]*\})`, "g"), "$&}"),
    line.text.replace(
      new RegExp(String.raw`(\{[^{}]*\})|[([]?(${value}\})`, "g"),
      (token: string, whole?: string, rest?: string) => (whole ? token : `{${rest}`),
    ),
    line.text.replace(/(\{[^{}]*\})\}/g, "$1"),
  ];
  const isCertain = /single '\}'|expecting '\}'/.test(failure.message);
  return [...proposeLines(line, cause, text, rewrites), ...(isCertain ? [{ cause, text }] : [])];
}

export const QUOTE_RULES: SyntaxRule[] = [
  diagnoseBackslashEscape,
  diagnoseFormatString,
  diagnoseShortTripleQuotes,
  diagnoseApostrophe,
  diagnoseTrailingBackslash,
  diagnoseMismatchedQuotes,
  diagnoseStringOverLines,
  diagnoseUnterminatedString,
  diagnoseMissingQuote,
  diagnoseQuotesInString,
];
