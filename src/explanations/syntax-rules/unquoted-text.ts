import type { Diagnosis } from "@/explanations/diagnosis";
import { getLineText, insertAt, replaceRange } from "@/explanations/source/source-file";
import { KEYWORDS } from "@/explanations/spelling";
import { quoteCode } from "@/explanations/wording";
import { NAME, buildPattern, isNameBound } from "./syntax-failure";
import type { SyntaxFailure } from "./syntax-failure";

export function diagnoseUnquotedText(failure: SyntaxFailure): Diagnosis | undefined {
  const { source, errorLine } = failure;
  const rawCode = getLineText(source, errorLine.line).slice(errorLine.indent.length).trimEnd();
  const match =
    /^(.*?\b(?:print|input)\()([^"()]+(?:\([^"()]*\)[^"()]*)?)\)/.exec(rawCode) ??
    /^(\w+ = |return )([^"()]+)$/.exec(rawCode);
  const [, before = "", content = ""] = match ?? [];
  const lastArgument = /(?:, ?| \+ )(\w+)$/.exec(content);
  const endsWithVariable =
    lastArgument && before.endsWith("(") && isNameBound(failure, lastArgument[1] ?? "");
  const text = endsWithVariable ? content.slice(0, lastArgument.index) : content;
  const words = [...text.matchAll(buildPattern`${NAME}`)].map(([word]) => word);
  const [firstWord] = words;
  const unboundCount = words.filter((word) => !isNameBound(failure, word)).length;
  if (
    !firstWord ||
    text.startsWith("'") ||
    /[+=[\]]|\w\((?!s\))/.test(text) ||
    unboundCount * 2 < words.length ||
    (isNameBound(failure, firstWord) && words.length < 3)
  ) {
    return undefined;
  }
  const from = errorLine.from + before.length;
  return {
    cause: "unquoted-text",
    text: `${quoteCode(text)} has no quotes around it, so Python tries to read it as code. Put text between quotes.`,
    edits: [replaceRange({ source, from, to: from + text.length }, `"${text}"`)],
  };
}

export function diagnoseProseLine(failure: SyntaxFailure): Diagnosis | undefined {
  const { source, errorLine } = failure;
  const text = getLineText(source, errorLine.line).trim();
  const firstWord = text.split(" ")[0] ?? "";
  if (
    !/^[A-Za-z][\w',.!?-]*(?: [\w',.!?-]+)+$/.test(text) ||
    KEYWORDS.includes(firstWord) ||
    errorLine.isContinuation ||
    (text.split(" ").length < 3 && !/^[A-Z][a-z]+ [A-Za-z]+$/.test(text))
  ) {
    return undefined;
  }
  return {
    cause: "comment-without-hash",
    text: "This line reads like a note, but Python tries to run it as code. Start it with ‹#› to make it a comment.",
    edits: [insertAt(source, errorLine.from, "# ")],
  };
}
