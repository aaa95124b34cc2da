import { expect, test } from "vitest";
import { findNextErrorIndex, groupIntoBlocks, splitIntoFrames } from "./output-blocks";
import { Terminal } from "./terminal";

const TRACEBACK = `Traceback (most recent call last):
  File "main.py", line 2, in <module>
    money.split(10, 0)
  File "money.py", line 7, in split
    return total / count
ZeroDivisionError: division by zero`;

function createBlocks(...writes: ["stdout" | "stderr", string][]) {
  const terminal = new Terminal();
  writes.forEach(([stream, text]) => terminal.write(stream, text));
  return groupIntoBlocks(terminal.getSnapshot().lines);
}

test("a change of stream starts a block", () => {
  const blocks = createBlocks(["stdout", "a\nb\n"], ["stderr", "c\n"], ["stdout", "d"]);

  expect(blocks.map(({ kind, lines }) => [kind, lines.length])).toEqual([
    ["output", 2],
    ["error", 1],
    ["output", 1],
  ]);
});

test("a chained traceback is one block", () => {
  expect(createBlocks(["stderr", `${TRACEBACK}\n\nDuring handling\n\n${TRACEBACK}`])).toHaveLength(
    1,
  );
});

test("each part of a traceback leads to the location above it", () => {
  const [block] = createBlocks(["stderr", TRACEBACK]);

  expect(
    splitIntoFrames(block.lines).map(({ location, lines }) => [location, lines.length]),
  ).toEqual([
    [{ fileName: "main.py", line: 2 }, 3],
    [{ fileName: "money.py", line: 7 }, 3],
  ]);
});

test.each([
  [-1, 0],
  [0, 2],
  [2, 0],
])("the error after block %i is block %i", (blockIndex, expectedIndex) => {
  const blocks = createBlocks(["stderr", "a\n"], ["stdout", "b\n"], ["stderr", "c"]);

  expect(findNextErrorIndex(blocks, blockIndex)).toBe(expectedIndex);
});
