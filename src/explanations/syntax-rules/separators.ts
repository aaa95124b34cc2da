import type { Diagnosis } from "@/explanations/diagnosis";
import { getRangeText, replaceRange } from "@/explanations/source/source-file";
import { quoteCode } from "@/explanations/wording";
import {
  TARGET,
  buildPattern,
  createRewriteRule,
  isNameBound,
  rewriteCode,
} from "./syntax-failure";
import type { SyntaxFailure, SyntaxRule } from "./syntax-failure";
import { diagnoseMissingSeparator, fillGaps, findGaps } from "./adjacent-values";
import { diagnoseUnquotedText, diagnoseProseLine } from "./unquoted-text";

function diagnoseJoinedStatements(failure: SyntaxFailure): Diagnosis | undefined {
  const { statement } = failure;
  const gap = findGaps(statement.code).find(
    ({ enclosure, nextIndex, index }) =>
      enclosure === "" &&
      /[=(]/.test(statement.code.slice(0, index)) &&
      buildPattern`^(?:print\(|${TARGET} ?[-+]?=[^=])`.test(statement.code.slice(nextIndex)),
  );
  if (!gap) {
    return undefined;
  }
  const range = {
    ...statement,
    from: statement.from + gap.index,
    to: statement.from + gap.nextIndex,
  };
  return {
    cause: "joined-statements",
    text: "This line holds two instructions. Put each one on a line of its own.",
    edits: [replaceRange(range, `\n${statement.indent}`)],
  };
}

function diagnoseMissingOperator(failure: SyntaxFailure): Diagnosis[] {
  const { statement, unmask } = failure;
  const [gap] = findGaps(statement.code);
  if (!gap || !failure.message.startsWith("invalid syntax")) {
    return [];
  }
  if (
    gap.index === gap.left.length &&
    !/^[A-Za-z_]\w*$/.test(statement.code.slice(gap.nextIndex))
  ) {
    const text = `To store a value in ‹${gap.left}›, put ‹=› between the name and the value.`;
    return [{ cause: "missing-equals", text, edits: fillGaps(failure, [gap], " =") }];
  }
  const joined = `${gap.left}_${gap.right}`;
  if (/^\w+$/.test(joined) && isNameBound(failure, joined)) {
    const text = `A name can't contain a space. You called this variable ‹${joined}›.`;
    return [
      {
        cause: "space-in-name",
        text,
        edits: [
          rewriteCode(
            failure,
            statement,
            statement.code.replaceAll(`${gap.left} ${gap.right}`, joined),
          ),
        ],
      },
    ];
  }
  const areValues = [gap.left, gap.right].every(
    (token) => !/^[A-Za-z_]\w*$/.test(token) || isNameBound(failure, token),
  );
  const text = `There is nothing between ${quoteCode(unmask(gap.left))} and ${quoteCode(unmask(gap.right))}, so Python can't tell what to do with them. Add the missing operator, such as ‹+›, ‹*› or ‹==›.`;
  return areValues ? [{ cause: "missing-operator", text }] : [];
}

function diagnoseSpacedName(failure: SyntaxFailure): Diagnosis[] {
  return diagnoseMissingOperator(failure).filter(({ cause }) => cause === "space-in-name");
}

function diagnoseStrayCharacter(failure: SyntaxFailure): Diagnosis | undefined {
  const range = { source: failure.source, from: failure.from, to: failure.from + 1 };
  const character = getRangeText(range);
  if (!/[?!$`\\]/.test(character) || failure.masked[failure.from] !== character) {
    return undefined;
  }
  return {
    cause: "stray-character",
    text: `The ‹${character}› on this line has no meaning there. Remove it, or move it inside the quotes if it is part of your text.`,
    edits: [replaceRange(range, "")],
  };
}

export const SEPARATOR_RULES: SyntaxRule[] = [
  createRewriteRule({
    cause: "doubled-comma",
    pattern: /,(\s*,)+|(?<=[([{]),\s*/g,
    replacement: (commas) => (commas.trim().length > 1 ? "," : ""),
    text: "This line has a comma with no value before it. Remove the extra comma.",
  }),
  createRewriteRule({
    cause: "semicolon-separator",
    pattern: /(?<=[([{][^]*);(?=[^]*[)\]}]:?$)/g,
    replacement: ",",
    text: "Items inside brackets are separated by commas, not semicolons.",
  }),
  createRewriteRule({
    cause: "dot-separator",
    pattern: /(?<=\([^]*)(?:(?<=["'])\.(?= \w|\s*["'\d])|(?<=\w)\.(?=\s*["']))/g,
    replacement: ",",
    text: "There is a full stop ‹.› between two values here. Separate them with a comma ‹,›.",
  }),
  createRewriteRule({
    cause: "plus-before-option",
    pattern: /(?<=\bprint\(.*[^,\s])\s*\+\s*(?=(?:end|sep) ?=)/g,
    replacement: ", ",
    text: "‹end› and ‹sep› are options of ‹print›, not text to join. Put a comma before them instead of ‹+›.",
  }),
  createRewriteRule({
    cause: "stray-dot",
    pattern: /(?<=[A-Za-z)\]"'])\.(?=$|[([.)])/g,
    replacement: "",
    text: "A dot has to be followed by a name, as in ‹word.upper()›. This one isn't, so remove it.",
  }),
  createRewriteRule({
    cause: "missing-dictionary-colon",
    message: /':' expected after dictionary key/,
    pattern: /(?<=[{,]\s*)("[^"]*"|'[^']*')(?= +["'([])/,
    replacement: "$1:",
    text: (key) =>
      `There is no colon after ${quoteCode(key)}. In a dictionary, ‹:› joins each key to its value.`,
  }),
  createRewriteRule({
    cause: "missing-dot",
    pattern: /(?<=["')])(?=(replace|join|format|split|upper|lower|strip)\()/g,
    replacement: ".",
    text: (_, method) => `‹${method}› is a method, so it needs a dot in front of it.`,
  }),
  createRewriteRule({
    cause: "from-without-import",
    pattern: /^(from [\w.]+) (?!import\b)/,
    replacement: "$1 import ",
    text: "After ‹from› and the module's name comes the word ‹import›.",
  }),
  createRewriteRule({
    cause: "f-after-string",
    pattern: /("[^"]*"|'[^']*')f\b/g,
    replacement: "f$1",
    text: "The ‹f› of an f-string goes before the opening quote.",
  }),
  createRewriteRule({
    cause: "import-with-quotes",
    pattern: /^import\s*\(?["']?([^"'()]+?)["']?\)?$/,
    replacement: "import $1",
    text: "Write a module's name after ‹import› with no quotes or brackets.",
  }),
  diagnoseSpacedName,
  diagnoseUnquotedText,
  diagnoseProseLine,
  diagnoseJoinedStatements,
  diagnoseMissingSeparator,
  diagnoseMissingOperator,
  diagnoseStrayCharacter,
];
