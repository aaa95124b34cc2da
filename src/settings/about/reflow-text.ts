/** Splits hard-wrapped text into paragraphs that wrap at any width, keeping list items apart. */
export function reflowText(text: string): string[] {
  return text
    .replace(/^[\s*]*[-=*]{4,}\s*$/gm, "")
    .split(/\n\s*\n|\n(?=\s*(?:[-*]|\d+\.|\(\w\)) )/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .filter((paragraph) => paragraph !== "");
}
