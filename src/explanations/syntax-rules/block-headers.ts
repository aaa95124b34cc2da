import type { Diagnosis } from "@/explanations/diagnosis";
import { insertAt, replaceRange } from "@/explanations/source/source-file";
import { KEYWORDS, differsOnlyInCase, findSimilarWords } from "@/explanations/spelling";
import {
  BLOCK_KEYWORD,
  NAME,
  buildPattern,
  createRewriteRule,
  isNameBound,
  rewriteCode,
  takeLinesBelow,
} from "./syntax-failure";
import type { SyntaxFailure, SyntaxRule } from "./syntax-failure";
import { getBlock } from "./blocks";

const SHORT_KEYWORD_TYPOS: Record<string, string> = {
  fi: "if",
  ni: "in",
  fo: "for",
  of: "if",
  is: "if",
  it: "if",
  on: "in",
  far: "for",
};

function diagnoseMissingColon(failure: SyntaxFailure): Diagnosis[] {
  const { source, statement } = failure;
  const keyword = BLOCK_KEYWORD.exec(statement.code)?.[1];
  if (!keyword || statement.code.endsWith(":")) {
    return [];
  }
  const wrongEnding = /[;.,]$/.exec(statement.code)?.[0];
  if (wrongEnding) {
    const text = `This ‹${keyword}› line ends with ‹${wrongEnding}›, but it needs a colon ‹:› to start its block.`;
    return [
      {
        cause: "wrong-colon",
        text,
        edits: [replaceRange({ ...statement, from: statement.to - 1 }, ":")],
      },
    ];
  }
  const diagnosis = {
    cause: "missing-colon",
    text: `This ‹${keyword}› line needs a colon ‹:› at the end. The colon tells Python that its indented block comes next.`,
  };
  const oneLiner = statement.code.replace(/(?<!:) (?=print\(|return\b|break$|continue$)/, ": ");
  return [
    { ...diagnosis, edits: [insertAt(source, statement.to, ":")] },
    { ...diagnosis, edits: [rewriteCode(failure, statement, oneLiner)] },
  ];
}

function diagnoseMisspelledKeyword(failure: SyntaxFailure): Diagnosis[] {
  const { source, statement } = failure;
  const words = [...statement.code.matchAll(buildPattern`(?<![\w.])${NAME}(?![\w.]|\s*=[^=])`)];
  return words.flatMap(({ 0: word, index }) => {
    if (KEYWORDS.includes(word) || (index > 0 && isNameBound(failure, word))) {
      return [];
    }
    const shortKeyword = Object.hasOwn(SHORT_KEYWORD_TYPOS, word)
      ? [SHORT_KEYWORD_TYPOS[word] ?? ""]
      : [];
    const range = {
      source,
      from: statement.from + index,
      to: statement.from + index + word.length,
    };
    const isOperatorPosition = /[\w)\]"'] $/.test(statement.code.slice(0, index));
    const keywords = [...findSimilarWords(word, KEYWORDS), ...shortKeyword].filter(
      (keyword) =>
        index === 0 ||
        (isOperatorPosition &&
          /^(and|or|not|in|is|import|as|else|if|for)$/.test(keyword) &&
          (differsOnlyInCase(word, keyword) || !/^print\([^"']*$/.test(statement.code))),
    );
    return keywords.slice(0, 2).map((keyword) => {
      const sameWords = words.filter((other) => other[0] === word);
      const edits = sameWords.map((other) =>
        replaceRange(
          {
            ...range,
            from: statement.from + other.index,
            to: statement.from + other.index + word.length,
          },
          keyword,
        ),
      );
      return differsOnlyInCase(word, keyword)
        ? {
            cause: "capitalised-keyword",
            text: `Capital letters matter in Python. Write ‹${keyword}› in lower case, not ‹${word}›.`,
            edits,
          }
        : {
            cause: "misspelled-keyword",
            text: `‹${word}› looks like a typo for the Python word ‹${keyword}›.`,
            edits,
          };
    });
  });
}

function diagnoseStrayColon(failure: SyntaxFailure): Diagnosis | undefined {
  const { statement } = failure;
  const [next] = takeLinesBelow(failure, statement, () => true).filter(
    (line) => !line.isContinuation,
  );
  if (!statement.code.endsWith(":") || BLOCK_KEYWORD.test(statement.code)) {
    return undefined;
  }
  if (!next || next.indent.length <= statement.indent.length) {
    return {
      cause: "stray-colon",
      text: "This line doesn't start a block, so it shouldn't end with a colon ‹:›. Only lines such as ‹if›, ‹for› and ‹def› do.",
      edits: [replaceRange({ ...statement, from: statement.to - 1 }, "")],
    };
  }
  const testedName = /^([\w.]+).*?(?:[<>]|[=!]=)/.exec(statement.code)?.[1];
  if (testedName && !statement.code.slice(testedName.length).match(/^ \w/)) {
    const isLoop = getBlock(failure, statement).some(
      ({ code }) => code.startsWith(`${testedName} `) && /^\S+ [-+*/]*= /.test(code),
    );
    return {
      cause: "missing-if",
      text: "This line is a condition with nothing in front of it. Start it with ‹if› to test it once, or ‹while› to repeat.",
      edits: isLoop ? undefined : [insertAt(failure.source, statement.from, "if ")],
    };
  }
  const name = buildPattern`^(${NAME})\s*(?:\([^()<>]*\))?:$`.exec(statement.code)?.[1];
  const keyword = /^[A-Z]/.test(name ?? "") && next.code.startsWith("def ") ? "class" : "def";
  if (
    !name ||
    (name.startsWith("def") && failure.masked.split(name).length === 2) ||
    (keyword === "def" && !statement.code.includes("("))
  ) {
    return undefined;
  }
  return {
    cause: "missing-def",
    text: `To create ‹${name}›, start the line with the word ‹${keyword}›.`,
    edits: [insertAt(failure.source, statement.from, `${keyword} `)],
  };
}

export const BLOCK_HEADER_RULES: SyntaxRule[] = [
  diagnoseMissingColon,
  createRewriteRule({
    cause: "else-with-condition",
    pattern: /^else\b:?\s*(?=[^:\s][^]*:$)/,
    replacement: "elif ",
    text: "‹else› can't have a condition: it runs whenever nothing above it did. To test another condition, use ‹elif›.",
  }),
  createRewriteRule({
    cause: "elif-without-condition",
    pattern: /^elif\s*:/,
    replacement: "else:",
    text: "‹elif› needs a condition to test. For everything that is left over, use ‹else›.",
  }),
  diagnoseMisspelledKeyword,
  createRewriteRule({
    cause: "for-without-in",
    pattern: buildPattern`^for (?!.*\bin\b)(${NAME}(?:, ?${NAME})*)(?:\s*=\s*|\s+(?:from |on |inside )?)(?!in\b)(?=[^\s:,])`,
    replacement: "for $1 in ",
    text: (_, names) => `A ‹for› loop needs the word ‹in› after its variable: ‹for ${names} in …›.`,
  }),
  createRewriteRule({
    cause: "for-without-variable",
    pattern: /^for (?:in )?(?=range\()/,
    replacement: "for _ in ",
    text: "A ‹for› loop needs a variable and the word ‹in› before ‹range›. If you don't use the number, call the variable ‹_›.",
  }),
  createRewriteRule({
    cause: "for-with-condition",
    pattern: /^for (?=(?:(?!\bin\b).)*(?:[<>]|[=!]=)(?:(?!\bin\b).)*:$)/,
    replacement: "while ",
    text: "‹for› goes through a set of items. To repeat for as long as a condition is true, use ‹while›.",
  }),
  createRewriteRule({
    cause: "doubled-colon",
    pattern: /:\s*[:;]$/,
    replacement: ":",
    text: "This line should end with a single colon ‹:›.",
  }),
  createRewriteRule({
    cause: "early-colon",
    pattern: /^(if|elif|while|for):\s*(.+?):?$/,
    replacement: "$1 $2:",
    text: (_, keyword) =>
      `The colon ‹:› goes at the very end of the line, not straight after ‹${keyword}›.`,
  }),
  diagnoseStrayColon,
];
