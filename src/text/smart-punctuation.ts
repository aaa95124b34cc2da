/** What a phone keyboard leaves in the field, the text it replaced, and the keys that were typed. */
const SUBSTITUTIONS = [
  { inserted: "“", removed: "", typed: '"' },
  { inserted: "”", removed: "", typed: '"' },
  { inserted: "‘", removed: "", typed: "'" },
  { inserted: "’", removed: "", typed: "'" },
  { inserted: "„", removed: "", typed: '"' },
  { inserted: "‚", removed: "", typed: "'" },
  { inserted: "\u00a0", removed: "", typed: " " },
  { inserted: "—", removed: "-", typed: "--" },
  { inserted: ". ", removed: " ", typed: "  " },
  // Some keyboards delete the first space in an edit of its own.
  { inserted: ". ", removed: "", typed: "  " },
];

/**
 * Undoes the smart quote, dash or double-space full stop that one keystroke produced, which React
 * Native has no prop to turn off. Pasted text is kept as it is.
 */
export function revertSmartPunctuation(previousText: string, text: string): string {
  let index = 0;
  while (index < text.length && text[index] === previousText[index]) {
    index += 1;
  }
  const substitution = SUBSTITUTIONS.find(
    ({ inserted, removed }) =>
      previousText.startsWith(removed, index) &&
      text.slice(index) === inserted + previousText.slice(index + removed.length),
  );
  if (substitution === undefined) {
    return text;
  }
  return (
    text.slice(0, index) + substitution.typed + text.slice(index + substitution.inserted.length)
  );
}
