import { useDeferredValue, useMemo, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CodeLine } from "./code-line";
import { highlightPython } from "./highlight-python";

/** About one screen. The other lines follow in an interruptible render. */
const FIRST_RENDER_LINE_COUNT = 30;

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
  fontSize,
}: CodeViewProps): ReactNode {
  const lines = useMemo(() => highlightPython(code.replace(/\n$/, "")), [code]);
  const lineCount = useDeferredValue(lines.length, FIRST_RENDER_LINE_COUNT);
  return (
    <ScrollView horizontal contentContainerStyle={styles.content}>
      <View style={styles.lines}>
        {lines.slice(0, lineCount).map((tokens, index) => (
          <CodeLine
            key={index}
            tokens={tokens}
            lineNumber={hasLineNumbers ? index + 1 : undefined}
            digitCount={String(lines.length).length}
            isCurrent={index + 1 === currentLine}
            fontSize={fontSize}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  content: { flexGrow: 1 },
  lines: { flexGrow: 1, paddingVertical: spacing[12] },
}));
