import { highlightCode, tagHighlighter } from "@lezer/highlight";
import { parser } from "@lezer/python";
import { TOKEN_TAGS, type TokenKind } from "./token-tags";

export interface CodeToken {
  text: string;
  kind: TokenKind;
}

const highlighter = tagHighlighter(TOKEN_TAGS.map(({ kind, tag }) => ({ tag, class: kind })));

function getTokenKind(classNames: string): TokenKind {
  const innermostName = classNames.split(" ").pop();
  return TOKEN_TAGS.find(({ kind }) => kind === innermostName)?.kind ?? "plain";
}

/** Returns the tokens of each line of `code`. An empty line has none. Invalid code is accepted. */
export function highlightPython(code: string): CodeToken[][] {
  let currentLine: CodeToken[] = [];
  const lines = [currentLine];
  highlightCode(
    code,
    parser.parse(code),
    highlighter,
    (text, classNames) => currentLine.push({ text, kind: getTokenKind(classNames) }),
    () => {
      currentLine = [];
      lines.push(currentLine);
    },
  );
  return lines;
}
