import { expect, test } from "vitest";
import { highlightPython } from "./highlight-python";

test.each([
  ["def add(a): pass", "def", "keyword"],
  ["def add(a): pass", "add", "function"],
  ["class Dog: pass", "Dog", "class"],
  ["print(1)", "print", "function"],
  ["name.upper()", "upper", "function"],
  ["x = 1.5", "1.5", "number"],
  ["x = True", "True", "number"],
  ["x = 2 * 3", "*", "operator"],
  ["x = 'a'", "'a'", "string"],
  ["x = 1  # note", "# note", "comment"],
  ["x = f'a {total}'", "{total}", "plain"],
])("in %s, %s is a %s token", (code, text, kind) => {
  expect(highlightPython(code)[0]).toContainEqual({ text, kind });
});

test("a string keeps its kind across lines", () => {
  expect(highlightPython('"""a\nif b"""')[1]).toEqual([{ text: 'if b"""', kind: "string" }]);
});

test.each(["", "a\n\n  b\n", "def (:\n\t'unclosed", "print('🐍 <b>')"])(
  "the tokens of %j join to the same text",
  (code) => {
    const lines = highlightPython(code).map((tokens) => tokens.map(({ text }) => text).join(""));
    expect(lines).toEqual(code.split("\n"));
  },
);
