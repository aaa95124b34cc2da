import type { Diagnosis } from "@/explanations/diagnosis";
import type { CodeLine } from "@/explanations/source/masked-code";
import {
  getIndent,
  getIndentUnit,
  getLineOffset,
  getLineText,
  insertAt,
  setIndent,
} from "@/explanations/source/source-file";
import { CLAUSE, findUnindentedBody, getBlock, getOpenLines, shiftLines, usesAny } from "./blocks";
import { BLOCK_KEYWORD, takeLinesBelow } from "./syntax-failure";
import type { SyntaxFailure } from "./syntax-failure";

/** A header that Python found no body for. The failure's error line is the code that follows it. */
interface EmptyHeader extends SyntaxFailure {
  header: CodeLine;
  keyword: string;
  /** The headers of the blocks around `header`, nearest first. */
  parents: CodeLine[];
  /** The statement after the error line. */
  next: CodeLine | undefined;
}

/** Whether the code after the header cannot be its body. */
function isBodyAbsent(failure: EmptyHeader): boolean {
  const { header, keyword, errorLine, next } = failure;
  const isSetApart = errorLine.line > header.line + 1;
  const isShallower = errorLine.indent.length < header.indent.length;
  if (errorLine === header || errorLine.code === "" || CLAUSE.test(errorLine.code)) {
    return true;
  }
  if (keyword === "class") {
    const isMember = /^(def \w+\((self|\))|@|pass$|["'])/.test(errorLine.code);
    const className = /^class (\w+)/.exec(header.code)?.[1] ?? "";
    return (
      !isMember &&
      (usesAny(failure, errorLine, [className]) ||
        errorLine.code.startsWith("class ") ||
        (getLineText(failure.source, errorLine.line - 1).trim() === "" &&
          !/^def \w+\(self/.test(next?.code ?? "")))
    );
  }
  return (
    (isSetApart && (isShallower || /^(def|class) /.test(errorLine.code))) ||
    (keyword === "def" && errorLine.code.startsWith("def ")) ||
    (keyword === "def" && errorLine.code.startsWith(`${header.code.slice(4).split("(")[0]}(`))
  );
}

/** The last comment between the header and the error line that is indented as a body would be. */
function findBodyComment({ source, lines, header, errorLine }: EmptyHeader): CodeLine | undefined {
  return lines
    .slice(header.line, errorLine.code === "" || errorLine === header ? undefined : errorLine.line)
    .filter(
      (line) =>
        line.code === "" &&
        getIndent(line).length > header.indent.length &&
        getLineText(source, line.line).trim() !== "",
    )
    .at(-1);
}

function proposePass(failure: EmptyHeader, diagnosis: Diagnosis): Diagnosis[] {
  const { source, header, keyword } = failure;
  const comment = findBodyComment(failure);
  // Without a comment that stands for the body, `pass` would hide code that is missing.
  if (!comment && keyword !== "class") {
    return [diagnosis];
  }
  const { line } = comment ?? header;
  const lineEnd = getLineOffset(source, line) + getLineText(source, line).length;
  const indent = comment ? getIndent(comment) : header.indent + getIndentUnit(source);
  return [{ ...diagnosis, edits: [insertAt(source, lineEnd, `\n${indent}pass`)] }, diagnosis];
}

/** Whether the error line makes as much sense where it is, after a body that is missing. */
function mayFollowBody(failure: EmptyHeader): boolean {
  const { source, header, keyword, parents, errorLine, next } = failure;
  const [parent] = parents;
  const isShallower = errorLine.indent !== "" && errorLine.indent.length < header.indent.length;
  const isFinalReturn =
    /^(if|for|while)$/.test(keyword) &&
    errorLine.code.startsWith("return") &&
    parent !== undefined &&
    getBlock(failure, parent).every((line) => line.isContinuation || line.line <= errorLine.line);
  const hasLoopLostExit =
    keyword === "if" &&
    parents.some(
      (loop) =>
        loop.code === "while True:" &&
        !getBlock(failure, loop).some(({ code }) => /\b(break|return|exit|quit)\b/.test(code)),
    );
  const isCompleteBlock =
    keyword === "if" &&
    /^(if|try|for)\b/.test(errorLine.code) &&
    next?.indent === header.indent + getIndentUnit(source);
  const endsWithComment =
    findBodyComment(failure) !== undefined && getLineText(source, errorLine.line - 1).trim() === "";
  return isShallower || isFinalReturn || hasLoopLostExit || isCompleteBlock || endsWithComment;
}

function proposeIndents(failure: EmptyHeader): Diagnosis[] {
  const { source, header, keyword, parents, errorLine, next } = failure;
  const unit = getIndentUnit(source);
  const startsSection =
    /^(if __name__|def )/.test(header.code) &&
    parents[0]?.code.startsWith("class ") !== true &&
    getLineText(source, header.line - 1).trim() === "";
  const regularIndent = parents[0] && !startsSection ? parents[0].indent + unit : "";
  if (header.indent === regularIndent + unit && errorLine.indent === header.indent) {
    const text = `Line ${header.line} is indented as far as the code that belongs to it. Move this ‹${keyword}› one step to the left.`;
    return [{ cause: "overindented-header", text, edits: [setIndent(header, regularIndent)] }];
  }
  const diagnosis = {
    cause: "missing-indent",
    text: `Line ${header.line} ends with a colon, so the code that belongs to this ‹${keyword}› has to be indented under it. Add spaces at the start of line ${errorLine.line}.`,
  };
  const indent = header.indent + unit;
  const isHeader = BLOCK_KEYWORD.test(errorLine.code);
  const isOnlyLineWrong = next && next.indent.length > (isHeader ? indent : header.indent).length;
  if (!isOnlyLineWrong && mayFollowBody(failure)) {
    const text = `The ‹${keyword}› on line ${header.line} has no indented code under it. If line ${errorLine.line} belongs to it, indent that line. If not, write what the ‹${keyword}› should do, or put an indented ‹pass› there for now.`;
    return [{ cause: "empty-block", text, location: header }];
  }
  return [
    ...(isOnlyLineWrong ? [[setIndent(errorLine, isHeader ? indent : next.indent)]] : []),
    ...(errorLine.indent.length < header.indent.length && !isHeader
      ? [[setIndent(errorLine, indent)]]
      : []),
    shiftLines(findUnindentedBody(failure, header), indent),
    shiftLines(getBlock(failure, errorLine), indent),
    undefined,
  ].map((edits) => ({ ...diagnosis, edits }));
}

export function diagnoseMissingIndent(syntaxFailure: SyntaxFailure): Diagnosis[] {
  const { errorLine, lines, message } = syntaxFailure;
  const header = lines[Number(/expected an indented block.* on line (\d+)/.exec(message)?.[1]) - 1];
  if (!header) {
    return [];
  }
  const failure: EmptyHeader = {
    ...syntaxFailure,
    header,
    keyword: BLOCK_KEYWORD.exec(header.code)?.[1] ?? "",
    parents: getOpenLines(syntaxFailure, header).filter(
      ({ indent }) => indent.length < header.indent.length,
    ),
    next: takeLinesBelow(syntaxFailure, errorLine, () => true).find((line) => !line.isContinuation),
  };
  if (!isBodyAbsent(failure)) {
    return proposeIndents(failure);
  }
  const commentNote = findBodyComment(failure) ? ", and a comment doesn't count" : "";
  const text = `The ‹${failure.keyword}› on line ${header.line} has no indented code under it${commentNote}. Write what it should do, or put an indented ‹pass› there for now.`;
  return proposePass(failure, { cause: "empty-block", text, location: header });
}
