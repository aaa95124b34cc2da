import type { Diagnosis } from "@/explanations/diagnosis";
import {
  getIndentUnit,
  getLineRange,
  insertLineBefore,
  replaceRange,
} from "@/explanations/source/source-file";
import { getBlock, shiftLines } from "./blocks";
import { getStatementsAbove } from "./syntax-failure";
import type { SyntaxFailure, SyntaxRule } from "./syntax-failure";

/** Indents the top-level statement that holds the error into the block that ends just above it. */
function proposeIndentInto(
  failure: SyntaxFailure,
  headerPattern: RegExp,
  diagnosis: Diagnosis,
): Diagnosis[] {
  const { errorLine } = failure;
  const above = getStatementsAbove(failure, errorLine);
  const first = [errorLine, ...above].find(
    (line) => line.indent === "" && !/^(else|elif)\b/.test(line.code),
  );
  const header =
    first &&
    getStatementsAbove(failure, first).find(
      (line) =>
        line.indent === "" &&
        (line.code.endsWith(":") || failure.lines[line.line - 2]?.code === ""),
    );
  if (!first || !header || !headerPattern.test(header.code)) {
    return [diagnosis];
  }
  const lastLine = getBlock(failure, header).at(-1)?.line ?? header.line;
  const endLine = getBlock(failure, errorLine).at(-1)?.line ?? errorLine.line;
  const movedLines = failure.lines.slice(lastLine, endLine).filter((line) => line.code !== "");
  const text = `${diagnosis.text} Indent it so that it belongs to line ${header.line}.`;
  return [
    { ...diagnosis, text, edits: shiftLines(movedLines, getIndentUnit(failure.source)) },
    diagnosis,
  ];
}

function diagnoseOutsideFunction(failure: SyntaxFailure): Diagnosis[] {
  const keyword = /^'(return|yield|await)' outside (?:async )?function/.exec(failure.message)?.[1];
  if (keyword === "await") {
    const text =
      "‹await› only works inside a function that starts with ‹async def›. Put this code in one, and start it with ‹asyncio.run(…)›.";
    return [{ cause: "await-outside-function", text }];
  }
  const text = `‹${keyword}› only works inside a function, and this one is outside any ‹def›.`;
  const candidates = keyword
    ? proposeIndentInto(failure, /^def /, { cause: "return-outside-function", text })
    : [];
  return candidates.map((candidate) =>
    candidate.edits
      ? candidate
      : {
          ...candidate,
          text: `${text} To show a value, use ‹print›. To leave a loop, use ‹break›.`,
        },
  );
}

function diagnoseOutsideLoop(failure: SyntaxFailure): Diagnosis[] {
  const keyword = /^'(break|continue)' (?:outside|not properly in) loop/.exec(failure.message)?.[1];
  const text = `‹${keyword}› only works inside a ‹for› or ‹while› loop, and this one is outside any loop.`;
  if (!keyword) {
    return [];
  }
  const diagnosis = { cause: "break-outside-loop", text };
  const candidates: Diagnosis[] =
    failure.errorLine.indent === ""
      ? [diagnosis]
      : proposeIndentInto(failure, /^(for|while) /, diagnosis);
  return candidates.map((candidate) =>
    candidate.edits
      ? candidate
      : {
          ...candidate,
          text: `${text} Indent it into a loop, or use ‹return› to leave a function.`,
        },
  );
}

function diagnoseLateGlobal(failure: SyntaxFailure): Diagnosis[] {
  const { source, errorLine, message } = failure;
  const name = /name '(.+)' is (?:assigned to before|used prior to) global/.exec(message)?.[1];
  const header = getStatementsAbove(failure, errorLine).find((line) =>
    line.code.startsWith("def "),
  );
  const firstBodyLine = header && getBlock(failure, header)[1];
  if (!name) {
    return [];
  }
  const diagnosis = {
    cause: "late-global",
    text: `‹global ${name}› belongs at the top of a function, before the first line that uses ‹${name}›.`,
    location: errorLine,
  };
  const removal = replaceRange(getLineRange(source, errorLine.line, errorLine.line), "");
  return firstBodyLine && errorLine.indent !== ""
    ? [
        { ...diagnosis, edits: [insertLineBefore(firstBodyLine, errorLine.code), removal] },
        diagnosis,
      ]
    : [diagnosis];
}

function diagnoseScopeConflict({ message, errorLine }: SyntaxFailure): Diagnosis[] {
  const parameter = /name '(.+)' is parameter and global/.exec(message)?.[1];
  if (parameter) {
    const text = `‹${parameter}› is already a parameter of this function, so it can't be ‹global› too. Remove one of the two.`;
    return [{ cause: "global-parameter", text }];
  }
  const diagnosis = {
    cause: "nonlocal-without-function",
    text: "‹nonlocal› is for a variable of an outer function. For a variable at the top of the file, use ‹global›.",
  };
  const edits = [replaceRange({ ...errorLine, to: errorLine.from + "nonlocal".length }, "global")];
  return message.startsWith("no binding for nonlocal") ? [{ ...diagnosis, edits }] : [];
}

function diagnoseClauseOrder(failure: SyntaxFailure): Diagnosis | undefined {
  const { errorLine, message } = failure;
  const above = getStatementsAbove(failure, errorLine);
  if (message.includes("expected 'except' or 'finally'")) {
    const location = above.find((line) => line.code.startsWith("try"));
    const text =
      "Every ‹try› needs an ‹except› lined up under it, to say what should happen when something goes wrong. Add one, such as ‹except ValueError:›.";
    return { cause: "try-without-except", text, location };
  }
  if (message.includes("default 'except:' must be last")) {
    return {
      cause: "bare-except-first",
      text: "A plain ‹except:› catches every error, so it has to be the last ‹except›. Move it below the others.",
    };
  }
  const clause = /^(else|elif|except)\b.*:$/.exec(errorLine.code)?.[1];
  const sibling = above.find((line) => line.indent.length <= errorLine.indent.length);
  if (
    clause &&
    clause !== "except" &&
    sibling?.indent === errorLine.indent &&
    sibling.code.startsWith("else")
  ) {
    const text = `This ‹${clause}› comes after the ‹else› on line ${sibling.line}. An ‹if› can have only one ‹else›, and it has to be last. Move it, or change it to an ‹elif› with a condition.`;
    return { cause: "clause-after-else", text };
  }
  if (clause && (sibling?.indent !== errorLine.indent || !sibling.code.endsWith(":"))) {
    const header = clause === "except" ? "try" : "if";
    return {
      cause: "orphan-clause",
      text: `This ‹${clause}› has no ‹${header}› to belong to. It has to come straight after an ‹${header}› block and line up with it.`,
    };
  }
  return undefined;
}

function diagnoseIncompleteConditional({ message }: SyntaxFailure): Diagnosis | undefined {
  if (!message.includes("expected 'else' after 'if' expression")) {
    return undefined;
  }
  return {
    cause: "conditional-without-else",
    text: "An ‹if› in the middle of a line needs an ‹else› value too: ‹first if condition else second›. Add one, or put the ‹if› on its own line.",
  };
}

export const MISPLACED_STATEMENT_RULES: SyntaxRule[] = [
  diagnoseOutsideFunction,
  diagnoseOutsideLoop,
  diagnoseLateGlobal,
  diagnoseScopeConflict,
  diagnoseClauseOrder,
  diagnoseIncompleteConditional,
];
