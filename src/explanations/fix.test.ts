import fc from "fast-check";
import { expect, test } from "vitest";
import { listDiffRows } from "./diff-rows";
import { applyFix, createFix } from "./fix";

const replacement = createFix("main.py", "a\nb\nc", "a\nB\nc");
const insertion = createFix("main.py", "a\nb", "import math\na\nb");

test("a fix turns the content that ran into the fixed content", () => {
  const content = fc.array(fc.constantFrom("a", "b", "", "    c")).map((lines) => lines.join("\n"));
  fc.assert(
    fc.property(content, content, (original, fixed) => {
      expect(applyFix(createFix("main.py", original, fixed), original)).toBe(fixed);
    }),
    { seed: 1 },
  );
});

test("a fix keeps edits made to other lines", () => {
  expect(applyFix(replacement, "edited\nb\nc\nadded")).toBe("edited\nB\nc\nadded");
});

test.each(["a\nb + 1\nc", "a\nnew\nb\nc", "a"])("a fix is refused for %j", (content) => {
  expect(applyFix(replacement, content)).toBeNull();
});

test("an insertion cannot be applied twice", () => {
  expect(applyFix(insertion, applyFix(insertion, "a\nb"))).toBeNull();
});

test("diff rows drop only the indentation that both sides share", () => {
  const rows = listDiffRows(createFix("main.py", "x\n    y", "x\n        y"));
  expect(rows).toEqual([
    { kind: "removed", code: "y", line: 2 },
    { kind: "added", code: "    y", line: null },
  ]);
});
