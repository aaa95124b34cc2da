export type ConsoleStream = "stdout" | "stderr" | "stdin" | "system";

export interface AnsiStyle {
  color: string | null;
  backgroundColor: string | null;
  isBold: boolean;
  isDim: boolean;
  isUnderlined: boolean;
}

/** A line mixes streams when an answer follows its prompt. */
export interface OutputSpan {
  text: string;
  stream: ConsoleStream;
  style: AnsiStyle | null;
}

export interface ConsoleLine {
  /** Increases by one with each line of a session. */
  id: number;
  stream: ConsoleStream;
  text: string;
  spans: OutputSpan[];
  /** The project location that this traceback line names. */
  fileName: string | null;
  line: number | null;
  /** True when this continues the line before it, which reached the length limit. */
  isContinuation: boolean;
}

// The `traceback` module prints the project's directory. A standard library frame has another one.
const TRACEBACK_LOCATION = /^[\s|]*File "(?:\/project\/)?(\w+\.py)", line (\d+)/;

export function createEmptyLine(id: number, isContinuation = false): ConsoleLine {
  return { id, stream: "stdout", text: "", spans: [], fileName: null, line: null, isContinuation };
}

export function replaceSpans(line: ConsoleLine, spans: OutputSpan[]): ConsoleLine {
  const text = spans.map((span) => span.text).join("");
  const stream = spans[0]?.stream ?? line.stream;
  const location = stream === "stderr" ? TRACEBACK_LOCATION.exec(text) : null;
  const fileName = location?.[1] ?? null;
  return { ...line, stream, text, spans, fileName, line: location && Number(location[2]) };
}

export function createErrorLines(stderr: string): ConsoleLine[] {
  return stderr
    .split("\n")
    .map((text, id) =>
      replaceSpans(createEmptyLine(id), [{ text, stream: "stderr", style: null }]),
    );
}

/** Merges neighbours that look alike, so that a line written piece by piece stays one span. */
export function concatSpans(spans: OutputSpan[], addedSpans: OutputSpan[]): OutputSpan[] {
  const mergedSpans = [...spans];
  for (const span of addedSpans) {
    const lastSpan = mergedSpans.at(-1);
    if (lastSpan?.stream === span.stream && lastSpan.style === span.style) {
      mergedSpans[mergedSpans.length - 1] = { ...span, text: lastSpan.text + span.text };
    } else if (span.text !== "") {
      mergedSpans.push(span);
    }
  }
  return mergedSpans;
}

/** Columns count code points, so that overwriting never splits a surrogate pair. */
export function countColumns(text: string): number {
  return Array.from(text).length;
}

export function sliceSpans(spans: OutputSpan[], start: number, end = Infinity): OutputSpan[] {
  let spanStart = 0;
  return spans.flatMap((span) => {
    const characters = Array.from(span.text);
    const text = characters
      .slice(Math.max(start - spanStart, 0), Math.max(end - spanStart, 0))
      .join("");
    spanStart += characters.length;
    return text === "" ? [] : [{ ...span, text }];
  });
}

export function joinLines(lines: ConsoleLine[]): string {
  return lines
    .map((line, index) => (index === 0 || line.isContinuation ? line.text : `\n${line.text}`))
    .join("");
}
