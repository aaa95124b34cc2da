import type { TextStyle } from "react-native";
import { CODE_LINE_HEIGHT_RATIO, fonts } from "./tokens";

export const codeFontStyle: TextStyle = { fontFamily: fonts.code };

/** The advance width of JetBrains Mono, relative to its size. */
const CHARACTER_WIDTH_RATIO = 0.6;

export function getCharacterWidth(fontSize: number): number {
  return fontSize * CHARACTER_WIDTH_RATIO;
}

export function getCodeTextStyle(fontSize: number): TextStyle {
  return { ...codeFontStyle, fontSize, lineHeight: Math.round(fontSize * CODE_LINE_HEIGHT_RATIO) };
}
