import { describe, expect, test } from "vitest";
import { colors } from "@/styles/tokens";
import { joinLines } from "./console-line";
import { MAX_CHARACTER_COUNT, MAX_LINE_COUNT } from "./line-buffer";
import { Terminal } from "./terminal";

function createTerminal(...chunks: string[]) {
  const terminal = new Terminal();
  chunks.forEach((chunk) => terminal.write("stdout", chunk));
  return terminal;
}

function getText(terminal: Terminal) {
  return joinLines(terminal.getSnapshot().lines);
}

function getLine(terminal: Terminal, index: number) {
  return terminal.getSnapshot().lines[index];
}

function createNumberedLines(lineCount: number) {
  return Array.from({ length: lineCount }, (_, index) => `${index + 1}\n`).join("");
}

const CONTROL_CASES = [
  ["a carriage return overwrites the line", "10%\r55%\r100%\n", "100%\n"],
  ["a carriage return keeps the text that is not overwritten", "abcdef\rXY", "XYcdef"],
  ["CRLF ends a line", "one\r\ntwo\r\n", "one\ntwo\n"],
  ["overwriting counts an emoji as one character", "🐍🐍c\rab", "abc"],
  ["a backspace moves left", "ab\bX", "aX"],
  ["a tab advances to the next multiple of eight", "ab\tc", "ab      c"],
  ["the bell prints nothing", "a\x07b", "ab"],
  ["erase line removes the rest of the line", "abcdef\rXY\x1b[K", "XY"],
  ["erase whole line empties it", "abcdef\x1b[2K\rZ", "Z"],
  ["erase display clears the screen", "one\ntwo\x1b[2Jthree", "three"],
  ["home and erase below clear the screen", "one\ntwo\n\x1b[H\x1b[Jthree", "three"],
  ["the clear command's sequence clears the screen", "one\n\x1b[H\x1b[2J\x1b[3Jtwo\n", "two\n"],
  ["a terminal reset clears the screen", "one\n\x1bctwo", "two"],
  ["cursor up rewrites an earlier line", "one\ntwo\n\x1b[2AONE\n", "ONE\ntwo\n"],
  ["cursor up stops at the first line", "one\n\x1b[99AX", "Xne\n"],
  ["cursor position pads to its row and column", "\x1b[2;3HX", "\n  X"],
  ["an unknown sequence prints nothing", "\x1b[?25la\x1b[?25h", "a"],
];

test.each(CONTROL_CASES)("%s", (_name, output, expectedText) => {
  expect(getText(createTerminal(output))).toBe(expectedText);
});

test.each(CONTROL_CASES)("%s, one character at a time", (_name, output, expectedText) => {
  expect(getText(createTerminal(...Array.from(output)))).toBe(expectedText);
});

describe("colours", () => {
  test("a colour applies until it is reset", () => {
    const { spans } = getLine(createTerminal("\x1b[31mred\x1b[0m plain"), 0);

    expect(spans.map(({ text, style }) => [text, style?.color])).toEqual([
      ["red", "#E07070"],
      [" plain", undefined],
    ]);
  });

  test("a colour continues on the next line", () => {
    const { spans } = getLine(createTerminal("\x1b[38;2;1;2;3mone\n", "two"), 1);

    expect(spans[0].style.color).toBe("rgb(1, 2, 3)");
  });

  test("black text without a background stays readable", () => {
    expect(getLine(createTerminal("\x1b[30mx"), 0).spans[0].style.color).toBe(colors.lineNumber);
  });

  test("a colour does not reach the next run", () => {
    const terminal = createTerminal("\x1b[31mred");

    terminal.beginRun();
    terminal.write("stdout", "plain");

    expect(getLine(terminal, 1).spans[0].style).toBeNull();
  });
});

describe("streams", () => {
  test("an error starts its own line", () => {
    const terminal = createTerminal("Age: ");

    terminal.write("stderr", "Traceback\n");

    expect(getText(terminal)).toBe("Age: \nTraceback\n");
  });

  test("an answer follows its prompt", () => {
    const terminal = createTerminal("Name? ");

    terminal.writeAnswer("Ana");

    expect(getText(terminal)).toBe("Name? Ana\n");
  });

  test("a traceback line carries its project location", () => {
    const terminal = createTerminal();

    terminal.write("stderr", '  File "money.py", line 12, in split\n');

    expect(getLine(terminal, 0)).toMatchObject({ fileName: "money.py", line: 12 });
  });

  test("a standard library frame carries no location", () => {
    const terminal = createTerminal();

    terminal.write("stderr", '  File "/lib/python3.14/random.py", line 351, in choice\n');

    expect(getLine(terminal, 0).fileName).toBeNull();
  });

  test("printed text that looks like a traceback carries no location", () => {
    expect(getLine(createTerminal('  File "main.py", line 1\n'), 0).fileName).toBeNull();
  });
});

describe("limits", () => {
  test("exactly 5,000 lines are all kept", () => {
    const terminal = createTerminal(createNumberedLines(MAX_LINE_COUNT));

    expect(terminal.getSnapshot().droppedLineCount).toBe(0);
  });

  test("lines beyond 5,000 displace the earliest", () => {
    const terminal = createTerminal(createNumberedLines(MAX_LINE_COUNT + 3));

    expect([terminal.getSnapshot().droppedLineCount, getLine(terminal, 0).text]).toEqual([3, "4"]);
  });

  test("lines that the runtime dropped are counted with those before them", () => {
    const terminal = createTerminal("1\n2\n");

    terminal.skipLines(10);

    expect(terminal.getSnapshot().droppedLineCount).toBe(12);
  });

  test("output without newlines stays within the character limit", () => {
    const terminal = createTerminal(...Array(30).fill("x".repeat(100_000)));

    expect(getText(terminal).length).toBeLessThanOrEqual(MAX_CHARACTER_COUNT);
  });

  test("a long line is copied without added newlines", () => {
    const longLine = `a${"🐍".repeat(2000)}`;

    expect(getText(createTerminal(longLine))).toBe(longLine);
  });

  test("a long line is never split inside a surrogate pair", () => {
    const { lines } = createTerminal(`a${"🐍".repeat(2000)}`).getSnapshot();

    expect(lines.filter(({ text }) => !text.isWellFormed())).toEqual([]);
  });
});
