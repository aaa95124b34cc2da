import type { TextChange } from "./editor-messages";

export function applyChanges(content: string, changes: TextChange[]): string {
  let result = "";
  let offset = 0;
  for (const { from, to, text } of changes) {
    result += content.slice(offset, from) + text;
    offset = to;
  }
  return result + content.slice(offset);
}
