import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CodeText } from "@/components/ui/code-text";
import { Text } from "@/components/ui/text";
import { colors } from "@/styles/tokens";
import { splitOutputLines } from "./compare-output";

const MAX_LINE_LENGTH = 300;

/** Boxes share a row while their text fits, and otherwise stack. */
export function ValueBoxes({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.boxes}>{children}</View>;
}

interface ValueBoxProps {
  label: string;
  text: string;
  /** The line to mark as wrong, starting at 1. */
  wrongLineNumber?: number;
  /** Limits a learner's output, since a faulty loop can print without end. */
  maxLineCount?: number;
}

function formatLine(line: string): string {
  const text = line.length > MAX_LINE_LENGTH ? `${line.slice(0, MAX_LINE_LENGTH)}…` : line;
  // A colour code fails a test, so its escape character must be visible.
  return text.replaceAll("\u001B", "\\x1b") || " ";
}

/** A program's input or output. */
export function ValueBox({ label, text, wrongLineNumber, maxLineCount }: ValueBoxProps): ReactNode {
  const lines = splitOutputLines(text);
  const visibleLines = lines.slice(0, maxLineCount);
  return (
    <View style={styles.box}>
      <Text variant="meta" tone="muted">
        {label}
      </Text>
      {lines.length === 0 && (
        <CodeText tone="muted">{text === "" ? "(nothing)" : "(blank line)"}</CodeText>
      )}
      {visibleLines.map((line, index) => (
        <CodeText key={index} tone={index + 1 === wrongLineNumber ? "error" : "default"}>
          {formatLine(line)}
        </CodeText>
      ))}
      {lines.length > visibleLines.length && <CodeText tone="muted">… and more</CodeText>}
    </View>
  );
}

const styles = StyleSheet.create(({ radii, spacing }) => ({
  boxes: { flexDirection: "row", flexWrap: "wrap", gap: spacing[6] },
  box: {
    flexGrow: 1,
    maxWidth: "100%",
    paddingVertical: spacing[8],
    paddingHorizontal: spacing[12],
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.sunken,
  },
}));
