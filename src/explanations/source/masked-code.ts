import { getLineOffset, getLineText } from "./source-file";
import type { SourceFile, SourceLine, SourceRange } from "./source-file";

/** The range covers the line's code, without indentation, comment and trailing space. */
export interface CodeLine extends SourceRange, SourceLine {
  /** The masked text of the range. */
  code: string;
  indent: string;
  /** True when the line starts inside brackets or a string, or follows a backslash. */
  isContinuation: boolean;
}

/**
 * Source in which each character of a comment or of a string's content is replaced by a private-use
 * character. Offsets are unchanged, so a regular expression can match and rewrite code that does
 * not parse without touching the learner's text.
 */
export interface MaskedCode {
  masked: string;
  lines: CodeLine[];
  unmask: (text: string) => string;
}

const FIRST_MASK_CODE = 0xe000;
const MASK_CAPACITY = 6400;
const STRING_OR_COMMENT =
  /#.*|("""|''')((?:\\[^]|[^])*?)(\1|$(?![^]))|(["'])((?:\\[^]|(?!\4).)*)(\4?)/g;

function splitLines(source: SourceFile, structure: string, masked: string): CodeLine[] {
  let depth = 0;
  let isContinued = false;
  return source.lineOffsets.map((_, index) => {
    const line = index + 1;
    const start = getLineOffset(source, line);
    const end = start + getLineText(source, line).length;
    const text = structure.slice(start, end);
    const indent = /^[ \t]*/.exec(text)?.[0] ?? "";
    const from = start + indent.length;
    const to = Math.max(from, start + text.replace(/[ \t]+$/, "").length);
    const isContinuation = depth > 0 || isContinued;
    for (const [bracket] of text.matchAll(/[()[\]{}]/g)) {
      depth = Math.max(depth + ("([{".includes(bracket) ? 1 : -1), 0);
    }
    isContinued = text.endsWith("\\") || structure[end] === "_";
    return { source, line, from, to, indent, isContinuation, code: masked.slice(from, to) };
  });
}

export function maskCode(source: SourceFile): MaskedCode {
  const maskByCharacter = new Map<string, string>();
  const characters: string[] = [];

  function maskCharacter(character: string): string {
    if (!maskByCharacter.has(character) && characters.length < MASK_CAPACITY) {
      maskByCharacter.set(character, String.fromCharCode(FIRST_MASK_CODE + characters.length));
      characters.push(character);
    }
    return maskByCharacter.get(character) ?? character;
  }

  function replaceLiterals(
    replaceComment: (comment: string) => string,
    replaceContent: (content: string) => string,
  ): string {
    return source.content.replace(STRING_OR_COMMENT, (token: string, ...groups: unknown[]) => {
      const [opening, content, closing] = groups.slice(0, 6).filter((x) => typeof x === "string");
      return content === undefined
        ? replaceComment(token)
        : `${opening}${replaceContent(content)}${closing}`;
    });
  }

  function maskText(text: string): string {
    return text.replace(/[^\n]/g, maskCharacter);
  }

  const masked = replaceLiterals(maskText, maskText);
  const structure = replaceLiterals(
    (comment) => " ".repeat(comment.length),
    (content) => "_".repeat(content.length),
  );
  return {
    masked,
    lines: splitLines(source, structure, masked),
    unmask: (text) =>
      text.replace(
        /[\uE000-\uF8FF]/g,
        (mask) => characters[mask.charCodeAt(0) - FIRST_MASK_CODE] ?? mask,
      ),
  };
}
