import type { Diagnosis } from "@/explanations/diagnosis";
import { replaceRange } from "@/explanations/source/source-file";
import type { TextEdit } from "@/explanations/source/source-file";
import { KEYWORDS } from "@/explanations/spelling";
import { quoteCode } from "@/explanations/wording";
import {
  NAME,
  TARGET,
  buildPattern,
  createRewriteRule,
  isNameBound,
  rewriteCode,
} from "./syntax-failure";
import type { SyntaxFailure, SyntaxRule } from "./syntax-failure";

/** Renames `name` in code and in f-string placeholders, where `following` must come after it. */
function renameEverywhere(
  failure: SyntaxFailure,
  name: string,
  newName: string,
  following = "",
): TextEdit[] {
  const { source, masked } = failure;
  const pattern = new RegExp(
    String.raw`(?<!\w)${name.replace(/[^\w\u00C0-\uD7FF ]/g, "\\$&")}(?!\w)${following}`,
    "g",
  );
  return [...source.content.matchAll(pattern)]
    .filter(
      ({ index }) =>
        masked[index] === name[0] ||
        /\bf["'].*\{[^{}]*$/.test(
          source.content.slice(source.content.lastIndexOf("\n", index) + 1, index),
        ),
    )
    .map(({ index }) => replaceRange({ source, from: index, to: index + name.length }, newName));
}

/** Captures the name in an assignment, a loop variable, a parameter or a function's name. */
const DECLARED_NAME =
  /^(?:self\.)?(\w+)\s*=(?!=)|^for (\w+) in |^def (?:\w+\(.*?\b(class|from|pass|in|lambda|global)\s*[,)=]|(\w+)\()/;
/** What follows a name but not a keyword in its own role. */
const AFTER_NAME = String.raw`(?= ?[-+*/=,.)\]}[:<>!]|\(|\n|$| in )`;
/** In their own role these are followed by the same characters as a name, so no rename is safe. */
const AMBIGUOUS_KEYWORD = /^(True|False|None|else|try|finally|except|if|in|or|and|not|is)$/;

function diagnoseKeywordAsName(failure: SyntaxFailure): Diagnosis[] {
  const keyword = DECLARED_NAME.exec(failure.statement.code)
    ?.slice(1)
    .find((name) => KEYWORDS.includes(name));
  if (!keyword) {
    return [];
  }
  const diagnosis = {
    cause: "keyword-as-name",
    text: `‹${keyword}› is a reserved keyword: Python already uses it, so it can't be one of your names. Choose another, such as ‹${keyword}_›.`,
    location: failure.errorLine,
  };
  const edits = renameEverywhere(failure, keyword, `${keyword}_`, AFTER_NAME).filter(
    // A line that is only `pass` or `break` is the statement.
    (edit) => !failure.lines.some((line) => line.from === edit.from && line.to === edit.to),
  );
  return AMBIGUOUS_KEYWORD.test(keyword) ? [diagnosis] : [{ ...diagnosis, edits }, diagnosis];
}

function diagnoseInvalidName(failure: SyntaxFailure): Diagnosis[] {
  const name =
    /^(?:def |for )?([\w\u00C0-\uD7FF][\w\u00C0-\uD7FF -]*?[\w\u00C0-\uD7FF][?!%@]?)\s*(?:=(?!=)|(?<=^def .*)\(|(?<=^for .*) in )/.exec(
      failure.statement.code,
    )?.[1] ?? "";
  const words = name.split(/[ -]+/);
  // In `low high = 0, 9` it is the comma between two names that is missing.
  const isUnpacking = /^\w+ \w+ ?=[^(["']*,(?!\d{3})/.test(failure.statement.code);
  if (
    name.includes(" - ") ||
    isUnpacking ||
    (failure.statement.code.startsWith("for ") && failure.masked.split(name).length === 2) ||
    words.some((word) => KEYWORDS.includes(word) && word === words[0]) ||
    /^[\d -]*$/.test(name) ||
    (name.includes("-") &&
      words.every((word) =>
        isNameBound({ ...failure, masked: failure.masked.slice(0, failure.statement.from) }, word),
      ))
  ) {
    return [];
  }
  const joined = words.join("_").replace(/[?!%@]/, "");
  const newName = joined.replace(/^(\d+(?:st|nd|rd|th)?)_?(.+)$/, "$2_$1");
  const problems: [RegExp, string, string][] = [
    [/^\d/, "name-starts-with-digit", "start with a digit"],
    [/ /, "space-in-name", "contain a space"],
    [/-/, "hyphen-in-name", "contain a hyphen, which Python reads as minus"],
    [/[?!%@]/, "symbol-in-name", "contain symbols"],
  ];
  return problems
    .filter(([pattern]) => pattern.test(name))
    .slice(0, 1)
    .map(([, cause, problem]) => ({
      cause,
      text: `A name can't ${problem}, so ‹${name}› doesn't work. Use letters, digits and underscores, as in ‹${newName}›.`,
      edits: renameEverywhere(failure, name, newName),
      location: failure.errorLine,
    }));
}

function diagnoseInvalidTarget(failure: SyntaxFailure): Diagnosis[] {
  const { statement, message, unmask } = failure;
  const [, left = "", right = ""] = /^(.+?)\s*[-+*/]?=\s*(?!=)([^]+)$/.exec(statement.code) ?? [];
  if (
    !/cannot assign to|illegal expression for augmented/.test(message) ||
    left === "" ||
    /^(if|elif|while|for)\b|^[^(]*\([^)]*$|[{]/.test(left)
  ) {
    return [];
  }
  function propose(cause: string, text: string, code: string): Diagnosis[] {
    return [{ cause, text, edits: [rewriteCode(failure, statement, code)] }];
  }
  const [, callee = "", argument = ""] = buildPattern`^(${TARGET})\((.+)\)$`.exec(left) ?? [];
  if (/^(int|float|str)$/.test(callee)) {
    const text = `The left of ‹=› has to be a plain name. Put ‹${callee}(…)› around the value on the right instead.`;
    return propose("conversion-as-target", text, `${argument} = ${callee}(${right})`);
  }
  if (
    callee &&
    isNameBound(failure, callee.split(".").at(-1) ?? "") &&
    !failure.masked.includes(`def ${callee}(`)
  ) {
    const text = `Round brackets call a function. To change an item of ‹${callee}›, use square brackets: ${quoteCode(unmask(`${callee}[${argument}]`))}.`;
    return propose(
      "call-as-target",
      text,
      `${callee}[${argument}]${statement.code.slice(left.length)}`,
    );
  }
  if (buildPattern`^${TARGET}$`.test(right) && !KEYWORDS.includes(right)) {
    const text = `This assignment is back to front. The variable, ‹${unmask(right)}›, goes on the left of ‹=› and its value goes on the right.`;
    return propose("reversed-assignment", text, `${right} = ${left}`);
  }
  if (buildPattern`^(["'])${NAME}\1$`.test(unmask(left))) {
    const text = "A variable's name has no quotes around it. Quotes are only for text.";
    return propose("quoted-target", text, `${unmask(left).slice(1, -1)} = ${right}`);
  }
  const text = `‹=› stores a value in the variable on its left, but ${quoteCode(unmask(left))} isn't a variable. Put a name on the left, or use ‹==› if you meant to compare.`;
  return [{ cause: "invalid-assignment-target", text }];
}

export const ASSIGNMENT_RULES: SyntaxRule[] = [
  diagnoseKeywordAsName,
  createRewriteRule({
    cause: "equals-in-dictionary",
    pattern: /(?<=\{[^]*)(?<=[{,]\s*[^\w\s"']*\s*)("[^"]*"|'[^']*'|\w+)\s*=>?(?!=)\s*/g,
    replacement: (_, key) => (/^["'\d]/.test(key) ? `${key}: ` : `"${key}": `),
    text: "Inside a dictionary, a colon ‹:› joins each key to its value, not ‹=›.",
  }),
  createRewriteRule({
    cause: "walrus-assignment",
    pattern: buildPattern`^(${NAME})\s*:=`,
    replacement: "$1 =",
    text: "To store a value in a variable, use a plain ‹=›, not ‹:=›.",
  }),
  createRewriteRule({
    cause: "assignment-in-return",
    pattern: buildPattern`^return\s*(?:${NAME}\s*(?==.*(?:[-+*/]|\(.*\w.*\))))?=(?!=)\s*`,
    replacement: "return ",
    text: "‹return› is followed directly by the value to give back, with no ‹=›.",
  }),
  createRewriteRule({
    cause: "assignment-in-global",
    pattern: buildPattern`^global (${NAME})\s*(?=[-+*/]?=)`,
    replacement: "global $1; $1 ",
    text: (_, name) =>
      `‹global ${name}› is a statement of its own. Give ‹${name}› its value after it.`,
  }),
  createRewriteRule({
    cause: "joined-assignments",
    pattern: buildPattern`(?<=^${NAME} ?= ?[^()[\]{}=]+(?:=[^()[\]{}=]+)*)(?:,| and) *(?=${NAME} ?=[^=])`,
    replacement: "; ",
    text: "Each assignment is an instruction of its own. Put them on separate lines, or separate them with a semicolon ‹;›.",
  }),
  diagnoseInvalidName,
  diagnoseInvalidTarget,
];
