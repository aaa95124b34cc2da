import { useMemo, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CodeText } from "@/components/ui/code-text";
import { fontSizes } from "@/styles/tokens";
import { highlightPython } from "./highlight-python";
import { HighlightedLine } from "./highlighted-line";

interface CodeViewProps {
  code: string;
  hasLineNumbers?: boolean;
  /** The line to emphasise, starting at 1. */
  currentLine?: number;
  fontSize?: number;
}

/** Read-only code. It scrolls horizontally and renders every line, so it suits short programs. */
export function CodeView({
  code,
  hasLineNumbers = false,
  currentLine,
  fontSize = fontSizes.code,
}: CodeViewProps): ReactNode {
  const lines = useMemo(() => highlightPython(code.replace(/\n$/, "")), [code]);
  const digitCount = String(lines.length).length;
  return (
    <ScrollView horizontal contentContainerStyle={styles.content}>
      <View style={styles.lines}>
        {lines.map((tokens, index) => {
          const isCurrent = index + 1 === currentLine;
          return (
            <View key={index} style={[styles.row, isCurrent && styles.currentRow]}>
              {hasLineNumbers && (
                <View style={styles.gutter}>
                  <CodeText fontSize={fontSize} style={!isCurrent && styles.lineNumber}>
                    {String(index + 1).padStart(digitCount)}
                  </CodeText>
                </View>
              )}
              <HighlightedLine tokens={tokens} fontSize={fontSize} />
            </View>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { flexGrow: 1 },
  lines: { flexGrow: 1, paddingVertical: theme.spacing[12] },
  row: { flexDirection: "row", paddingHorizontal: theme.spacing[16] },
  currentRow: { backgroundColor: theme.colors.currentLine },
  gutter: {
    paddingRight: theme.spacing[8],
    marginRight: theme.spacing[8],
    borderRightWidth: 1,
    borderRightColor: theme.colors.border,
  },
  lineNumber: { color: theme.colors.lineNumber },
}));
