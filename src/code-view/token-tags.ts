import { tags, type Tag } from "@lezer/highlight";
import type { codeColors } from "@/styles/tokens";

export type TokenKind = keyof typeof codeColors;

/** Maps the parser's tags to the colour table. The editor page and static code both use it. */
export const TOKEN_TAGS: { kind: TokenKind; tag: Tag[] }[] = [
  { kind: "keyword", tag: [tags.keyword] },
  { kind: "string", tag: [tags.string] },
  { kind: "number", tag: [tags.number, tags.bool, tags.null] },
  {
    kind: "function",
    tag: [
      tags.function(tags.variableName),
      tags.function(tags.definition(tags.variableName)),
      tags.function(tags.propertyName),
      tags.meta,
    ],
  },
  { kind: "class", tag: [tags.className] },
  { kind: "operator", tag: [tags.operator, tags.escape] },
  { kind: "comment", tag: [tags.comment] },
  { kind: "plain", tag: [tags.derefOperator] },
];
