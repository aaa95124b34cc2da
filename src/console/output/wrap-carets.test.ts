import { expect, test } from "vitest";
import { createErrorLines, joinLines } from "./console-line";
import { wrapCaretLines } from "./wrap-carets";

function wrapRows(rows, columnCount) {
  return joinLines(wrapCaretLines(createErrorLines(rows.join("\n")), columnCount)).split("\n");
}

test("a source line that fits is unchanged", () => {
  const rows = ['  File "main.py", line 1', "    print(totl)", "          ^^^^", "NameError"];

  expect(wrapRows(rows, 15)).toEqual(rows);
});

test("carets follow their characters to a wrapped row", () => {
  const rows = ['    print("The total is", totl)', "                          ^^^^"];

  expect(wrapRows(rows, 27)).toEqual(['    print("The total is",', "    totl)", "    ^^^^"]);
});

test("carets that span a break appear under both rows", () => {
  const rows = ["    abcdefghijkl", "    ~~~~~~~~^^^^"];

  expect(wrapRows(rows, 10)).toEqual(["    abcdef", "    ~~~~~~", "    ghijkl", "    ~~^^^^"]);
});

test("a caret past the end of a full row is kept", () => {
  expect(wrapRows(["    if abc", "          ^"], 10)).toEqual(["    if abc", "    ^"]);
});

test("a wide character takes two columns", () => {
  const rows = ['    f("你好😀", x)', "                ^"];

  expect(wrapRows(rows, 16)).toEqual(['    f("你好😀",', "    x)", "    ^"]);
});
