import type { ReactNode } from "react";
import { getCodeTextStyle } from "@/styles/code-text-style";
import { fontSizes } from "@/styles/tokens";
import { Text, type TextProps } from "./text";

interface CodeTextProps extends Omit<TextProps, "variant"> {
  fontSize?: number;
}

export function CodeText({
  fontSize = fontSizes.meta,
  style,
  ...textProps
}: CodeTextProps): ReactNode {
  return <Text {...textProps} style={[getCodeTextStyle(fontSize), style]} />;
}
