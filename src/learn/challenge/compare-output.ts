export interface OutputDifference {
  /** Starts at 1. */
  lineNumber: number;
  /** Undefined when that output ends before `lineNumber`. */
  expectedLine: string | undefined;
  actualLine: string | undefined;
}

/** Splits `output` into lines, without the whitespace that ends each line or the whole text. */
export function splitOutputLines(output: string): string[] {
  const text = output.trimEnd();
  return text === "" ? [] : text.split("\n").map((line) => line.trimEnd());
}

export function findFirstDifference(expected: string, actual: string): OutputDifference | null {
  const expectedLines = splitOutputLines(expected);
  const actualLines = splitOutputLines(actual);
  const longerLines = actualLines.length > expectedLines.length ? actualLines : expectedLines;
  const index = longerLines.findIndex((_, index) => expectedLines[index] !== actualLines[index]);
  if (index === -1) {
    return null;
  }
  return {
    lineNumber: index + 1,
    expectedLine: expectedLines[index],
    actualLine: actualLines[index],
  };
}

function removeWhitespace(line: string): string {
  return line.replace(/\s/g, "");
}

function removePunctuation(line: string): string {
  return line.replace(/[.,:;!?'"‘’“”]/g, "");
}

/** Tells the learner where to look, and names the differences that are easy to overlook. */
export function describeDifference(difference: OutputDifference): string {
  const { lineNumber, expectedLine, actualLine } = difference;
  if (actualLine === undefined) {
    return lineNumber === 1
      ? "Your program printed nothing."
      : `Your output ends too soon: line ${lineNumber} is missing.`;
  }
  if (expectedLine === undefined) {
    return `Your output is too long: it should end before line ${lineNumber}.`;
  }
  const subject = `Line ${lineNumber} of your output`;
  if (expectedLine.toLowerCase() === actualLine.toLowerCase()) {
    return `${subject} is nearly right. Check the capital letters.`;
  }
  if (removeWhitespace(expectedLine) === removeWhitespace(actualLine)) {
    return `${subject} is nearly right. Check the spaces.`;
  }
  const hasDigits = /\d/.test(expectedLine);
  if (!hasDigits && removePunctuation(expectedLine) === removePunctuation(actualLine)) {
    return `${subject} is nearly right. Check the punctuation.`;
  }
  return `${subject} is different.`;
}
