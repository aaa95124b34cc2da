import type { Diagnosis } from "@/explanations/diagnosis";
import { getLineOffset, insertLineBefore, replaceRange } from "@/explanations/source/source-file";
import {
  NAME,
  TARGET,
  buildPattern,
  createRewriteRule,
  isNameBound,
  rewriteCode,
} from "./syntax-failure";
import type { SyntaxFailure, SyntaxRule } from "./syntax-failure";

const COMPARISON_BY_TYPO: Record<string, string> = {
  "=>": ">=",
  "=<": "<=",
  "=!": "!=",
  "<>": "!=",
  "===": "==",
  "!==": "!=",
  "=/=": "!=",
  "~=": "!=",
};
const COMPARISON_BY_WORDS: Record<string, string> = {
  "greater than": ">",
  "more than": ">",
  "less than": "<",
  "not equal to": "!=",
  "equal to": "==",
  equals: "==",
};

/** Replaces each lone `=` after `startIndex` that is not a keyword argument of a call. */
function doubleEqualsSigns(code: string, startIndex: number): string {
  const isCallStack: boolean[] = [];
  let hasBodyStarted = false;
  return code.replace(
    /[([{]|[)\]}]|:(?!=)|(?<![=!<>:+*/%-])=(?![=<>!])/g,
    (token: string, index: number) => {
      if ("([{".includes(token)) {
        isCallStack.push(
          /\w$/.test(code.slice(0, index)) &&
            !/\b(?:if|elif|while|and|or|not)$/.test(code.slice(0, index)),
        );
      } else if (")]}".includes(token)) {
        isCallStack.pop();
      } else if (token === ":") {
        hasBodyStarted ||= isCallStack.length === 0;
      } else if (index > startIndex && !hasBodyStarted && isCallStack.at(-1) !== true) {
        return "==";
      }
      return token;
    },
  );
}

function diagnoseAssignmentInCondition(failure: SyntaxFailure): Diagnosis[] {
  const { statement } = failure;
  const startIndex = statement.code.search(
    /\b(?:if|elif|while|assert)\b|^return\b(?! ?=)(?! \w+ ?=.*[-+*/])|(?<=^\w+ )=(?= \(?\w+(?: ?[-+*/%]|\())/,
  );
  const diagnosis = {
    cause: "assignment-in-condition",
    text: "A single ‹=› stores a value. To check whether two values are equal, use ‹==›.",
  };
  const rewrites = [
    ...(startIndex === -1 ? [] : [doubleEqualsSigns(statement.code, startIndex)]),
    ...(/expression cannot contain assignment/.test(failure.message) &&
    !/["']\s*=/.test(statement.code)
      ? [statement.code.replace(/(?<=\(.*) = /, " == ")]
      : []),
  ];
  return rewrites.map((code) => ({ ...diagnosis, edits: [rewriteCode(failure, statement, code)] }));
}

function diagnoseImplicitMultiplication(failure: SyntaxFailure): Diagnosis | undefined {
  const { statement } = failure;
  const code = statement.code
    .replace(buildPattern`(?<=[\w)]) x (?=[\w(])|(?<=\b\d+)x(?=\d)`, () =>
      isNameBound(failure, "x") ? " x " : " * ",
    )
    .replace(
      buildPattern`(?<![\w.])(\d[\d.]*) ?(${NAME})|(\))(${NAME}|\d)`,
      (token: string, ...groups: (string | undefined)[]) => {
        const [left, right = ""] = groups.slice(0, 4).filter((group) => group !== undefined);
        return isNameBound(failure, right) || /^\d/.test(right) ? `${left} * ${right}` : token;
      },
    );
  if (code === statement.code || /\w\((?:[^()]*, ?)?[\d.]+ /.test(statement.code)) {
    return undefined;
  }
  return {
    cause: "implicit-multiplication",
    text: "Python only multiplies where you write ‹*›. Put one between the two values.",
    edits: [rewriteCode(failure, statement, code)],
  };
}

export function diagnoseMissingOperand({ statement }: SyntaxFailure): Diagnosis | undefined {
  const operator = /(?<=[\w)\]"'] ?)([-+*/<>]|[-+*/<>=!]?=|\band|\bor|\bin)(?=\s*(?::?$|\)))/.exec(
    statement.code,
  )?.[1];
  if (operator) {
    const text = `There is nothing after ‹${operator}›. Add the value that should come next on the same line, or remove the ‹${operator}›.`;
    return { cause: "missing-operand", text };
  }
  const keyword = /^(if|while)\s*:/.exec(statement.code)?.[1];
  return keyword
    ? {
        cause: "missing-condition",
        text: `‹${keyword}› needs a condition to test before the colon, such as ‹${keyword} count < 3:›.`,
      }
    : undefined;
}

function diagnoseExpressionOverLines(failure: SyntaxFailure): Diagnosis | undefined {
  const { statement, lines } = failure;
  const match = /^([^=]*[^=!<>]= ?|return |(?:if|elif|while) )(.*(?:[-+*/]|\band|\bor))$/.exec(
    statement.code,
  );
  const last = lines
    .slice(statement.line)
    .find((line) => !/(?:[-+*/]|\band|\bor)$/.test(line.code));
  if (!match?.[1] || !last || last.indent.length <= statement.indent.length) {
    return undefined;
  }
  const code = failure.masked.slice(statement.from, last.to);
  const rewritten = `${match[1]}(${code.slice(match[1].length).replace(/:?$/, ")$&")}`;
  return {
    cause: "expression-over-lines",
    text: "Python ends a statement at the end of the line. To continue it on the next line, put round brackets around the whole thing.",
    edits: [rewriteCode(failure, { ...statement, to: last.to, code }, rewritten)],
  };
}

function diagnoseTextAfterBackslash(failure: SyntaxFailure): Diagnosis | undefined {
  const { source, errorLine, statement, message } = failure;
  const { to } = errorLine;
  const tail = source.content
    .slice(to, getLineOffset(source, errorLine.line + 1))
    .replace("\n", "");
  if (!message.includes("line continuation") || !errorLine.code.endsWith("\\") || tail === "") {
    return undefined;
  }
  const comment = tail.trim();
  return {
    cause: "text-after-backslash",
    text: `A ‹\\› continues a line only when it is the very last character. ${comment ? "Move the comment above the statement." : "Remove the space after it."}`,
    location: errorLine,
    edits: [
      replaceRange({ source, from: to, to: to + tail.length }, ""),
      ...(comment ? [insertLineBefore(statement, comment)] : []),
    ],
  };
}

export const OPERATOR_RULES: SyntaxRule[] = [
  diagnoseTextAfterBackslash,
  createRewriteRule({
    cause: "conditional-after-for",
    pattern:
      /\s(for .+? in .+?)\s+(if .+?\selse (?:[^()[\]{}]|\([^()]*\)|\[[^[\]]*\])+?)(?=\s*[\])}])/,
    replacement: " $2 $1",
    text: "An ‹if› after the ‹for› only filters items, so it can't have an ‹else›. To choose between two values, put ‹if … else …› before the ‹for›.",
  }),
  createRewriteRule({
    cause: "wrong-comparison-operator",
    pattern: /===|!==|=\/=|=>|=<|=!|<>|~=/g,
    replacement: (operator) => COMPARISON_BY_TYPO[operator] ?? operator,
    text: (operator) =>
      `Python has no ‹${operator}›. This comparison is written ‹${COMPARISON_BY_TYPO[operator]}›.`,
  }),
  createRewriteRule({
    cause: "split-operator",
    pattern: /([-+*/<>!]|(?<=\b(?:if|elif|while)\b.*)=) +=(?!=)/g,
    replacement: "$1=",
    text: (_, symbol) => `‹${symbol}=› is one operator, so it can't have a space in the middle.`,
  }),
  createRewriteRule({
    cause: "worded-comparison",
    pattern: /\b(?:is )?(greater than|more than|less than|not equal to|equal to|equals)\b/g,
    replacement: (_, words) => COMPARISON_BY_WORDS[words] ?? words,
    text: (_, words) =>
      `Python compares with symbols. Write ‹${COMPARISON_BY_WORDS[words]}› instead of ‹${words}›.`,
  }),
  createRewriteRule({
    cause: "between-comparison",
    pattern: buildPattern`(${TARGET}) (?:is )?between (\S+) and ([^\s:]+)`,
    replacement: "$2 <= $1 <= $3",
    text: (_, name, low, high) => `Python has no ‹between›. Write ‹${low} <= ${name} <= ${high}›.`,
  }),
  createRewriteRule({
    cause: "not-equals",
    pattern: /\b(?:is )?not ==?/g,
    replacement: "!=",
    text: "To check that two values are different, write ‹!=›.",
  }),
  createRewriteRule({
    cause: "extra-is",
    pattern: /\bis ((?:not )?in\b|[<>]=?|[=!]=)/g,
    replacement: "$1",
    text: (_, operator) => `‹${operator}› works on its own here. Remove the word ‹is›.`,
  }),
  createRewriteRule({
    cause: "incomplete-comparison",
    pattern: buildPattern`((?:${NAME}\()?${TARGET}\)?)(\s*(?:[<>]=?|[=!]=)\s*[^\s<>=]+\s+(?:and|or)\s+)(?=[<>]|[=!]=)`,
    replacement: "$1$2$1 ",
    text: (_, name) =>
      `Each side of ‹and› or ‹or› has to be a whole comparison, so name ‹${name}› again in the second one.`,
  }),
  diagnoseAssignmentInCondition,
  createRewriteRule({
    cause: "percent-sign",
    pattern: /(?<![\w.])(\d[\d.]*)%(?=\s*(?:$|[),*+]))/g,
    replacement: (_, digits) => String(Number((Number(digits) / 100).toPrecision(12))),
    text: (percentage) =>
      `In Python ‹%› means the remainder of a division, not per cent. Write ‹${percentage}› as a decimal number.`,
  }),
  createRewriteRule({
    cause: "worded-operator",
    pattern: /(?<=[\w)]) (mod|div) (?=[\w(])/gi,
    replacement: (_, word) => (word.toLowerCase() === "mod" ? " % " : " // "),
    text: "Python uses ‹%› for the remainder of a division and ‹//› for whole-number division.",
  }),
  createRewriteRule({
    cause: "backslash-division",
    message: /line continuation/,
    pattern: /(?<=[\w)] ?)\\(?!n\b)(?= ?[\w(])/g,
    replacement: "/",
    text: "To divide, use the forward slash ‹/›, not the backslash ‹\\›.",
  }),
  createRewriteRule({
    cause: "escape-outside-string",
    message: /line continuation/,
    pattern: /\\[nt](?![^"']*["'][^"']*$)/g,
    replacement: '"$&"',
    text: (escape) => `‹${escape}› only works inside text, so it needs quotes around it.`,
  }),
  createRewriteRule({
    cause: "leading-zero",
    message: /leading zeros/,
    pattern: /(?<![\w.])0\d{3,}/g,
    replacement: '"$&"',
    text: (digits) =>
      `A whole number can't start with ‹0›. To keep the zero, as in a phone number or PIN, make it text: ‹"${digits}"›.`,
  }),
  createRewriteRule({
    cause: "spaces-in-number",
    pattern: /(?<![\w.])\d{1,3}(?: \d{3})+\b(?=$| [-+*/])/g,
    replacement: (digits) => digits.replaceAll(" ", "_"),
    text: "A number can't contain spaces. Leave them out, or use underscores: ‹1_000›.",
  }),
  createRewriteRule({
    cause: "leading-zero",
    message: /leading zeros/,
    pattern: /(?<![\w.])0+(?=\d)/g,
    replacement: "",
    text: "A whole number can't start with ‹0›. Remove the leading zero. If the zero matters, as in a phone number or PIN, put the digits in quotes instead.",
  }),
  diagnoseImplicitMultiplication,
  createRewriteRule({
    cause: "unit-in-number",
    pattern: /(?<=\b\d+) ?(kg|g|km|cm|mm|m|ml|mph|lbs?)$/,
    replacement: "",
    text: (_, unit) =>
      `A number in Python is only digits, so it can't include ‹${unit}›. Leave the unit out here, and add it as text when you print.`,
  }),
  diagnoseExpressionOverLines,
  createRewriteRule({
    cause: "dangling-plus",
    pattern: /(?<=["'])\s*\+\s*(?=\)$)|\s*\+\s*(?=,)|(?<=,)\s*\+(?= )/g,
    replacement: "",
    text: "This ‹+› has a value on only one side. Remove it, or add what it should join.",
  }),
];
