import type { Diagnosis } from "@/explanations/diagnosis";
import {
  getLineRange,
  getLineText,
  getRangeText,
  replaceRange,
} from "@/explanations/source/source-file";
import { BLOCK_KEYWORD, NAME, TARGET, buildPattern, createRewriteRule } from "./syntax-failure";
import type { SyntaxFailure, SyntaxRule } from "./syntax-failure";

function diagnoseSlashComment({ source, errorLine }: SyntaxFailure): Diagnosis[] {
  const range = getLineRange(source, errorLine.line, errorLine.line);
  const marker = /^(?:\/\/|--(?= )|<!--)|(?<=\s)\/\/(?= ?[A-Za-z]+ [A-Za-z])/.exec(errorLine.code);
  const blockStart = source.content.lastIndexOf("/*", range.to - 1);
  const blockEnd = source.content.indexOf("*/", blockStart) + 2;
  if (marker) {
    const from = errorLine.from + marker.index;
    return [
      {
        cause: "foreign-comment",
        text: `Comments in Python start with ‹#›, not ‹${marker[0]}›.`,
        edits: [replaceRange({ source, from, to: from + marker[0].length }, "#")],
      },
    ];
  }
  if (blockStart === -1 || blockEnd <= range.from) {
    return [];
  }
  const block = { source, from: blockStart, to: blockEnd };
  const comment = getRangeText(block).slice(2, -2).trim();
  return [
    {
      cause: "block-comment",
      text: "Python has no ‹/* */› comments. Start each line of a comment with ‹#›.",
      edits: [replaceRange(block, comment.replace(/^[ \t*]*/gm, "# "))],
    },
  ];
}

function diagnoseBraceBlocks(failure: SyntaxFailure): Diagnosis[] {
  const { source, lines, errorLine } = failure;
  const openBraces: boolean[] = [];
  const edits = lines.flatMap((line) => {
    const closesBlock = line.code.startsWith("}") && openBraces.at(-1) === true;
    const code = closesBlock ? line.code.replace(/^\}\s*/, "") : line.code;
    const opensBlock =
      code.endsWith("{") && (BLOCK_KEYWORD.test(code) || code.startsWith("function "));
    for (const { 0: brace, index } of line.code.matchAll(/[{}]/g)) {
      if (brace === "}") {
        openBraces.pop();
      } else {
        openBraces.push(opensBlock && index === line.code.length - 1);
      }
    }
    if (closesBlock && /^;?$/.test(code)) {
      return [replaceRange(getLineRange(source, line.line, line.line), "")];
    }
    const header = opensBlock ? code.replace(/:?\s*\{$/, ":") : code;
    return opensBlock || closesBlock ? [replaceRange(line, failure.unmask(header))] : [];
  });
  if (!edits.some((edit) => edit.from <= errorLine.to)) {
    return [];
  }
  const text =
    "Python doesn't put ‹{› and ‹}› around a block. End the first line with a colon ‹:› and indent the lines that belong to it.";
  return [{ cause: "brace-block", text, edits }];
}

function diagnosePrintStatement(failure: SyntaxFailure): Diagnosis | undefined {
  const { statement } = failure;
  const match = /(?<=^|: )print(?:\s+(?![\s=])|(?=["']))([^]+?)(,?);?$/.exec(statement.code);
  if (!match?.[1] || /^\([^]*\)$|^[^(]*\)$/.test(match[1])) {
    return undefined;
  }
  const ending = match[2] ? ', end=" "' : "";
  const range = { ...statement, from: statement.from + match.index };
  return {
    cause: "print-statement",
    text: "‹print› is a function, so what it prints goes inside round brackets, called parentheses: ‹print(…)›. Leaving them out only worked in the old Python 2.",
    edits: [replaceRange(range, `print(${failure.unmask(match[1])}${ending})`)],
  };
}

function diagnoseSwitch({ source, errorLine }: SyntaxFailure): Diagnosis | undefined {
  if (!/^\s*switch\b(?!\s*=)/.test(getLineText(source, errorLine.line))) {
    return undefined;
  }
  return {
    cause: "switch-statement",
    text: "Python has no ‹switch›. Use ‹match› with ‹case› lines and ‹case _:› for the default, or use ‹if› and ‹elif›.",
  };
}

function diagnoseDoWhile({ errorLine }: SyntaxFailure): Diagnosis | undefined {
  const keyword = /^(do|repeat|until|loop)\b(?!\s*[=(.])/.exec(errorLine.code)?.[1];
  if (!keyword) {
    return undefined;
  }
  return {
    cause: "do-while-loop",
    text: `Python has no ‹${keyword}› loop. Write ‹while True:› and leave it with ‹break›, or repeat a set number of times with ‹for i in range(…):›.`,
  };
}

function formatRange(start: string, end: string, isInclusive: boolean): string {
  const inclusiveEnd = /^\d+$/.test(end) ? String(Number(end) + 1) : `${end} + 1`;
  return `range(${start === "0" ? "" : `${start}, `}${isInclusive ? inclusiveEnd : end})`;
}

export const OTHER_LANGUAGE_RULES: SyntaxRule[] = [
  diagnoseSlashComment,
  diagnosePrintStatement,
  diagnoseBraceBlocks,
  createRewriteRule({
    cause: "else-if",
    pattern: /^(?:else\s+if|elseif|elsif|else:\s*if|elif\s+if)\b/i,
    replacement: "elif",
    text: (words) => `In Python, ‹${words}› is written as one short word: ‹elif›.`,
  }),
  createRewriteRule({
    cause: "symbolic-logic-operator",
    pattern: /\s*(&&|\|\|)\s*/g,
    replacement: (_, operator) => (operator === "&&" ? " and " : " or "),
    text: (_, operator) =>
      `Python joins conditions with words. Write ‹${operator === "&&" ? "and" : "or"}› instead of ‹${operator}›.`,
  }),
  createRewriteRule({
    cause: "exclamation-not",
    pattern: /(?<=^|[\s(])!(?![=\s])/g,
    replacement: "not ",
    text: "Python doesn't use ‹!› for the opposite of a condition. Write the word ‹not› instead.",
  }),
  createRewriteRule({
    cause: "increment-operator",
    pattern: buildPattern`(?<=^|: )(${TARGET})\s*(\+\+|--);?$`,
    replacement: (_, target, operator) => `${target} ${operator[0]}= 1`,
    text: (_, target, operator) =>
      `Python has no ‹${operator}›. To ${operator === "++" ? "add" : "subtract"} 1, write ‹${target} ${operator[0]}= 1›.`,
  }),
  createRewriteRule({
    cause: "variable-declaration",
    pattern: buildPattern`^(var|let|const|val|dim|int|float|double|str|[Ss]tring|bool|boolean|char|long|list|set)\s+(${NAME})(?=\s*=[^=])`,
    replacement: "$2",
    text: (_, keyword, name) =>
      `Python doesn't need ‹${keyword}› in front of a new variable. Giving ‹${name}› a value is enough to create it.`,
  }),
  createRewriteRule({
    cause: "foreign-function-keyword",
    pattern: buildPattern`^(function|func|fun|fn|define|void|sub)\s+(${NAME}\s*\(.*\))\s*:?$`,
    replacement: "def $2:",
    text: (_, keyword) => `A function in Python starts with ‹def›, not ‹${keyword}›.`,
  }),
  createRewriteRule({
    cause: "c-style-for",
    pattern: buildPattern`^for\s*\(?\s*(?:(?:int|let|var) )?(${NAME})\s*=\s*([^;]+);\s*\1\s*(<=?)\s*([^;]+);\s*(?:\1\+\+|\+\+\1|\1\s*\+=\s*1)\s*\)?\s*:?$`,
    replacement: (_, name, start, operator, end) =>
      `for ${name} in ${formatRange(start, end, operator === "<=")}:`,
    text: (_, name) =>
      `Python's ‹for› loop has no start, test and step parts. To count, write ‹for ${name} in range(…):›.`,
  }),
  createRewriteRule({
    cause: "for-to-loop",
    pattern: buildPattern`^for (${NAME})\s*(?:=|in|from)\s*(\S+?)(?: to |\.\.\.?)([^:]+):?$`,
    replacement: (_, name, start, end) => `for ${name} in ${formatRange(start, end, true)}:`,
    text: "To count in Python, use ‹range›. It stops just before its last number, so give it one more than the end that you want.",
  }),
  createRewriteRule({
    cause: "foreach-loop",
    pattern: buildPattern`^(?:foreach|for each|for)\s*(?:\(\s*(${NAME}) (?:in|of|:) (.+)\)|\s(${NAME}) (?:in|of) (.+?))\s*:$`,
    replacement: "for $1$3 in $2$4:",
    text: "A loop over items is written ‹for item in items:›, with just the words ‹for› and ‹in› and no brackets around them.",
  }),
  createRewriteRule({
    cause: "typed-loop-variable",
    pattern: /^for (?:int|str|float|var|let) (?=\w+ in )/,
    replacement: "for ",
    text: "A loop's variable needs no type in front of it. Its name is enough.",
  }),
  createRewriteRule({
    cause: "default-case",
    pattern: /^default:/,
    replacement: "case _:",
    text: "In a ‹match›, the case for everything else is written ‹case _:›.",
  }),
  createRewriteRule({
    cause: "new-keyword",
    pattern: /\bnew\s+(?=[A-Z]\w*\()/g,
    replacement: "",
    text: "Python has no ‹new›. To make an object, call its class by name.",
  }),
  createRewriteRule({
    cause: "catch-keyword",
    pattern: /^catch\b/,
    replacement: "except",
    text: "Python handles errors with ‹except›, not ‹catch›.",
  }),
  createRewriteRule({
    cause: "throw-keyword",
    pattern: /^throw\s+(?:new\s+)?/,
    replacement: "raise ",
    text: "Python reports an error with ‹raise›, not ‹throw›.",
  }),
  createRewriteRule({
    cause: "then-keyword",
    pattern: /^((?:if|elif|while|for)\b.*?)\s+(then|do):?$/,
    replacement: "$1:",
    text: (_, __, word) => `Python doesn't use ‹${word}›. End the line with a colon ‹:› instead.`,
  }),
  createRewriteRule({
    cause: "question-mark-conditional",
    pattern: /^(.*?[^=!<>]=\s*(?!=)|return |print\((?=.*\)$))(.+?)\s*\?\s*(.+?)\s*:\s*(.+)$/,
    replacement: "$1$3 if $2 else $4",
    text: "Python has no ‹? :›. To choose between two values, write ‹first if condition else second›.",
  }),
  createRewriteRule({
    cause: "dollar-variable",
    pattern: buildPattern`\$(${NAME})`,
    replacement: "$1",
    text: (_, name) => `Names in Python can't contain ‹$›. Write just ‹${name}›.`,
  }),
  createRewriteRule({
    cause: "extends-keyword",
    pattern: buildPattern`^class (${NAME}) (?:extends|inherits) (${NAME})\s*:?$`,
    replacement: "class $1($2):",
    text: (_, name, base) =>
      `To build on another class, put it in brackets: ‹class ${name}(${base}):›.`,
  }),
  createRewriteRule({
    cause: "python2-raise",
    pattern: /^(raise [\w.]+),?\s+(f?["'].*)$/,
    replacement: "$1($2)",
    text: 'An error\'s message goes in round brackets after its name, like ‹raise ValueError("…")›.',
  }),
  createRewriteRule({
    cause: "reversed-import",
    pattern: /^import (.+) from ([\w.]+)$/,
    replacement: "from $2 import $1",
    text: (_, names, module) =>
      `In Python the module comes first: ‹from ${module} import ${names}›.`,
  }),
  createRewriteRule({
    cause: "foreign-print",
    pattern: /^(echo|puts|say|display|output|cout\s*<<)\s+(["'].*?);?$/,
    replacement: "print($2)",
    text: (_, word) => `Python has no ‹${word}›. Show text with ‹print(…)›.`,
  }),
  diagnoseSwitch,
  diagnoseDoWhile,
];
