import type { Diagnosis } from "@/explanations/diagnosis";
import {
  getLineRange,
  getLineText,
  getRangeText,
  replaceRange,
} from "@/explanations/source/source-file";
import type { TextEdit } from "@/explanations/source/source-file";
import { createRewriteRule } from "./syntax-failure";
import type { SyntaxFailure, SyntaxRule } from "./syntax-failure";

const ASCII_BY_SYMBOL: Record<string, string> = {
  "×": "*",
  "·": "*",
  "∗": "*",
  "÷": "/",
  "−": "-",
  "–": "-",
  "—": "-",
  "‐": "-",
  "‑": "-",
  "≤": "<=",
  "≥": ">=",
  "≠": "!=",
  "²": "**2",
  "³": "**3",
  "…": "...",
  "。": ".",
  "、": ",",
  "→": "->",
};
const INVISIBLE_CHARACTER = /[\u00A0\u00AD\u2000-\u200F\u202A-\u202F\u2060\u3000\uFEFF]/g;
const LOOKALIKE_SYMBOL = new RegExp(
  `[${Object.keys(ASCII_BY_SYMBOL).join("")}\\uFF01-\\uFF5E]`,
  "g",
);
/** A comment, a string with straight quotes, or a string with a curly quote at either end. */
const QUOTED_TEXT =
  /#.*|"(?:\\.|[^"\\])*"(?![\w“”])|'(?:\\.|[^'\\])*'(?!\w)|["“”„«]([^"“”»]*)["“”»]|['‘’]((?:[^'‘’]|\b['’](?=\w))*)['‘’]/g;

function replaceInCode(
  { source, masked }: SyntaxFailure,
  pattern: RegExp,
  getReplacement: (match: string) => string,
): TextEdit[] {
  return [...masked.matchAll(pattern)].map(({ 0: match, index }) =>
    replaceRange({ source, from: index, to: index + match.length }, getReplacement(match)),
  );
}

function straightenQuotes(token: string, doubleQuoted?: string, singleQuoted?: string): string {
  if (singleQuoted !== undefined) {
    return singleQuoted.includes("'") ? `"${singleQuoted}"` : `'${singleQuoted}'`;
  }
  return doubleQuoted === undefined ? token : `"${doubleQuoted}"`;
}

function diagnoseCurlyQuotes({ source, errorLine, message }: SyntaxFailure): Diagnosis[] {
  const text = getLineText(source, errorLine.line);
  const quote = /[“”„‘’«»]/.exec(text)?.[0];
  if (!quote || !/invalid character '[“”„‘’«»]|unterminated/.test(message)) {
    return [];
  }
  const range = { ...errorLine, to: errorLine.from - errorLine.indent.length + text.length };
  const code = getRangeText(range);
  const diagnosis = {
    cause: "curly-quotes",
    text: `This line has a curly quote, ‹${quote}›. Phone keyboards and documents add them, but Python only understands straight quotes: ‹"› or ‹'›.`,
  };
  return [
    { ...diagnosis, edits: [replaceRange(range, code.replace(QUOTED_TEXT, straightenQuotes))] },
    { ...diagnosis, edits: [replaceRange(range, code.replace(/[“”]/g, '"'))] },
    ...(message.startsWith("invalid character") ? [diagnosis] : []),
  ];
}

function diagnoseInvisibleCharacter(failure: SyntaxFailure): Diagnosis | undefined {
  if (!failure.message.includes("non-printable character")) {
    return undefined;
  }
  return {
    cause: "invisible-character",
    text: "This line has an invisible character that isn't an ordinary space. It usually comes from copying code off a web page. Replace it with a normal space, or retype the line.",
    edits: replaceInCode(failure, INVISIBLE_CHARACTER, (character) =>
      /[\u00A0\u2000-\u200A\u202F\u3000]/.test(character) ? " " : "",
    ),
  };
}

function toAscii(symbol: string): string {
  return ASCII_BY_SYMBOL[symbol] ?? symbol.normalize("NFKC");
}

function diagnoseInvalidCharacter(failure: SyntaxFailure): Diagnosis[] {
  const symbol = /invalid character '(.+?)'/.exec(failure.message)?.[1];
  if (!symbol) {
    return [];
  }
  if (symbol.search(LOOKALIKE_SYMBOL) === -1) {
    const text = `The character ‹${symbol}› isn't part of Python. If it belongs to some text, put that text in quotes. Otherwise delete it.`;
    return [{ cause: "invalid-character", text }];
  }
  const diagnosis = {
    cause: "lookalike-symbol",
    text: `Python doesn't understand the symbol ‹${symbol}›. Type the plain keyboard version, ‹${toAscii(symbol)}›, instead.`,
  };
  return [{ ...diagnosis, edits: replaceInCode(failure, LOOKALIKE_SYMBOL, toAscii) }, diagnosis];
}

function diagnoseShellPrompt({ errorLine, lines }: SyntaxFailure): Diagnosis | undefined {
  if (!errorLine.code.startsWith(">>>")) {
    return undefined;
  }
  return {
    cause: "shell-prompt",
    text: "‹>>>› is the prompt that tutorials show in front of Python code. It isn't part of the code, so remove it.",
    edits: lines.flatMap((line) => {
      const prompt = /^(?:>>>|\.\.\.(?= )) ?/.exec(line.code)?.[0];
      return prompt ? [replaceRange({ ...line, to: line.from + prompt.length }, "")] : [];
    }),
  };
}

function diagnoseCodeFence({ source, errorLine, lines }: SyntaxFailure): Diagnosis | undefined {
  if (!errorLine.code.startsWith("```")) {
    return undefined;
  }
  return {
    cause: "code-fence",
    text: "Lines of ‹```› mark where code starts and ends in a chat or on a web page. They aren't Python, so remove them.",
    edits: lines
      .filter(({ code }) => code.startsWith("```"))
      .map(({ line }) => replaceRange(getLineRange(source, line, line), "")),
  };
}

function diagnoseLineNumbers({ lines }: SyntaxFailure): Diagnosis | undefined {
  const codeLines = lines.filter((line) => line.code !== "");
  if (codeLines.length < 2 || !codeLines.every((line) => /^\d+[.:)]?(\s|$)/.test(line.code))) {
    return undefined;
  }
  const gap = /^\d+[.:)]?(\s*)/.exec(codeLines[0]?.code ?? "")?.[1] ?? "";
  const prefix = new RegExp(String.raw`^\d+[.:)]?\s{0,${gap.length}}`);
  return {
    cause: "pasted-line-numbers",
    text: "Every line starts with a number. These line numbers were copied along with the code and aren't part of it, so remove them.",
    edits: codeLines.map((line) => {
      const to = line.from + (prefix.exec(line.code)?.[0].length ?? 0);
      return replaceRange({ ...line, from: line.from - line.indent.length, to }, "");
    }),
  };
}

function diagnoseTerminalCommand({ errorLine }: SyntaxFailure): Diagnosis | undefined {
  const command = /^[$!%]? ?(pip3?|python3?|py) +[\w-]/.exec(errorLine.code)?.[1];
  if (!command) {
    return undefined;
  }
  return {
    cause: "terminal-command",
    text: `‹${command}› is a command for a computer's terminal, not Python code, so delete this line. Here you start a program with Run, and the standard library is already installed.`,
  };
}

export const PASTED_TEXT_RULES: SyntaxRule[] = [
  diagnoseCurlyQuotes,
  diagnoseInvisibleCharacter,
  diagnoseShellPrompt,
  diagnoseCodeFence,
  diagnoseLineNumbers,
  diagnoseTerminalCommand,
  createRewriteRule({
    cause: "backtick-quotes",
    pattern: /[`´]([^`´]*)[`´]/g,
    replacement: (_, content) =>
      content.includes("${") ? `f"${content.replaceAll("${", "{")}"` : `"${content}"`,
    text: "Backticks aren't quotes in Python. Put text between straight quotes: ‹\"› or ‹'›.",
  }),
  createRewriteRule({
    cause: "unit-in-number",
    pattern: /[$£€¥](?=\d)|(?<=\d)[$£€°][CF]?/g,
    replacement: "",
    text: (symbol) =>
      `A number in Python is only digits, so it can't include ‹${symbol}›. Leave the symbol out here, and add it as text when you print.`,
  }),
  diagnoseInvalidCharacter,
];
