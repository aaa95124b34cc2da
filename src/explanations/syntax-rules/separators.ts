import type { Diagnosis } from "@/explanations/diagnosis";
import { getRangeText, insertAt, replaceRange } from "@/explanations/source/source-file";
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
import { diagnoseUnquotedText, diagnoseProseLine } from "./unquoted-text";

const TOKEN = buildPattern`[frb]?"[^"]*"|[frb]?'[^']*'|${NAME}|\d[\d.]*|[^\s\uE000-\uF8FF]`;

interface Gap {
  /** The index in the statement at which the first of two adjacent values ends. */
  index: number;
  nextIndex: number;
  left: string;
  right: string;
  /** The innermost open bracket with the name before it, such as `print(`. */
  enclosure: string;
}

/** Finds each pair of values with no operator or comma between them. */
function findGaps(code: string): Gap[] {
  const gaps: Gap[] = [];
  const enclosures: string[] = [];
  let left = "";
  let index = 0;
  for (const { 0: right, index: nextIndex } of code.matchAll(TOKEN)) {
    const endsValue =
      /[\w\u00C0-\uD7FF"')\]}]$/.test(left) && (!KEYWORDS.includes(left) || /^[A-Z]/.test(left));
    const startsValue =
      /^[\w\u00C0-\uD7FF"'{]/.test(right) && (!KEYWORDS.includes(right) || /^[A-Z]/.test(right));
    const enclosure = enclosures.at(-1) ?? "";
    const areStrings = /["']$/.test(left) && /["']$/.test(right);
    const isNextKey = enclosure.endsWith("{") && /^\s*:/.test(code.slice(nextIndex + right.length));
    if (endsValue && startsValue && (!areStrings || isNextKey)) {
      gaps.push({ index, nextIndex, left, right, enclosure });
    }
    if (/^[([{]$/.test(right)) {
      enclosures.push(left + right);
    } else if (/^[)\]}]$/.test(right)) {
      enclosures.pop();
    }
    left = right;
    index = nextIndex + right.length;
  }
  return gaps;
}

function fillGaps(failure: SyntaxFailure, gaps: Gap[], separator: string): Diagnosis["edits"] {
  const { source, statement } = failure;
  return gaps.map((gap) =>
    insertAt(
      source,
      statement.from + gap.index,
      gap.index === gap.nextIndex ? `${separator} ` : separator,
    ),
  );
}

function diagnoseMissingSeparator(failure: SyntaxFailure): Diagnosis[] {
  const { statement, unmask } = failure;
  const gaps = findGaps(statement.code);
  const [gap] = gaps;
  if (!gap) {
    return [];
  }
  const between = `between ${quoteCode(unmask(gap.left))} and ${quoteCode(unmask(gap.right))}`;
  const comma = {
    cause: "missing-comma",
    text: `There is no comma ${between}. Add one to separate the items.`,
    edits: fillGaps(failure, gaps, ","),
  };
  const plus = {
    cause: "missing-plus",
    text: `Nothing joins the pieces ${between}. Put a ‹+› there to join them.`,
    edits: fillGaps(failure, gaps, " +"),
  };
  const touchesString = /["']$/.test(gap.left) || /["']$/.test(gap.right);
  if (
    gap.enclosure.endsWith("{") &&
    /[{,]\s*$/.test(statement.code.slice(0, gap.index - gap.left.length)) &&
    statement.code.includes(":")
  ) {
    const text = `There is no colon ${between}. In a dictionary, ‹:› joins each key to its value.`;
    return [
      { cause: "missing-dictionary-colon", text, edits: fillGaps(failure, gaps, ":") },
      comma,
    ];
  }
  if (
    touchesString &&
    (/^(input|write)\($/.test(gap.enclosure) ||
      (gap.enclosure === "print(" && /^["'][.,:!?%]/.test(unmask(gap.right))) ||
      (gap.enclosure === "print(" && statement.code.includes("+")) ||
      (gap.enclosure === "" &&
        /^return |^[^=]*=/.test(statement.code) &&
        !/^(if|elif|while)\b/.test(statement.code)))
  ) {
    return [plus];
  }
  if (
    gap.enclosure !== "" &&
    (/[\w[{]\(?$/.test(gap.enclosure) || touchesString || statement.code.includes(","))
  ) {
    return [comma];
  }
  if (
    /^(for|import|from|global|return)\b/.test(statement.code) &&
    !touchesString &&
    !/[-+*/]/.test(statement.code) &&
    !statement.code.startsWith("return")
  ) {
    return [comma];
  }
  return [];
}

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
