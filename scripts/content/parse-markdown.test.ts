import { expect, test } from "vitest";
import { parseLessonBlocks, parseProseBlocks, parseSpans } from "./parse-markdown";

test("parses inline styles and keeps HTML characters as text", () => {
  expect(parseSpans("**a** & *b*\n`c < \"d\"`")).toEqual([
    { kind: "strong", text: "a" },
    { kind: "text", text: " & " },
    { kind: "emphasis", text: "b" },
    { kind: "text", text: " " },
    { kind: "code", text: 'c < "d"' },
  ]);
});

test("parses headings, lists, tips and samples", () => {
  const spans = [{ kind: "text", text: "x" }];
  expect(parseLessonBlocks("## x\n\n- x\n- x\n\n1. x\n\n> x\n\n```text\n x\n```")).toEqual([
    { kind: "heading", spans },
    { kind: "list", isOrdered: false, items: [spans, spans] },
    { kind: "list", isOrdered: true, items: [spans] },
    { kind: "tip", spans },
    { kind: "sample", text: " x" },
  ]);
});

test("reads the options of a python fence", () => {
  const markdown = '```python {"stdin": ["a"], "raises": "ValueError"}\nint(input())\n```';
  expect(parseLessonBlocks(markdown)).toEqual([
    { kind: "program", code: "int(input())", stdin: ["a"], raises: "ValueError" },
  ]);
});

test.each([
  "# Title",
  "[link](page)",
  "a <b> tag",
  "| a |\n|---|\n| b |",
  "- outer\n  - inner",
  "> one\n>\n> two",
])("rejects %j", (markdown) => {
  expect(() => parseLessonBlocks(markdown)).toThrow("unsupported Markdown");
});

test("rejects a fence with no language", () => {
  expect(() => parseLessonBlocks("```\nx\n```")).toThrow("fence language");
});

test("rejects a python fence outside a lesson", () => {
  expect(() => parseProseBlocks("```python\nx\n```")).toThrow("only allowed in a lesson");
});
