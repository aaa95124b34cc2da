import type { TextInputProps } from "react-native";

/** For text that must arrive exactly as typed: code, file names and a program's input. */
export const verbatimInputProps = {
  autoCapitalize: "none",
  autoComplete: "off",
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
  importantForAutofill: "no",
} satisfies TextInputProps;
