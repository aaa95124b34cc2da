import type { Diagnosis } from "@/explanations/diagnosis";
import { insertAt } from "@/explanations/source/source-file";
import { KEYWORDS } from "@/explanations/spelling";
import { quoteCode } from "@/explanations/wording";
import { NAME, buildPattern, isNameBound } from "./syntax-failure";
import type { SyntaxFailure } from "./syntax-failure";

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
export function findGaps(code: string): Gap[] {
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

export function fillGaps(
  failure: SyntaxFailure,
  gaps: Gap[],
  separator: string,
): Diagnosis["edits"] {
  const { source, statement } = failure;
  return gaps.map((gap) =>
    insertAt(
      source,
      statement.from + gap.index,
      gap.index === gap.nextIndex ? `${separator} ` : separator,
    ),
  );
}

type Separator = "," | "+" | ":" | "ambiguous";

const ONE_ARGUMENT_CALL = /^(len|int|float|str|abs|sum|sorted|sqrt|append)\($/;
const NUMERIC_TOKEN = /^(\d.*|len|int|float|round|min|max|sum)$/;

function isGroup({ enclosure }: Gap): boolean {
  return (
    enclosure.endsWith("(") &&
    (!/[\w\u00C0-\uD7FF)\]]\($/.test(enclosure) || KEYWORDS.includes(enclosure.slice(0, -1)))
  );
}

/** Chooses for a gap that has a string on one side. */
function chooseTextSeparator(
  { statement, unmask }: SyntaxFailure,
  gap: Gap,
): Separator | undefined {
  const { code } = statement;
  const { enclosure, left, right } = gap;
  const plus = [left, right].some((token) => NUMERIC_TOKEN.test(token)) ? "ambiguous" : "+";
  if (enclosure === "") {
    return /^return |^[^=]*=/.test(code) && !/^(if|elif|while)\b/.test(code) ? plus : undefined;
  }
  if (enclosure === "print(") {
    return plus === "+" && (/^["'][.,:!?%]/.test(unmask(right)) || code.includes("+")) ? "+" : ",";
  }
  // Outside `print`, a comma in the middle of a concatenation compiles as an extra item.
  const hasSpaceAtGap = / ["']$/.test(unmask(left)) || /^f?["'] /.test(unmask(right));
  const isBesidePlus =
    /\+\s*$/.test(code.slice(0, gap.index - left.length)) ||
    /^\s*\+/.test(code.slice(gap.nextIndex + right.length));
  if (/^(input|write)\($/.test(enclosure) || (isBesidePlus && !code.includes(","))) {
    return plus;
  }
  if (isGroup(gap) && !code.includes(",")) {
    return hasSpaceAtGap ? plus : "ambiguous";
  }
  return isBesidePlus || (hasSpaceAtGap && !code.includes(",")) ? "ambiguous" : ",";
}

/** Chooses for a gap between names, numbers and brackets, where an operator could also be missing. */
function chooseValueSeparator(failure: SyntaxFailure, gap: Gap): Separator | undefined {
  const { code } = failure.statement;
  const { enclosure, left, right } = gap;
  if (enclosure === "") {
    const listsNames = /^(for|import|from|global)\b/.test(code) && !/[-+*/]/.test(code);
    return listsNames || /^\w+ \w+ ?=.*,/.test(code) ? "," : undefined;
  }
  if (isGroup(gap) && !code.includes(",")) {
    return undefined;
  }
  const isSubscript = /[\w)\]]\[$/.test(enclosure) && !KEYWORDS.includes(enclosure.slice(0, -1));
  // A space on each side is what remains of an operator; a comma leaves one.
  const hasOperatorSpacing =
    code.slice(gap.index, gap.nextIndex) === "  " && !(/^\d/.test(left) && /^\d/.test(right));
  const areWords = [left, right].every(
    (token) => /^[A-Za-z]+$/.test(token) && !isNameBound(failure, token),
  );
  return isSubscript || hasOperatorSpacing || areWords || ONE_ARGUMENT_CALL.test(enclosure)
    ? "ambiguous"
    : ",";
}

function chooseSeparator(failure: SyntaxFailure, gap: Gap): Separator | undefined {
  const { code } = failure.statement;
  const followsKey =
    gap.enclosure.endsWith("{") &&
    /[{,]\s*$/.test(code.slice(0, gap.index - gap.left.length)) &&
    code.includes(":");
  if (followsKey) {
    return ":";
  }
  return /["']$/.test(gap.left) || /["']$/.test(gap.right)
    ? chooseTextSeparator(failure, gap)
    : chooseValueSeparator(failure, gap);
}

export function diagnoseMissingSeparator(failure: SyntaxFailure): Diagnosis[] {
  const { statement, unmask } = failure;
  const gaps = findGaps(statement.code);
  const [gap] = gaps;
  const separator = gap && chooseSeparator(failure, gap);
  if (!gap || !separator) {
    return [];
  }
  const between = `between ${quoteCode(unmask(gap.left))} and ${quoteCode(unmask(gap.right))}`;
  const comma = {
    cause: "missing-comma",
    text: `There is no comma ${between}. Add one to separate the items.`,
    edits: fillGaps(failure, gaps, ","),
  };
  const colon = {
    cause: "missing-dictionary-colon",
    text: `There is no colon ${between}. In a dictionary, ‹:› joins each key to its value.`,
    edits: fillGaps(failure, gaps, ":"),
  };
  const plus = {
    cause: "missing-plus",
    text: `Nothing joins the pieces ${between}. Put a ‹+› there to join them.`,
    edits: fillGaps(failure, gaps, " +"),
  };
  const ambiguous = {
    cause: "missing-separator",
    text: `There is nothing ${between}. Add a comma if they are separate items, or an operator such as ‹+› if they make one value. Text needs quotes around it.`,
  };
  return { ",": [comma], ":": [colon, comma], "+": [plus], ambiguous: [ambiguous] }[separator];
}
