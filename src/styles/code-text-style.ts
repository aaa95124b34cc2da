import type { TextStyle } from "react-native";
import { CODE_LINE_HEIGHT_RATIO, fonts } from "./tokens";

export const codeFontStyle: TextStyle = { fontFamily: fonts.code };

export function getCodeTextStyle(fontSize: number): TextStyle {
  return { ...codeFontStyle, fontSize, lineHeight: Math.round(fontSize * CODE_LINE_HEIGHT_RATIO) };
}
