import type { ReactNode } from "react";
import { Text } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { codeFontStyle } from "@/styles/code-text-style";

/** Code inside a sentence. Render it inside a `Text`. */
export function InlineCode({ children }: { children: string }): ReactNode {
  return <Text style={[codeFontStyle, styles.code]}>{children}</Text>;
}

const styles = StyleSheet.create(({ colors, fontSizes }) => ({
  code: { fontSize: fontSizes.code, color: colors.text, backgroundColor: colors.pressed },
}));
