/* oxlint-disable no-control-regex -- This module interprets control characters. */
import { createAnsiStyleReader } from "./ansi-style";
import type { AnsiStyle, ConsoleLine, ConsoleStream } from "./console-line";
import { LineBuffer } from "./line-buffer";

const TAB_WIDTH = 8;
// A CSI sequence, a window title sequence, a two-character escape, or one control character.
const CONTROL_TOKEN =
  /(\x1b\[[0-?]*[ -/]*[@-~]|\x1b\][^\x07\x1b\n]*(?:\x07|\x1b\\)|\x1b[0-~]|[\x00-\x1f\x7f])/;
const UNFINISHED_SEQUENCE = /\x1b(?:\[[0-?]{0,32})?$/;

export interface TerminalSnapshot {
  /** The last line is the unfinished one, which is empty after a newline. */
  lines: ConsoleLine[];
  droppedLineCount: number;
}

/** Turns a program's output into lines, applying control characters and ANSI sequences. */
export class Terminal {
  private readonly buffer = new LineBuffer();
  private readStyle = createAnsiStyleReader();
  private style: AnsiStyle | null = null;
  private unfinishedSequence = "";
  /** The line that "cursor home" addresses: the first since the run began or the screen cleared. */
  private homeLineId = 0;

  write(stream: "stdout" | "stderr", chunk: string): void {
    const text = this.unfinishedSequence + chunk;
    this.unfinishedSequence = UNFINISHED_SEQUENCE.exec(text.slice(-40))?.[0] ?? "";
    const tokens = text.slice(0, text.length - this.unfinishedSequence.length).split(CONTROL_TOKEN);
    tokens.forEach((token, index) => {
      const isControlToken = index % 2 === 1;
      if (isControlToken) {
        this.applyControlToken(stream, token);
      } else if (token !== "") {
        this.writeText(stream, token);
      }
    });
    this.buffer.dropExcessLines();
  }

  /** Shows the user's answer after its prompt, as typed, and ends the line. */
  writeAnswer(text: string): void {
    this.buffer.writeSpan({ text, stream: "stdin", style: null });
    this.buffer.startNextLine();
    this.buffer.dropExcessLines();
  }

  writeSystemLine(text: string): void {
    this.buffer.moveToEnd();
    this.buffer.writeSpan({ text, stream: "system", style: null });
    this.buffer.startNextLine();
    this.buffer.dropExcessLines();
  }

  /** Accounts for lines that the runtime dropped, which are newer than every line held here. */
  skipLines(lineCount: number): void {
    this.buffer.moveToEnd();
    const { droppedLineCount, lines } = this.buffer;
    const totalCount = droppedLineCount + lines.length - 1 + lineCount;
    this.buffer.eraseLinesAbove();
    this.buffer.droppedLineCount = totalCount;
  }

  /** Resets the colours and the cursor, so that one run cannot affect the next. */
  beginRun(): void {
    this.buffer.moveToEnd();
    this.homeLineId = this.buffer.cursorLine.id;
    this.readStyle = createAnsiStyleReader();
    this.style = null;
    this.unfinishedSequence = "";
  }

  clear(): void {
    this.buffer.moveToEnd();
    this.clearFinishedLines();
  }

  /** Keeps the cursor's line, which holds the prompt while the program awaits input. */
  clearFinishedLines(): void {
    this.buffer.eraseLinesBelow();
    this.buffer.eraseLinesAbove();
    this.homeLineId = this.buffer.cursorLine.id;
  }

  getSnapshot(): TerminalSnapshot {
    return { lines: [...this.buffer.lines], droppedLineCount: this.buffer.droppedLineCount };
  }

  private writeText(stream: ConsoleStream, text: string): void {
    const line = this.buffer.cursorLine;
    // An error starts its own line, even after `print(..., end="")`.
    if (line.text !== "" && line.stream !== stream) {
      this.buffer.moveToEnd();
    }
    this.buffer.writeSpan({ text, stream, style: this.style });
  }

  private applyControlToken(stream: ConsoleStream, token: string): void {
    const { buffer } = this;
    if (token === "\n") {
      buffer.startNextLine();
    } else if (token === "\r") {
      buffer.moveToColumn(0);
    } else if (token === "\b") {
      buffer.moveToColumn(buffer.column - 1);
    } else if (token === "\t") {
      this.writeText(stream, " ".repeat(TAB_WIDTH - (buffer.column % TAB_WIDTH)));
    } else if (token === "\x1bc") {
      this.clear();
    } else if (token.startsWith("\x1b[") && token.endsWith("m")) {
      this.style = this.readStyle(token);
    } else if (token.startsWith("\x1b[")) {
      this.applyCursorSequence(token);
    }
  }

  private applyCursorSequence(sequence: string): void {
    const { buffer } = this;
    const parameters = sequence.slice(2, -1).split(";");
    const [first = 0, second = 0] = parameters.map((value) => Number(value) || 0);
    const count = Math.max(first, 1);
    switch (sequence.at(-1)) {
      case "A":
        return buffer.moveToLine(Math.max(buffer.cursorLine.id - count, this.homeLineId));
      case "B":
        return buffer.moveToLine(buffer.cursorLine.id + count);
      case "C":
        return buffer.moveToColumn(buffer.column + count);
      case "D":
        return buffer.moveToColumn(buffer.column - count);
      case "F":
        buffer.moveToLine(Math.max(buffer.cursorLine.id - count, this.homeLineId));
        return buffer.moveToColumn(0);
      case "G":
        return buffer.moveToColumn(count - 1);
      case "H":
      case "f":
        buffer.moveToLine(this.homeLineId + count - 1);
        return buffer.moveToColumn(second - 1);
      case "J":
        if (first !== 0) {
          return this.clear();
        }
        buffer.eraseLineFrom(buffer.column);
        return buffer.eraseLinesBelow();
      case "K":
        return buffer.eraseLineFrom(first === 0 ? buffer.column : 0);
      default:
        return undefined;
    }
  }
}
