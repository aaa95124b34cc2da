import { closeBrackets, closeBracketsKeymap } from "@codemirror/autocomplete";
import { defaultKeymap, history, historyKeymap } from "@codemirror/commands";
import { pythonLanguage } from "@codemirror/lang-python";
import { bracketMatching, indentUnit } from "@codemirror/language";
import { EditorState, type Extension } from "@codemirror/state";
import {
  EditorView,
  highlightActiveLine,
  highlightActiveLineGutter,
  highlightSpecialChars,
  keymap,
  lineNumbers,
  placeholder,
} from "@codemirror/view";
import { indentationMarkers } from "@replit/codemirror-indentation-markers";
import type { EditorSettings } from "@/editor/editor-messages";
import { colors } from "@/styles/tokens";
import { completion } from "./completion";
import { indentation } from "./indentation";
import { lineWrapping } from "./line-wrapping";
import { literalInput } from "./literal-input";
import { searchHighlighting } from "./search";
import { createSizeLimit } from "./size-limit";
import { editorTheme } from "./theme";
import { tripleQuoteInput } from "./triple-quotes";

/** Earlier entries take precedence over later ones. */
export const editingExtensions: Extension = [
  pythonLanguage,
  editorTheme,
  EditorView.contentAttributes.of({ "aria-label": "Code" }),
  placeholder("Write your Python here"),
  lineNumbers(),
  highlightActiveLine(),
  highlightActiveLineGutter(),
  // Code copied from a web page often has no-break spaces, which Python rejects.
  highlightSpecialChars({ addSpecialChars: /\u00a0/ }),
  indentationMarkers({
    highlightActiveBlock: false,
    markerType: "codeOnly",
    colors: { dark: colors.secondary },
  }),
  history(),
  literalInput,
  tripleQuoteInput,
  closeBrackets(),
  bracketMatching(),
  completion,
  indentation,
  searchHighlighting,
  keymap.of([...closeBracketsKeymap, ...defaultKeymap, ...historyKeymap]),
];

export function createSettingsExtension(settings: EditorSettings): Extension {
  return [
    EditorView.theme({ "&": { fontSize: `${settings.fontSize}px` } }),
    indentUnit.of(" ".repeat(settings.tabWidth)),
    EditorState.tabSize.of(settings.tabWidth),
    settings.wrapsLines ? lineWrapping : [],
    createSizeLimit(settings.maxContentBytes),
  ];
}
