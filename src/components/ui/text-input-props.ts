import { Platform, type TextInputProps } from "react-native";
import { colors, tintSurfaces } from "@/styles/tokens";

export const themedInputProps = {
  keyboardAppearance: "dark",
  placeholderTextColor: colors.muted,
  cursorColor: colors.accent,
  selectionHandleColor: colors.accent,
  // iOS draws the caret in `selectionColor`; Android fills the selection with it.
  selectionColor: Platform.select({ android: tintSurfaces.green, default: colors.accent }),
} satisfies TextInputProps;

/** For text that must arrive exactly as typed: code, file names and a program's input. */
export const verbatimInputProps = {
  autoCapitalize: "none",
  autoComplete: "off",
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
  importantForAutofill: "no",
} satisfies TextInputProps;
