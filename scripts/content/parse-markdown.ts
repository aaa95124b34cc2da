import { Lexer, type MarkedToken, type Token, type Tokens } from "marked";
import { z } from "zod";
import type { LessonBlock, ProseBlock, Span } from "@/content/content-types";

const programOptionsSchema = z.strictObject({
  stdin: z.array(z.string()).default([]),
  raises: z.string().nullable().default(null),
});

/** `Token` also covers the tokens of extensions, which defeats narrowing. None is registered. */
function isBuiltInToken(token: Token): token is MarkedToken {
  return token.type !== "space";
}

function createUnsupportedError(token: Token): Error {
  const [firstLine] = token.raw.trim().split("\n");
  return new Error(`unsupported Markdown (${token.type}): ${firstLine}`);
}

function convertInlineTokens(tokens: Token[], kind: Span["kind"] = "text"): Span[] {
  return tokens.filter(isBuiltInToken).flatMap((token): Span[] => {
    switch (token.type) {
      case "text":
      case "escape":
        return [{ kind, text: token.text.replaceAll(/\s*\n\s*/g, " ") }];
      case "codespan":
        return [{ kind: "code", text: token.text }];
      case "strong":
        return convertInlineTokens(token.tokens, "strong");
      case "em":
        return convertInlineTokens(token.tokens, "emphasis");
      default:
        throw createUnsupportedError(token);
    }
  });
}

/** Converts a list item or a tip, whose only child must be one paragraph. */
function convertSingleParagraph(parent: Tokens.ListItem | Tokens.Blockquote): Span[] {
  const [child, ...siblings] = parent.tokens.filter(isBuiltInToken);
  if ((child?.type !== "paragraph" && child?.type !== "text") || siblings.length > 0) {
    throw createUnsupportedError(parent);
  }
  return convertInlineTokens(child.tokens ?? []);
}

function convertFence({ lang = "", text }: Tokens.Code): LessonBlock {
  if (lang === "text") {
    return { kind: "sample", text };
  }
  const match = /^python(?:\s+(\{.*\}))?$/.exec(lang);
  if (match === null) {
    throw new Error(`fence language must be "python" or "text", received "${lang}"`);
  }
  const options = programOptionsSchema.parse(JSON.parse(match[1] ?? "{}"));
  return { kind: "program", code: text, ...options };
}

function convertBlockToken(token: MarkedToken): LessonBlock {
  switch (token.type) {
    case "paragraph":
      return { kind: "paragraph", spans: convertInlineTokens(token.tokens) };
    case "heading":
      if (token.depth !== 2) {
        throw createUnsupportedError(token);
      }
      return { kind: "heading", spans: convertInlineTokens(token.tokens) };
    case "blockquote":
      return { kind: "tip", spans: convertSingleParagraph(token) };
    case "list":
      return {
        kind: "list",
        isOrdered: token.ordered,
        items: token.items.map(convertSingleParagraph),
      };
    case "code":
      return convertFence(token);
    default:
      throw createUnsupportedError(token);
  }
}

/** Throws for any Markdown that the lesson renderer cannot show. */
export function parseLessonBlocks(markdown: string): LessonBlock[] {
  return Lexer.lex(markdown).filter(isBuiltInToken).map(convertBlockToken);
}

export function parseProseBlocks(markdown: string): ProseBlock[] {
  return parseLessonBlocks(markdown).map((block) => {
    if (block.kind === "program") {
      throw new Error('a "python" fence is only allowed in a lesson; use a "text" fence');
    }
    return block;
  });
}

export function parseSpans(markdown: string): Span[] {
  return convertInlineTokens(Lexer.lexInline(markdown.trim()));
}
