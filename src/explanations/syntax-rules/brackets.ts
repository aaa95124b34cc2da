import type { Diagnosis } from "@/explanations/diagnosis";
import { insertAt, replaceRange } from "@/explanations/source/source-file";
import type { TextEdit } from "@/explanations/source/source-file";
import { NAME, buildPattern, createRewriteRule, isNameBound, rewriteCode } from "./syntax-failure";
import type { SyntaxFailure, SyntaxRule } from "./syntax-failure";
import {
  CLOSER_BY_OPENER,
  OPENER_BY_CLOSER,
  diagnoseUnclosedBracket,
  diagnoseUnclosedRow,
  scanBrackets,
} from "./unclosed-brackets";

const ARGUMENTLESS_NAMES = (
  "print input lower upper title capitalize strip split isdigit isalpha keys values items sort " +
  "reverse pop clear copy read readline readlines close"
).split(" ");

/**
 * The edit that removes the stray closer. There is none if the closer could end a group or follow an
 * unknown name, since it is then the opening bracket that is missing.
 */
function removeStrayCloser(failure: SyntaxFailure): TextEdit[] | undefined {
  const { source, masked, statement, from } = failure;
  const before = masked.slice(statement.from, from);
  const name = /[A-Za-z_]\w*$/.exec(before)?.[0];
  const isLast = /^[)\]}]*:?$/.test(masked.slice(from + 1, statement.to));
  const isExtra =
    /[)\]}]$/.test(before) ||
    (isLast && (!name || /^(True|False|None)$/.test(name) || isNameBound(failure, name)));
  return isExtra && !/^def [^(]*$/.test(before)
    ? [replaceRange({ source, from, to: from + 1 }, "")]
    : undefined;
}

function diagnoseMismatchedBracket(failure: SyntaxFailure): Diagnosis[] {
  const { source, masked, from } = failure;
  const [, closer = "", opener = ""] =
    /closing parenthesis '(.)' does not match opening parenthesis '(.)'/.exec(failure.message) ??
    [];
  const expected = CLOSER_BY_OPENER[opener];
  if (!expected) {
    return [];
  }
  const openOffset = scanBrackets(masked).openOffsets.at(-1) ?? from;
  const mismatch = {
    cause: "mismatched-bracket",
    text: `This opens with ‹${opener}› but closes with ‹${closer}›. Brackets come in matching pairs, so ‹${opener}› needs ‹${expected}›.`,
  };
  const unclosed = {
    cause: "unclosed-inner-bracket",
    text: `The bracket ‹${opener}› is still open when Python reaches ‹${closer}›. Close it first with ‹${expected}›.`,
  };
  const innerItem = /^.(?:[\w.]+|"[^"]*"|'[^']*')(?=\s*[,+*/<>=])/.exec(
    masked.slice(openOffset, from),
  )?.[0];
  const isSubscript = opener === "[" && /[\w\])]/.test(masked[openOffset - 1] ?? "");
  const closingOffset =
    isSubscript && innerItem && !/^\s*\+\s*\d/.test(masked.slice(openOffset + innerItem.length))
      ? openOffset + innerItem.length
      : from;
  const isOpenerClosedLater = masked.split(opener).length <= masked.split(expected).length;
  const stray = { source, from, to: from + 1 };
  return [
    ...(isOpenerClosedLater
      ? []
      : [
          { ...mismatch, edits: [replaceRange(stray, expected)] },
          { ...unclosed, edits: [insertAt(source, closingOffset, expected)] },
        ]),
    {
      cause: "extra-bracket",
      text: `This ‹${closer}› has no opening bracket to match. Remove it, or add the opening bracket.`,
      edits: removeStrayCloser(failure),
    },
    mismatch,
  ];
}

/** Restores the bracket of a call such as `print"hi")`, `printtotal)` or `word.upper)`. */
function insertCallOpener(failure: SyntaxFailure): string {
  const ownNames = [...failure.masked.matchAll(/\b(?:def|class) (\w+)[(:]/g)].map(
    ([, name]) => name,
  );
  const callable = [
    "print",
    "input",
    "range",
    "len",
    "int",
    "str",
    "float",
    "round",
    "sum",
    "sorted",
    "max",
    "min",
    "append",
    ...ownNames,
  ];
  const pattern = new RegExp(String.raw`\b(${callable.join("|")}) ?(?=(\w+))`, "g");
  const { code } = failure.statement;
  const glued = [...code.matchAll(pattern)].find(
    ({ 0: start, 2: rest = "" }) =>
      !isNameBound(failure, start + rest) &&
      (isNameBound(failure, rest) || callable.includes(rest) || /^(\d|f$)/.test(rest)),
  );
  if (glued) {
    return `${code.slice(0, glued.index)}${glued[1]}(${code.slice(glued.index + glued[0].length)}`;
  }
  const calledNames = [...failure.masked.matchAll(/\b\w+(?=\(\))/g)].map(([name]) => name);
  const argumentless = [...ARGUMENTLESS_NAMES, ...calledNames, ...ownNames].join("|");
  const nameBeforeArguments = new RegExp(
    String.raw`\b(?!(?:in|if|or|and|else|return)\b)(\w{3,}) ?(?=["'])|\b(${argumentless})(?=\))`,
  );
  return code.replace(nameBeforeArguments, "$1$2(");
}

function diagnoseUnmatchedBracket(failure: SyntaxFailure): Diagnosis[] {
  const { statement } = failure;
  const removal = removeStrayCloser(failure);
  const closer = /^unmatched '(.)'/.exec(failure.message)?.[1];
  const opener = OPENER_BY_CLOSER[closer ?? ""];
  if (!opener) {
    return [];
  }
  const missingOpener = {
    cause: "missing-opening-bracket",
    text: `This line has a closing ‹${closer}› but no opening ‹${opener}› to go with it. Add the opening bracket.`,
  };
  const extraCloser = {
    cause: "extra-bracket",
    text: `This line has one closing bracket ‹${closer}› too many: it has no opening ‹${opener}› to match. Remove it.`,
  };
  const rewrites =
    opener === "("
      ? [
          insertCallOpener(failure),
          statement.code.replace(/= (?=[^()]*[-+,][^()]*\)(?: ?[*/]|(?<=,[^()]*\))$))/, "= ("),
        ]
      : [statement.code.replace(/= ?(?=[^[\]{}]*[,:][^[\]{}]*[\]}]$)/, `$&${opener}`)];
  return [
    ...rewrites.map((code) => ({
      ...missingOpener,
      edits: [rewriteCode(failure, statement, code)],
    })),
    ...(removal ? [{ ...extraCloser, edits: removal }] : []),
    {
      ...extraCloser,
      text: `The closing ‹${closer}› on this line has no opening ‹${opener}›. Add the opening bracket, or remove this one.`,
    },
  ];
}

export const BRACKET_RULES: SyntaxRule[] = [
  diagnoseUnclosedRow,
  diagnoseUnclosedBracket,
  diagnoseMismatchedBracket,
  diagnoseUnmatchedBracket,
  createRewriteRule({
    cause: "dictionary-brackets",
    pattern: /= [[(](\s*(?:"[^"]*"|'[^']*')\s*:[^]*)[\])]$/,
    replacement: "= {$1}",
    text: "Pairs of ‹key: value› make a dictionary, and a dictionary goes between curly braces: ‹{› and ‹}›.",
  }),
  createRewriteRule({
    cause: "slice-brackets",
    pattern: buildPattern`\b(?!input|print)(${NAME})\(([-\w ]*:[-\w :]*)\)`,
    replacement: "$1[$2]",
    text: (_, name, slice) => `A slice uses square brackets, not round ones: ‹${name}[${slice}]›.`,
  }),
  createRewriteRule({
    cause: "call-braces",
    pattern: /\b(print|input|range|len|int|str|float)\{([^{}]*)\}/g,
    replacement: "$1($2)",
    text: (_, name) => `Call ‹${name}› with round brackets, not curly braces: ‹${name}(…)›.`,
  }),
  createRewriteRule({
    cause: "index-braces",
    pattern: buildPattern`(${NAME})\{([^{}:,]+)\}`,
    replacement: "$1[$2]",
    text: (_, name, key) =>
      `To look something up, use square brackets, also for a dictionary: ‹${name}[${key}]›.`,
  }),
  createRewriteRule({
    cause: "call-without-brackets",
    pattern:
      /\b(input|range|len|int|str|float|append|sum|max|min|sorted) +(?!in\b|if\b|and\b|or\b)(f?"[^"]*"|f?'[^']*'|\w[\w., ]*(?:\([^()]*\))?)(?=[:)]|$)/,
    replacement: "$1($2)",
    text: (_, name) =>
      `‹${name}› is a function, so its value goes inside round brackets: ‹${name}(…)›.`,
  }),
];
