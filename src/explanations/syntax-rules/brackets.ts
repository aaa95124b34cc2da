import type { Diagnosis } from "@/explanations/diagnosis";
import type { CodeLine } from "@/explanations/source/masked-code";
import { getLineNumber, insertAt, replaceRange } from "@/explanations/source/source-file";
import {
  BLOCK_KEYWORD,
  NAME,
  buildPattern,
  createRewriteRule,
  isNameBound,
  rewriteCode,
} from "./syntax-failure";
import type { SyntaxFailure, SyntaxRule } from "./syntax-failure";

const CLOSER_BY_OPENER: Record<string, string> = { "(": ")", "[": "]", "{": "}" };
const OPENER_BY_CLOSER: Record<string, string> = { ")": "(", "]": "[", "}": "{" };
/** Functions of one argument, whose bracket closes before a comma or a join with more text. */
const UNARY_CALL = /\b(?:str|len|int|float|abs|sum|type)$/;

interface BracketScan {
  /** Offsets of the brackets still open at the first stray closer, or at the end of the file. */
  openOffsets: number[];
  strayOffset?: number;
}

function scanBrackets(masked: string): BracketScan {
  const openOffsets: number[] = [];
  for (const { 0: bracket, index } of masked.matchAll(/[()[\]{}]/g)) {
    if (bracket in CLOSER_BY_OPENER) {
      openOffsets.push(index);
    } else if (masked[openOffsets.at(-1) ?? -1] === OPENER_BY_CLOSER[bracket]) {
      openOffsets.pop();
    } else {
      return { openOffsets, strayOffset: index };
    }
  }
  return { openOffsets };
}

/** The last line of the statement that an unclosed bracket on `first` was meant to end with. */
function findLastLine({ lines }: SyntaxFailure, first: CodeLine): CodeLine {
  let last = first;
  for (const line of lines.slice(first.line).filter(({ code }) => code !== "")) {
    const isDeeper = line.indent.length > first.indent.length;
    const continuesExpression = /[,([{+]$/.test(last.code) || /^[)\]}+.]|^f?["']/.test(line.code);
    if (
      last.code.endsWith(":") ||
      !continuesExpression ||
      (!isDeeper && !/^[)\]}"'\d]/.test(line.code))
    ) {
      break;
    }
    last = line;
  }
  return last;
}

/** Where an inner call such as `str(age` should close, when a later bracket was taken for its own. */
function findInnerEnds(code: string, isCondition: boolean): number[] {
  const operand = String.raw`(?:[\w.]+(?:\[[^\]]*\]|\([^()]*\))*|f?"[^"]*"|f?'[^']*')`;
  const calls = code.matchAll(
    new RegExp(
      String.raw`(\w+)\((?=(${operand}(?: ?[-+*/] ?[\w.]+(?![\w("']))*?)(\s*(?:\+\s*f?["']|,|[<>]|[=!]=|\/|\.(?:lower|upper|strip|split)\()))`,
      "g",
    ),
  );
  return [...calls]
    .filter(({ 1: name = "", 3: next = "" }) =>
      UNARY_CALL.test(name)
        ? name !== "str" || !next.includes("/")
        : (isCondition && /[<>=]/.test(next)) || (name === "input" && next.includes(".")),
    )
    .filter(({ 1: name = "", 3: next = "" }) => !next.includes("/") || /len|sum/.test(name))
    .map(({ index, 0: call, 2: argument = "" }) => index + call.length + argument.length);
}

function diagnoseUnclosedBracket(failure: SyntaxFailure): Diagnosis[] {
  const { source, masked, lines, errorLine } = failure;
  const { openOffsets, strayOffset } = scanBrackets(masked);
  const innermostOffset = openOffsets.at(-1) ?? -1;
  const first = lines[getLineNumber(source, innermostOffset) - 1];
  const isStrayOnLaterLine =
    strayOffset === undefined || (first && strayOffset > findLastLine(failure, first).to);
  if (
    innermostOffset === -1 ||
    !first ||
    first.line > errorLine.line ||
    !isStrayOnLaterLine ||
    failure.message.startsWith("unterminated")
  ) {
    return [];
  }
  const last = findLastLine(failure, first);
  const opener = masked[innermostOffset] ?? "(";
  const closers = openOffsets
    .filter((offset) => offset >= first.from)
    .map((offset) => CLOSER_BY_OPENER[masked[offset] ?? ""])
    .reverse()
    .join("");
  const isHeader = BLOCK_KEYWORD.test(first.code);
  const diagnosis = {
    cause: "unclosed-bracket",
    text: `The ${opener === "(" ? "round bracket (parenthesis)" : "bracket"} ‹${opener}› on line ${first.line} is never closed, so Python reads the lines after it as part of this one. Add the missing closing ‹${CLOSER_BY_OPENER[opener]}›.`,
    location: first,
  };
  const operatorIndex = (
    opener === "["
      ? /(?<=\w\[[^=<>\]]*?)\s*(?:[-+*/!]?=|[<>])|(?<=\w\[-?\d+)(?= [-+*/] \D)/
      : /(?<=^with .*) as /
  ).exec(first.code)?.index;
  const innerEnds =
    opener === "(" && !first.code.startsWith("def ") ? findInnerEnds(first.code, isHeader) : [];
  const isBlockLayout = last !== first && /[([{]$/.test(first.code) && !/^[)\]}]/.test(last.code);
  const lastLineEnd = source.content.indexOf("\n", last.to);
  const edits = [
    ...[...innerEnds, ...(operatorIndex ? [operatorIndex] : [])].map((index) =>
      insertAt(source, first.from + index, closers),
    ),
    ...(isBlockLayout && lastLineEnd !== -1
      ? [insertAt(source, lastLineEnd, `\n${first.indent}${closers}`)]
      : []),
    insertAt(source, last.to - (/[:;]$/.test(last.code) ? 1 : 0), closers),
  ];
  return [
    ...edits.map((edit) => ({ ...diagnosis, edits: [edit] })),
    ...(/never closed/.test(failure.message) ? [diagnosis] : []),
  ];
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
  const stray = { source, from, to: from + 1 };
  return [
    { ...mismatch, edits: [replaceRange(stray, expected)] },
    { ...unclosed, edits: [insertAt(source, closingOffset, expected)] },
    {
      cause: "extra-bracket",
      text: `This ‹${closer}› has no opening bracket to match. Remove it.`,
      edits: [replaceRange(stray, "")],
    },
    mismatch,
  ];
}

/** Restores the bracket of a call such as `print"hi")`, `printtotal)` or `word.upper)`. */
function insertCallOpener(failure: SyntaxFailure): string {
  const ownNames = [...failure.masked.matchAll(/\bdef (\w+)\(/g)].map(([, name]) => name);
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
  return code.replace(
    /\b(?!(?:in|if|or|and|else|return)\b)(\w{3,}) ?(?=["'])|(\.[a-z]+|^def \w+|^\w+)(?=\):?$)/,
    "$1$2(",
  );
}

function diagnoseUnmatchedBracket(failure: SyntaxFailure): Diagnosis[] {
  const { source, statement, from } = failure;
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
    { ...extraCloser, edits: [replaceRange({ source, from, to: from + 1 }, "")] },
    {
      ...extraCloser,
      text: `The closing ‹${closer}› on this line has no opening ‹${opener}›. Add the opening bracket, or remove this one.`,
    },
  ];
}

export const BRACKET_RULES: SyntaxRule[] = [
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
    cause: "call-without-brackets",
    pattern:
      /\b(input|range|len|int|str|float|append|sum|max|min|sorted) +(?!in\b|if\b|and\b|or\b)(f?"[^"]*"|f?'[^']*'|\w[\w., ]*(?:\([^()]*\))?)(?=[:)]|$)/,
    replacement: "$1($2)",
    text: (_, name) =>
      `‹${name}› is a function, so its value goes inside round brackets: ‹${name}(…)›.`,
  }),
];
