import type { ShortcutAction } from "@/editor/editor-messages";
import { sendMessage } from "./send-message";

const ACTIONS_BY_KEY = new Map<string, ShortcutAction>([
  ["Enter", "run"],
  ["f", "find"],
  ["s", "save"],
]);

function handleKeyDown(event: KeyboardEvent): void {
  const action = ACTIONS_BY_KEY.get(event.key);
  // Some layouts report AltGr, which types characters, as Ctrl with Alt.
  if (action !== undefined && (event.ctrlKey || event.metaKey) && !event.altKey) {
    event.preventDefault();
    event.stopPropagation();
    sendMessage({ type: "shortcut", action });
  }
}

/** Not a CodeMirror keymap, because on Android that receives Enter without its modifiers. */
export function listenForShortcuts(): void {
  window.addEventListener("keydown", handleKeyDown, { capture: true });
}
