import type { Diagnosis } from "@/explanations/diagnosis";
import type { CodeLine } from "@/explanations/source/masked-code";
import { getIndentUnit, setIndent } from "@/explanations/source/source-file";
import { BLOCK_KEYWORD, getStatementsAbove, takeLinesBelow } from "./syntax-failure";
import type { SyntaxFailure, SyntaxRule } from "./syntax-failure";
import { CLAUSE, shiftLines, getBlock, getOpenLines } from "./blocks";
import { diagnoseMissingIndent } from "./missing-indent";

const HEADERS_BY_CLAUSE: Record<string, RegExp> = {
  else: /^(if|elif|except)\b/,
  elif: /^(if|elif)\b/,
  except: /^(try|except)\b/,
  finally: /^(try|except|else)\b/,
};

function diagnoseUnexpectedIndent(failure: SyntaxFailure): Diagnosis[] {
  const { errorLine } = failure;
  const [previous, beforePrevious] = getStatementsAbove(failure, errorLine);
  if (failure.message !== "unexpected indent") {
    return [];
  }
  const diagnosis = {
    cause: "unexpected-indent",
    text: `Line ${errorLine.line} is indented further than the code before it, but no new block starts here. Only indent after a line that ends in ‹:›. Remove the extra spaces.`,
  };
  const indent = previous?.indent ?? "";
  const run = takeLinesBelow(
    failure,
    errorLine,
    (line) => line.indent.length >= errorLine.indent.length,
  );
  const isPreviousOutdented =
    previous &&
    beforePrevious &&
    getOpenLines(failure, previous).some((line) => line.indent === errorLine.indent) &&
    !/^(return|break|continue|raise)\b/.test(beforePrevious.code) &&
    previous.line === beforePrevious.line + 1 &&
    errorLine.line === previous.line + 1;
  const outdented = isPreviousOutdented
    ? [
        {
          cause: "line-left-block",
          text: `Line ${previous.line} is indented less than the lines around it, so it ends the block early. Line it up with them.`,
          edits: [setIndent(previous, errorLine.indent)],
        },
      ]
    : [];
  return [
    ...outdented,
    ...(BLOCK_KEYWORD.test(errorLine.code) &&
    run[0]?.indent === indent + getIndentUnit(failure.source)
      ? [{ ...diagnosis, edits: [setIndent(errorLine, indent)] }]
      : []),
    { ...diagnosis, edits: shiftLines([errorLine, ...run], indent) },
    { ...diagnosis, edits: [setIndent(errorLine, indent)] },
    diagnosis,
  ];
}

/** The block depth of each line when a tab is `tabWidth` columns wide, as one comparable string. */
function describeNesting(lines: CodeLine[], tabWidth: number): string {
  let openWidths: number[] = [];
  return lines
    .map(({ indent }) => {
      const width = indent.replaceAll("\t", " ".repeat(tabWidth)).length;
      openWidths = [...openWidths.filter((openWidth) => openWidth < width), width];
      return openWidths.length;
    })
    .join();
}

function diagnoseMixedTabs(failure: SyntaxFailure): Diagnosis[] {
  const lines = failure.lines.filter((line) => line.code !== "" && !line.isContinuation);
  const tabLines = lines.filter((line) => line.indent.includes("\t"));
  const spaceWidth = Math.min(
    ...lines.map((line) => /^ +$/.exec(line.indent)?.[0].length ?? Infinity),
  );
  if (!/indent/.test(failure.message) || tabLines.length === 0 || spaceWidth === Infinity) {
    return [];
  }
  const diagnosis = {
    cause: "mixed-tabs",
    text: "Some lines are indented with tabs and others with spaces. They look alike, but Python can't tell how they line up. Use spaces for all of them.",
    location: failure.errorLine,
  };
  // The width of a tab decides which block its line joins, so widths that nest differently are rivals.
  const widths = [Math.min(spaceWidth, 4), 4, 8];
  const editLists = widths.map((width) =>
    tabLines.map((line) => setIndent(line, line.indent.replaceAll("\t", " ".repeat(width)))),
  );
  const nestings = widths.map((width) => describeNesting(lines, width));
  return [
    ...editLists.map((edits, index) => ({
      ...diagnosis,
      edits,
      rivalEdits: editLists.filter((_, other) => nestings[other] !== nestings[index]),
    })),
    ...(failure.message.includes("tabs") ? [diagnosis] : []),
  ];
}

function diagnoseMisalignedClause(failure: SyntaxFailure): Diagnosis[] {
  const { errorLine } = failure;
  const clause = CLAUSE.exec(errorLine.code)?.[1] ?? "";
  const headerPattern = HEADERS_BY_CLAUSE[clause];
  const headers = getOpenLines(failure, errorLine).filter((line) => headerPattern?.test(line.code));
  if (headers.some((header) => header.indent === errorLine.indent)) {
    return [];
  }
  const block = getBlock(failure, errorLine);
  const bodyWidth = takeLinesBelow(failure, errorLine, () => true)[0]?.indent.length ?? 0;
  return headers.flatMap((header) => {
    const text = `This ‹${clause}› has to line up exactly with its ‹${BLOCK_KEYWORD.exec(header.code)?.[1]}› on line ${header.line}. Give them the same indentation.`;
    const isBodyRight = bodyWidth === (header.indent + getIndentUnit(failure.source)).length;
    const edits = shiftLines(isBodyRight ? [errorLine] : block, header.indent);
    return [{ cause: "misaligned-clause", text, edits }];
  });
}

/** The error line is at a regular depth, and the block's earlier lines are the irregular ones. */
function diagnoseOverindentedStart(failure: SyntaxFailure): Diagnosis | undefined {
  const { source, errorLine, message } = failure;
  const [previous, header] = getOpenLines(failure, errorLine);
  if (!previous || !header || !message.startsWith("unindent does not match")) {
    return undefined;
  }
  const isRegular =
    errorLine.indent === header.indent + getIndentUnit(source) ||
    (errorLine.indent.length % 4 === 0 && previous.indent.length % 4 !== 0);
  const earlierLines = getBlock(failure, header).filter(
    ({ indent, line }) => indent === previous.indent && line < errorLine.line,
  );
  return isRegular
    ? {
        cause: "inconsistent-indent",
        text: `Line ${previous.line} is indented further than line ${errorLine.line}, but they belong to the same block. Give them exactly the same number of spaces.`,
        edits: earlierLines.map((line) => setIndent(line, errorLine.indent)),
      }
    : undefined;
}

function diagnoseInconsistentDedent(failure: SyntaxFailure): Diagnosis[] {
  const { errorLine } = failure;
  if (!failure.message.startsWith("unindent does not match")) {
    return [];
  }
  const width = errorLine.indent.length;
  const [next] = takeLinesBelow(failure, errorLine, () => true);
  const run = takeLinesBelow(failure, errorLine, (line) => line.indent.length >= width);
  // The nearest depth is tried first. A tie goes to the next line's depth, then to the deeper one.
  const indents = getOpenLines(failure, errorLine)
    .map(({ indent }) => ({
      indent,
      distance: Math.abs(indent.length - width) - (indent === next?.indent ? 0.5 : 0),
    }))
    .sort(
      (first, second) =>
        first.distance - second.distance || second.indent.length - first.indent.length,
    );
  const editLists = indents.flatMap(({ indent }) => [
    ...(next?.indent === errorLine.indent ? [] : [[setIndent(errorLine, indent)]]),
    shiftLines([errorLine, ...run], indent),
  ]);
  const diagnosis = {
    cause: "inconsistent-indent",
    text: `The indentation of line ${errorLine.line} doesn't line up with any block above it. Lines in the same block need exactly the same number of spaces.`,
  };
  return [...editLists.map((edits) => ({ ...diagnosis, edits })), diagnosis];
}

function diagnoseInterruptedClause(failure: SyntaxFailure): Diagnosis[] {
  const { errorLine } = failure;
  const isInsideTry = failure.message.includes("expected 'except' or 'finally'");
  const clauseLine = isInsideTry
    ? failure.lines.slice(errorLine.line - 1).find((line) => line.code.startsWith("except"))
    : errorLine;
  const clause = CLAUSE.exec(clauseLine?.code ?? "")?.[1] ?? "";
  const siblings = clauseLine
    ? getStatementsAbove(failure, clauseLine).filter(
        (line) => line.indent.length <= clauseLine.indent.length,
      )
    : [];
  const headerIndex = siblings.findIndex((line) => BLOCK_KEYWORD.test(line.code));
  const header = siblings[headerIndex];
  const strayLines = siblings.slice(0, headerIndex).reverse();
  if (
    !header ||
    !strayLines[0] ||
    header.indent !== clauseLine?.indent ||
    !HEADERS_BY_CLAUSE[clause]?.test(header.code)
  ) {
    return [];
  }
  const bodyIndent = getBlock(failure, header)[1]?.indent ?? "";
  return [
    {
      cause: "interrupted-clause",
      text: `Line ${strayLines[0].line} isn't indented, so it ends the block of line ${header.line} and leaves the ‹${clause}› with nothing to belong to. Indent it to keep it in the block.`,
      edits: strayLines.map((line) => setIndent(line, bodyIndent)),
    },
  ];
}

export const INDENTATION_RULES: SyntaxRule[] = [
  diagnoseMixedTabs,
  diagnoseMissingIndent,
  diagnoseUnexpectedIndent,
  diagnoseMisalignedClause,
  diagnoseOverindentedStart,
  diagnoseInconsistentDedent,
  diagnoseInterruptedClause,
];
