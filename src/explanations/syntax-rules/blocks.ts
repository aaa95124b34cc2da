import type { CodeLine } from "@/explanations/source/masked-code";
import { setIndent } from "@/explanations/source/source-file";
import type { TextEdit } from "@/explanations/source/source-file";
import {
  BLOCK_KEYWORD,
  NAME,
  buildPattern,
  getStatementsAbove,
  takeLinesBelow,
} from "./syntax-failure";
import type { SyntaxFailure } from "./syntax-failure";

export const CLAUSE = /^(else|elif|except|finally)\b/;
/** Moves `lines` so that the first has `indent` and the others keep their relative depth. */
export function shiftLines(lines: CodeLine[], indent: string): TextEdit[] {
  const width = lines[0]?.indent.length ?? 0;
  return lines
    .filter((line) => !line.isContinuation)
    .map((line) => setIndent(line, indent + line.indent.slice(width)));
}

export function getBlock(failure: SyntaxFailure, header: CodeLine): CodeLine[] {
  return [
    header,
    ...takeLinesBelow(failure, header, (line) => line.indent.length > header.indent.length),
  ];
}

/** The statements above `line` that start the blocks around the statement just before it. */
export function getOpenLines(failure: SyntaxFailure, line: CodeLine): CodeLine[] {
  let width = Infinity;
  return getStatementsAbove(failure, line).filter(({ indent }) => {
    const isShallower = indent.length < width;
    width = Math.min(width, indent.length);
    return isShallower;
  });
}

export function usesAny(failure: SyntaxFailure, line: CodeLine, names: string[]): boolean {
  const code = failure.unmask(line.code).replace(/(?<![\w])(["']).*?\1/g, "");
  return [...code.matchAll(buildPattern`${NAME}`)].some(([name]) => names.includes(name));
}

/** Guesses how many of the unindented lines after `header` were meant to be its body. */
export function findUnindentedBody(failure: SyntaxFailure, header: CodeLine): CodeLine[] {
  const { errorLine } = failure;
  const below = takeLinesBelow(
    failure,
    errorLine,
    (line) => line.indent.length >= errorLine.indent.length,
  );
  const gapIndex = below.findIndex(
    (line, index) => line.line > (below[index - 1] ?? errorLine).line + 1,
  );
  const paragraph = gapIndex === -1 ? below : below.slice(0, gapIndex);
  const boundNames =
    /^for (.*?) in |^def \w+\((.*)\)|^while (.*):|\bas (\w+)/
      .exec(header.code)
      ?.slice(1)
      .join(" ") ?? "";
  const names = [...boundNames.matchAll(buildPattern`${NAME}`)].map(([name]) => name);
  const clauseIndex =
    /^(if|elif|try)\b/.test(header.code) && !BLOCK_KEYWORD.test(errorLine.code)
      ? paragraph.findIndex((line) => BLOCK_KEYWORD.test(line.code))
      : -1;
  if (CLAUSE.test(paragraph[clauseIndex]?.code ?? "")) {
    return [errorLine, ...paragraph.slice(0, clauseIndex)];
  }
  const definedName = /^(?:def|class) (\w+)/.exec(header.code)?.[1];
  if (definedName && !paragraph.some(({ code }) => code.startsWith("return"))) {
    const isClass = header.code.startsWith("class");
    const candidates = isClass ? below : paragraph;
    const endIndex = candidates.findIndex(
      (line) =>
        line.indent === errorLine.indent &&
        !line.isContinuation &&
        (isClass
          ? !/^(def \w+\(self|@)/.test(line.code)
          : line.code.startsWith("def ") || usesAny(failure, line, [definedName])),
    );
    return [errorLine, ...(endIndex === -1 ? candidates : candidates.slice(0, endIndex))];
  }
  const isBranch = /^(if|elif|else|with|except)\b/.test(header.code);
  // Without a loop variable to go by, a blank line is the best sign of where the block ends.
  if (
    isBranch &&
    gapIndex !== -1 &&
    errorLine.indent === header.indent &&
    paragraph.every(
      (line) =>
        line.isContinuation || (line.indent === header.indent && !BLOCK_KEYWORD.test(line.code)),
    )
  ) {
    return [errorLine, ...paragraph];
  }
  let count = 0;
  for (const [index, line] of paragraph.entries()) {
    const isNested = line.indent.length > errorLine.indent.length || line.isContinuation;
    const continuesBody =
      index === count &&
      (isNested || (CLAUSE.test(line.code) && BLOCK_KEYWORD.test(errorLine.code)));
    const isLoopUpdate =
      /^[\w.]+ *[-+*/]*=/.test(line.code) && names.includes(line.code.split(/\W/)[0] ?? "");
    const needsHeader = header.code.startsWith("while")
      ? isLoopUpdate || /^(break|continue)\b/.test(line.code)
      : usesAny(failure, line, names) ||
        (header.code.startsWith("def") && line.code.startsWith("return"));
    if (!isNested && /^(def|class|for|while)\b/.test(line.code) && !needsHeader) {
      break;
    }
    count = continuesBody || needsHeader ? index + 1 : count;
  }
  return [errorLine, ...paragraph.slice(0, count)];
}
