import type { LucideIcon } from "lucide-react-native";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowLeftToLine from "lucide-react-native/icons/arrow-left-to-line";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import KeyboardOff from "lucide-react-native/icons/keyboard-off";
import MessageSquareCode from "lucide-react-native/icons/message-square-code";
import Redo2 from "lucide-react-native/icons/redo-2";
import Search from "lucide-react-native/icons/search";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { EditorCommand } from "./editor-messages";
import type { EditorInput } from "./editor-session";

export interface SymbolKey {
  /** The accessibility label. Screen readers skip or misread bare punctuation. */
  label: string;
  face: string | LucideIcon;
  action: EditorInput | { type: "switchPage" } | { type: "find" };
  repeatsWhenHeld?: boolean;
}

function createTextKey(text: string, label: string): SymbolKey {
  return { label, face: text, action: { type: "insert", text } };
}

function createCommandKey(
  face: SymbolKey["face"],
  label: string,
  command: EditorCommand,
): SymbolKey {
  return { label, face, action: { type: "command", command } };
}

function createArrowKey(face: LucideIcon, label: string, command: EditorCommand): SymbolKey {
  return { ...createCommandKey(face, label, command), repeatsWhenHeld: true };
}

const KEYS_PER_ROW = 9;

export const FIRST_PAGE_KEYS: SymbolKey[] = [
  createCommandKey("Tab", "Tab", "indent"),
  createTextKey(":", "Colon"),
  createTextKey("(", "Open bracket"),
  createTextKey(")", "Close bracket"),
  createTextKey("[", "Open square bracket"),
  createTextKey("]", "Close square bracket"),
  createTextKey("{", "Open curly bracket"),
  createTextKey("}", "Close curly bracket"),
  createCommandKey(Undo2, "Undo", "undo"),
  createTextKey('"', "Double quote"),
  createTextKey("'", "Single quote"),
  createTextKey("=", "Equals"),
  createTextKey("#", "Hash"),
  createTextKey("_", "Underscore"),
  createTextKey("<", "Less than"),
  createTextKey(">", "Greater than"),
  { label: "More keys", face: Ellipsis, action: { type: "switchPage" } },
  createCommandKey(Redo2, "Redo", "redo"),
];

export const SECOND_PAGE_KEYS: SymbolKey[] = [
  createCommandKey(ArrowLeftToLine, "Remove indent", "dedent"),
  createTextKey("+", "Plus"),
  createTextKey("-", "Minus"),
  createTextKey("*", "Asterisk"),
  createTextKey("/", "Slash"),
  createTextKey("%", "Percent"),
  createTextKey("!", "Exclamation mark"),
  createTextKey("\\", "Backslash"),
  { label: "Find", face: Search, action: { type: "find" } },
  createCommandKey(MessageSquareCode, "Comment or uncomment", "toggleComment"),
  createTextKey(",", "Comma"),
  createTextKey(".", "Full stop"),
  createArrowKey(ArrowLeft, "Move left", "cursorLeft"),
  createArrowKey(ArrowUp, "Move up", "cursorUp"),
  createArrowKey(ArrowDown, "Move down", "cursorDown"),
  createArrowKey(ArrowRight, "Move right", "cursorRight"),
  { label: "First keys", face: Ellipsis, action: { type: "switchPage" } },
  createCommandKey(KeyboardOff, "Hide keyboard", "blur"),
];

/** A single row gathers each row's last key at its end, which puts Undo beside Redo. */
export function arrangeKeys(keys: SymbolKey[], rowCount: 1 | 2): SymbolKey[][] {
  const rows = [keys.slice(0, KEYS_PER_ROW), keys.slice(KEYS_PER_ROW)];
  if (rowCount === 2) {
    return rows;
  }
  return [[...rows.flatMap((row) => row.slice(0, -1)), ...rows.flatMap((row) => row.slice(-1))]];
}
