import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CodeText } from "@/components/ui/code-text";
import { fontSizes } from "@/styles/tokens";
import type { CodeToken } from "./highlight-python";
import { HighlightedLine } from "./highlighted-line";

interface CodeLineProps {
  tokens: CodeToken[];
  /** Without it the row has no gutter. */
  lineNumber?: number;
  /** The length of the largest line number, which sets the gutter's width. */
  digitCount: number;
  isCurrent: boolean;
  fontSize?: number;
}

export const CodeLine = memo(function CodeLine({
  tokens,
  lineNumber,
  digitCount,
  isCurrent,
  fontSize = fontSizes.code,
}: CodeLineProps): ReactNode {
  return (
    <View style={[styles.row, isCurrent && styles.currentRow]}>
      {lineNumber !== undefined && (
        <View style={styles.gutter}>
          <CodeText fontSize={fontSize} style={!isCurrent && styles.lineNumber}>
            {String(lineNumber).padStart(digitCount)}
          </CodeText>
        </View>
      )}
      <HighlightedLine tokens={tokens} fontSize={fontSize} />
    </View>
  );
});

const styles = StyleSheet.create(({ colors, spacing }) => ({
  row: { flexDirection: "row", paddingHorizontal: spacing[16] },
  currentRow: { backgroundColor: colors.currentLine },
  gutter: {
    paddingRight: spacing[8],
    marginRight: spacing[8],
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  lineNumber: { color: colors.lineNumber },
}));
