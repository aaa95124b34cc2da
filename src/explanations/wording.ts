const MAX_CODE_LENGTH = 48;
const MAX_LISTED_ITEMS = 6;

const TYPE_DESCRIPTIONS = new Map([
  ["str", "text"],
  ["int", "a whole number"],
  ["float", "a decimal number"],
  ["bool", "‹True› or ‹False›"],
  ["list", "a list"],
  ["tuple", "a tuple"],
  ["dict", "a dictionary"],
  ["set", "a set"],
  ["range", "a range"],
  ["bytes", "raw bytes"],
  ["NoneType", "‹None›"],
  ["function", "a function"],
  ["builtin_function_or_method", "a function"],
  ["method", "a method"],
  ["module", "a module"],
  ["type", "a class"],
  ["TextIOWrapper", "an open file"],
  ["_io.TextIOWrapper", "an open file"],
]);

export interface TextSegment {
  text: string;
  isCode: boolean;
}

export function splitInlineCode(text: string): TextSegment[] {
  return text
    .split(/‹([^›]*)›/)
    .map((part, index) => ({ text: part, isCode: index % 2 === 1 }))
    .filter((segment) => segment.text !== "");
}

/** Marks the learner's code or value as inline code, on one line and shortened to fit a card. */
export function quoteCode(code: string): string {
  const characters = Array.from(code.replace(/\s*\n\s*/g, " ").replace(/[‹›]/g, "'"));
  const ellipsis = characters.length > MAX_CODE_LENGTH ? "…" : "";
  return `‹${characters.slice(0, MAX_CODE_LENGTH).join("")}${ellipsis}›`;
}

export function describeType(type: string): string {
  return TYPE_DESCRIPTIONS.get(type) ?? `${/^[aeiou]/i.test(type) ? "an" : "a"} ‹${type}› object`;
}

export function formatCount(count: number, noun: string): string {
  return `${count === 0 ? "no" : count} ${noun}${count === 1 ? "" : "s"}`;
}

export function formatCodeList(items: string[]): string {
  const quoted = items.slice(0, MAX_LISTED_ITEMS).map(quoteCode);
  const last = items.length > MAX_LISTED_ITEMS ? "more" : quoted.pop();
  return quoted.length > 0 ? `${quoted.join(", ")} and ${last}` : (last ?? "");
}
