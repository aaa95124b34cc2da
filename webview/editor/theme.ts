import { HighlightStyle, syntaxHighlighting } from "@codemirror/language";
import type { Extension } from "@codemirror/state";
import { EditorView } from "@codemirror/view";
import { TOKEN_TAGS } from "@/code-view/token-tags";
import {
  CODE_LINE_HEIGHT_RATIO,
  codeColors,
  colors,
  fonts,
  fontSizes,
  radii,
  sizes,
  spacing,
  tints,
  tintSurfaces,
} from "@/styles/tokens";

/** The suggestions and the syntax message overlay the bottom edge, within reach of a thumb. */
const BOTTOM_BAR_HEIGHT = sizes.touchTarget;
/** In a shorter page the bottom bars would cover the cursor's line, so they are hidden. */
const MIN_HEIGHT_FOR_BARS = 2 * BOTTOM_BAR_HEIGHT;

const codeStyles = {
  "&": {
    height: "100%",
    color: codeColors.plain,
    backgroundColor: colors.page,
    fontFamily: `${fonts.code}, monospace`,
    fontVariantLigatures: "none",
  },
  "&.cm-focused": { outline: "none" },
  ".cm-scroller": {
    fontFamily: "inherit",
    lineHeight: String(CODE_LINE_HEIGHT_RATIO),
    overflow: "auto",
    overscrollBehavior: "contain",
  },
  ".cm-content": {
    padding: `${spacing[12]}px 0 ${BOTTOM_BAR_HEIGHT + spacing[24]}px`,
    caretColor: colors.accent,
  },
  ".cm-content ::selection": { backgroundColor: `${tints.blue}55` },
  ".cm-line": {
    padding: `0 ${spacing[12]}px 0 calc(${spacing[8]}px + var(--hanging-indent, 0px))`,
    textIndent: "calc(-1 * var(--hanging-indent, 0px))",
  },
  ".cm-line *": { textIndent: "0" },
  ".cm-line.cm-indent-markers::before": { left: `calc(${spacing[8]}px - 0.5ch)` },
  ".cm-placeholder": { color: colors.muted },
  ".cm-specialChar": { color: colors.error },
  ".cm-gutters": { backgroundColor: colors.page, color: colors.lineNumber, border: "none" },
  ".cm-lineNumbers .cm-gutterElement": {
    minWidth: `calc(2ch + ${spacing[8] + spacing[12]}px)`,
    padding: `0 ${spacing[8]}px 0 ${spacing[12]}px`,
    boxShadow: `inset -1px 0 ${colors.border}`,
  },
  ".cm-activeLine": { backgroundColor: "rgba(255, 255, 255, 0.04)" },
  ".cm-activeLineGutter": { backgroundColor: "rgba(255, 255, 255, 0.04)", color: colors.text },
  "&.cm-focused .cm-matchingBracket": { backgroundColor: colors.outline, borderRadius: "2px" },
  "&.cm-focused .cm-nonmatchingBracket": { backgroundColor: tintSurfaces.red },
  ".cm-searchMatch": { backgroundColor: tintSurfaces.yellow, borderRadius: "2px" },
  ".cm-searchMatch-selected": { outline: `1.5px solid ${tints.yellow}` },
  ".cm-panels": { display: "none" },
  ".cm-lintRange-error": {
    backgroundImage: "none",
    backgroundColor: tintSurfaces.red,
    textDecoration: `underline wavy ${colors.error}`,
    textDecorationSkipInk: "none",
    textUnderlineOffset: "3px",
  },
  ".cm-lintPoint-error:after": { borderBottomColor: colors.error, borderWidth: "0 4px 6px" },
};

const bottomBarStyles = {
  ".cm-problem-bar": {
    position: "absolute",
    inset: "auto 0 0",
    zIndex: "300",
    width: "100%",
    minHeight: `${BOTTOM_BAR_HEIGHT}px`,
    padding: `${spacing[4]}px ${spacing[16]}px`,
    border: "none",
    borderRadius: "0",
    backgroundColor: colors.errorSurface,
    color: colors.error,
    font: `${fontSizes.meta}px/18px ${fonts.code}`,
    fontVariantLigatures: "none",
    textAlign: "left",
  },
  ".cm-problem-bar:active": { filter: "brightness(1.3)" },
  // CodeMirror positions the list at the cursor with inline styles, which only `!important` beats.
  ".cm-tooltip.cm-tooltip-autocomplete": {
    position: "absolute !important",
    inset: "auto 0 0 !important",
    height: `${BOTTOM_BAR_HEIGHT}px !important`,
    border: "none",
    backgroundColor: colors.card,
  },
  ".cm-tooltip.cm-tooltip-autocomplete > ul": {
    display: "flex",
    maxWidth: "none",
    maxHeight: "none",
    overflow: "auto hidden",
    scrollbarWidth: "none",
    fontFamily: "inherit",
    fontSize: `${fontSizes.interface}px`,
  },
  ".cm-tooltip.cm-tooltip-autocomplete > ul > li": {
    flex: "none",
    boxSizing: "border-box",
    minWidth: `${sizes.touchTarget}px`,
    padding: `0 ${spacing[16]}px`,
    borderRadius: `${radii.key}px`,
    lineHeight: `${BOTTOM_BAR_HEIGHT}px`,
  },
  ".cm-tooltip.cm-tooltip-autocomplete > ul > li:is([aria-selected], :active)": {
    backgroundColor: colors.secondary,
    color: colors.text,
  },
  ".cm-completionMatchedText": { textDecoration: "none", color: colors.text },
  ...Object.fromEntries(
    Object.entries(codeColors).map(([kind, color]) => [`.cm-suggestion-${kind}`, { color }]),
  ),
  [`@media (max-height: ${MIN_HEIGHT_FOR_BARS - 1}px)`]: {
    ".cm-problem-bar, .cm-tooltip": { display: "none" },
  },
};

export const editorTheme: Extension = [
  EditorView.theme({ ...codeStyles, ...bottomBarStyles }, { dark: true }),
  syntaxHighlighting(
    HighlightStyle.define(TOKEN_TAGS.map(({ kind, tag }) => ({ tag, color: codeColors[kind] }))),
  ),
  EditorView.scrollMargins.of(() => ({
    bottom: window.innerHeight < MIN_HEIGHT_FOR_BARS ? 0 : BOTTOM_BAR_HEIGHT,
    // After a long line, Enter scrolls back to the start of the line and not only to its indent.
    left: window.innerWidth / 2,
    right: spacing[24],
  })),
];
