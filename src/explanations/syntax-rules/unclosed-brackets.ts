import type { Diagnosis } from "@/explanations/diagnosis";
import type { CodeLine } from "@/explanations/source/masked-code";
import { getLineNumber, insertAt } from "@/explanations/source/source-file";
import { BLOCK_KEYWORD } from "./syntax-failure";
import type { SyntaxFailure } from "./syntax-failure";

export const CLOSER_BY_OPENER: Record<string, string> = { "(": ")", "[": "]", "{": "}" };
export const OPENER_BY_CLOSER: Record<string, string> = { ")": "(", "]": "[", "}": "{" };
const OPERAND = String.raw`(?:[\w.]+(?:\[[^\]]*\]|\([^()]*\))*|f?"[^"]*"|f?'[^']*')`;
const ARITHMETIC_TAIL = String.raw`(?: ?[-+*/] ?[\w.]+(?![\w("']))*?`;
const ARGUMENT_END = String.raw`\s*(?:\+\s*f?["']|,|[<>]|[=!]=|\/|\.(?:lower|upper|strip|split)\()`;
/** Captures a call's name, its first argument, and the operator after that argument. */
const CALL_START = new RegExp(
  String.raw`(\w+)\((?=(${OPERAND}${ARITHMETIC_TAIL})(${ARGUMENT_END}))`,
  "g",
);

interface BracketScan {
  /** Offsets of the brackets still open at the first stray closer, or at the end of the file. */
  openOffsets: number[];
  strayOffset?: number;
}

export function scanBrackets(masked: string): BracketScan {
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

function closesBefore(functionName: string, operator: string, isCondition: boolean): boolean {
  if (operator.includes("/")) {
    return functionName === "len" || functionName === "sum";
  }
  return (
    /^(str|len|int|float|abs|sum|type)$/.test(functionName) ||
    (isCondition && /[<>=]/.test(operator)) ||
    (functionName === "input" && operator.includes("."))
  );
}

/** Where an inner call such as `str(age` should close, when a later bracket was taken for its own. */
function findInnerEnds(code: string, isCondition: boolean): number[] {
  return [...code.matchAll(CALL_START)].flatMap(
    ({ index, 0: start, 1: name = "", 2: argument = "", 3: operator = "" }) =>
      closesBefore(name, operator, isCondition) ? [index + start.length + argument.length] : [],
  );
}

/** Brackets around a sum exist to put it before a `*` or `/`, so they close in front of that. */
function findGroupEnd(code: string, openIndex: number): number[] {
  const isGroup = /[=*/(+-] ?$|^return $/.test(code.slice(0, openIndex));
  const sum = new RegExp(String.raw`^\(${OPERAND}(?: ?[-+] ?${OPERAND})+(?= ?[*/])`).exec(
    code.slice(openIndex),
  );
  return isGroup && sum ? [openIndex + sum[0].length] : [];
}

/** In a literal with one row on each line, the unclosed row takes the literal's own closing bracket. */
export function diagnoseUnclosedRow(failure: SyntaxFailure): Diagnosis | undefined {
  const { source, masked, lines } = failure;
  const first =
    lines[getLineNumber(source, scanBrackets(masked).openOffsets.at(-1) ?? masked.length) - 1];
  const rows =
    first && /[([{]$/.test(first.code)
      ? lines.slice(first.line, findLastLine(failure, first).line)
      : [];
  const row = rows.find(
    ({ code, indent, line }) =>
      scanBrackets(code).openOffsets.length === 1 &&
      !/[([{]$/.test(code) &&
      (lines[line]?.indent.length ?? 0) <= indent.length,
  );
  const opener = row?.code[scanBrackets(row.code).openOffsets[0] ?? 0] ?? "";
  return (
    row && {
      cause: "unclosed-bracket",
      text: `The bracket ‹${opener}› on line ${row.line} is never closed. Add the missing closing ‹${CLOSER_BY_OPENER[opener]}› at the end of that row.`,
      edits: [
        insertAt(source, row.to - (row.code.endsWith(",") ? 1 : 0), CLOSER_BY_OPENER[opener] ?? ""),
      ],
    }
  );
}

export function diagnoseUnclosedBracket(failure: SyntaxFailure): Diagnosis[] {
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
      ? /(?<=[\w)\]]\[[^=<>\]]*?)\s*(?:[-+*/!]?=|[<>])|(?<=[\w)\]]\[-?\d+)(?= [-+*/] \D)/
      : /(?<=^with .*) as |(?<=\.(?:replace|strip|join)\([^()]*["'])\.\w+\(/
  ).exec(first.code)?.index;
  const innerEnds =
    opener === "(" && !first.code.startsWith("def ")
      ? [
          ...findGroupEnd(first.code, innermostOffset - first.from),
          ...findInnerEnds(first.code, isHeader),
        ]
      : [];
  const isBlockLayout = last !== first && /[([{]$/.test(first.code) && !/^[)\]}]/.test(last.code);
  // `a[i + b` can be `a[i] + b` or `a[i + b]`.
  const isIndexAmbiguous = /^\w\[\w+ [-+*/%] [A-Za-z_]/.test(
    masked.slice(innermostOffset - 1, first.to),
  );
  const lastLineEnd = source.content.indexOf("\n", last.to);
  const edits = [
    ...[...innerEnds, ...(operatorIndex ? [operatorIndex] : [])].map((index) =>
      insertAt(source, first.from + index, closers),
    ),
    ...(isBlockLayout && lastLineEnd !== -1
      ? [insertAt(source, lastLineEnd, `\n${first.indent}${closers}`)]
      : []),
    ...(isIndexAmbiguous
      ? []
      : [insertAt(source, last.to - (/[:;]$/.test(last.code) ? 1 : 0), closers)]),
  ];
  return [
    ...edits.map((edit) => ({ ...diagnosis, edits: [edit] })),
    ...(/never closed/.test(failure.message) ? [diagnosis] : []),
  ];
}
