import {
  concatSpans,
  type ConsoleLine,
  countColumns,
  createEmptyLine,
  type OutputSpan,
  replaceSpans,
  sliceSpans,
} from "./console-line";

export const MAX_LINE_COUNT = 5000;
export const MAX_CHARACTER_COUNT = 1_000_000;
/** A longer line continues in the next one, so that no single text view grows without bound. */
const MAX_LINE_LENGTH = 1000;

/** Bounded lines of text with a cursor, as in a terminal that is as tall as its scrollback. */
export class LineBuffer {
  /** The last line is the unfinished one, which is empty after a newline. */
  lines: ConsoleLine[] = [createEmptyLine(0)];
  droppedLineCount = 0;
  private characterCount = 0;
  private cursorIndex = 0;
  /** Null at the end of the line, where text is appended without counting columns. */
  private cursorColumn: number | null = null;

  get cursorLine(): ConsoleLine {
    const line = this.lines[this.cursorIndex];
    if (line === undefined) {
      throw new Error(`cursorIndex ${this.cursorIndex} is outside ${this.lines.length} lines`);
    }
    return line;
  }

  get column(): number {
    return this.cursorColumn ?? countColumns(this.cursorLine.text);
  }

  writeSpan(span: OutputSpan): void {
    if (this.cursorColumn === null) {
      this.appendSpan(span);
      return;
    }
    const { spans, text } = this.cursorLine;
    const start = this.cursorColumn;
    const end = start + countColumns(span.text);
    const length = countColumns(text);
    const padding = { ...span, style: null, text: " ".repeat(Math.max(start - length, 0)) };
    const leadingSpans = concatSpans(sliceSpans(spans, 0, start), [padding]);
    if (end >= length) {
      this.setSpans(leadingSpans);
      this.cursorColumn = null;
      this.appendSpan(span);
    } else {
      this.setSpans(concatSpans(leadingSpans, [span, ...sliceSpans(spans, end)]));
      this.cursorColumn = end;
    }
  }

  startNextLine(isContinuation = false): void {
    const isLastLine = this.cursorIndex === this.lines.length - 1;
    if (isLastLine) {
      this.lines.push(createEmptyLine(this.cursorLine.id + 1, isContinuation));
    }
    this.cursorIndex += 1;
    this.cursorColumn = isLastLine ? null : 0;
  }

  moveToColumn(column: number): void {
    this.cursorColumn = Math.min(Math.max(column, 0), MAX_LINE_LENGTH);
  }

  /** Keeps the column, and adds empty lines when `lineId` is past the last line. */
  moveToLine(lineId: number): void {
    const { column } = this;
    const offset = Math.min(lineId - this.cursorLine.id, MAX_LINE_COUNT);
    this.cursorIndex = Math.max(this.cursorIndex + Math.min(offset, 0), 0);
    for (let count = 0; count < offset; count += 1) {
      this.startNextLine();
    }
    this.cursorColumn = column;
  }

  /** Moves to an empty last line. */
  moveToEnd(): void {
    this.cursorIndex = this.lines.length - 1;
    this.cursorColumn = null;
    if (this.cursorLine.text !== "") {
      this.startNextLine();
    }
  }

  eraseLineFrom(column: number): void {
    this.cursorColumn = this.column;
    this.setSpans(sliceSpans(this.cursorLine.spans, 0, column));
  }

  eraseLinesBelow(): void {
    this.removeLines(this.cursorIndex + 1, this.lines.length);
  }

  eraseLinesAbove(): void {
    this.removeLines(0, this.cursorIndex);
    this.cursorIndex = 0;
    this.droppedLineCount = 0;
  }

  dropExcessLines(): void {
    const lineCount = this.lines.length - (this.lines.at(-1)?.text === "" ? 1 : 0);
    let dropCount = 0;
    let remainingCharacterCount = this.characterCount;
    while (
      lineCount - dropCount > MAX_LINE_COUNT ||
      remainingCharacterCount > MAX_CHARACTER_COUNT
    ) {
      remainingCharacterCount -= this.lines[dropCount]?.text.length ?? 0;
      dropCount += 1;
    }
    this.removeLines(0, dropCount);
    this.cursorIndex = Math.max(this.cursorIndex - dropCount, 0);
    this.droppedLineCount += dropCount;
  }

  private appendSpan(span: OutputSpan): void {
    let { text } = span;
    while (this.cursorLine.text.length + text.length > MAX_LINE_LENGTH) {
      const freeLength = Math.max(MAX_LINE_LENGTH - this.cursorLine.text.length, 0);
      const splitsSurrogatePair = (text.codePointAt(freeLength - 1) ?? 0) > 0xffff;
      const splitIndex = freeLength - (splitsSurrogatePair ? 1 : 0);
      this.setSpans(
        concatSpans(this.cursorLine.spans, [{ ...span, text: text.slice(0, splitIndex) }]),
      );
      text = text.slice(splitIndex);
      this.startNextLine(true);
      this.setSpans([]);
      this.cursorColumn = null;
    }
    this.setSpans(concatSpans(this.cursorLine.spans, [{ ...span, text }]));
  }

  private setSpans(spans: OutputSpan[]): void {
    const line = replaceSpans(this.cursorLine, spans);
    this.characterCount += line.text.length - this.cursorLine.text.length;
    this.lines[this.cursorIndex] = line;
  }

  private removeLines(startIndex: number, count: number): void {
    for (const line of this.lines.splice(startIndex, count)) {
      this.characterCount -= line.text.length;
    }
  }
}
