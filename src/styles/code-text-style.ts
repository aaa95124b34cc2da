import type { TextStyle } from "react-native";
import { CODE_LINE_HEIGHT_RATIO, fonts } from "./tokens";

/** JetBrains Mono without ligatures, so that `!=` looks as it was typed. */
export const codeFontStyle: TextStyle = {
  fontFamily: fonts.code,
  fontVariant: ["no-contextual"],
};

export function getCodeTextStyle(fontSize: number): TextStyle {
  return { ...codeFontStyle, fontSize, lineHeight: Math.round(fontSize * CODE_LINE_HEIGHT_RATIO) };
}
