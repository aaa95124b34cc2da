import fc from "fast-check";
import { expect, test } from "vitest";
import { maskCode } from "./masked-code";
import { createSourceFile } from "./source-file";

test("masking keeps every offset and can be reversed", () => {
  const characters = fc.constantFrom('"', "'", '"""', "#", "\\", "\n", "(", "a", " ", "é", "😀");
  fc.assert(
    fc.property(fc.string({ unit: characters, maxLength: 40 }), (content) => {
      const { masked, unmask } = maskCode(createSourceFile("main.py", content));
      expect(masked).toHaveLength(content.length);
      expect(unmask(masked)).toBe(content);
    }),
    { seed: 1 },
  );
});

test("brackets in strings and comments do not continue a line", () => {
  const { lines } = maskCode(createSourceFile("main.py", 'a = "("  # (\nb = (1,\n2)\nc'));
  expect(lines.map((line) => line.isContinuation)).toEqual([false, false, true, false]);
});
