export interface SourceFile {
  fileName: string;
  /** Line endings are always "\n". */
  content: string;
  lineOffsets: number[];
}

export interface SourceLine {
  source: SourceFile;
  line: number;
}

/** `from` and `to` are UTF-16 offsets into `source.content`. */
export interface SourceRange {
  source: SourceFile;
  from: number;
  to: number;
}

export interface TextEdit extends SourceRange {
  insert: string;
}

export function createSourceFile(fileName: string, rawContent: string): SourceFile {
  const content = rawContent.replace(/^\uFEFF/, "").replaceAll("\r\n", "\n");
  const lineOffsets = [0, ...[...content.matchAll(/\n/g)].map((match) => match.index + 1)];
  return { fileName, content, lineOffsets };
}

export function getLineNumber({ lineOffsets }: SourceFile, offset: number): number {
  let low = 0;
  let high = lineOffsets.length;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if ((lineOffsets[middle] ?? 0) <= offset) {
      low = middle;
    } else {
      high = middle;
    }
  }
  return low + 1;
}

export function getLineOffset(source: SourceFile, line: number): number {
  return source.lineOffsets[Math.max(line, 1) - 1] ?? source.content.length;
}

export function getLineText(source: SourceFile, line: number): string {
  const text = source.content.slice(getLineOffset(source, line), getLineOffset(source, line + 1));
  return text.replace(/\n$/, "");
}

export function getIndent({ source, line }: SourceLine): string {
  return /^[ \t]*/.exec(getLineText(source, line))?.[0] ?? "";
}

/** The file's own indentation step, or four spaces when it has no block yet. */
export function getIndentUnit(source: SourceFile): string {
  return /^[a-z].*:[ \t]*(?:#.*)?\n\s*?^([ \t]+)\S/m.exec(source.content)?.[1] ?? "    ";
}

/** Converts Python's 1-based code point column to an offset. */
export function getOffset(source: SourceFile, line: number, column: number): number {
  const codePoints = Array.from(getLineText(source, line)).slice(0, Math.max(column - 1, 0));
  return getLineOffset(source, line) + codePoints.join("").length;
}

/** The range of whole lines, including the last line's newline. */
export function getLineRange(source: SourceFile, firstLine: number, lastLine: number): SourceRange {
  return {
    source,
    from: getLineOffset(source, firstLine),
    to: getLineOffset(source, lastLine + 1),
  };
}

export function getRangeText({ source, from, to }: SourceRange): string {
  return source.content.slice(from, to);
}

export function replaceRange({ source, from, to }: SourceRange, insert: string): TextEdit {
  return { source, from, to, insert };
}

export function insertAt(source: SourceFile, offset: number, insert: string): TextEdit {
  return { source, from: offset, to: offset, insert };
}

export function insertLineBefore(location: SourceLine, code: string): TextEdit {
  const { source, line } = location;
  return insertAt(source, getLineOffset(source, line), `${getIndent(location)}${code}\n`);
}

export function setIndent(location: SourceLine, indent: string): TextEdit {
  const from = getLineOffset(location.source, location.line);
  return { source: location.source, from, to: from + getIndent(location).length, insert: indent };
}

/** Applies edits of one file. An edit that overlaps an earlier one is skipped. */
export function applyEdits(source: SourceFile, edits: TextEdit[]): string {
  let content = "";
  let offset = 0;
  for (const edit of [...edits].sort((first, second) => first.from - second.from)) {
    if (edit.from >= offset) {
      content += source.content.slice(offset, edit.from) + edit.insert;
      offset = edit.to;
    }
  }
  return content + source.content.slice(offset);
}
