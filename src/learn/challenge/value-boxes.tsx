import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CodeText } from "@/components/ui/code-text";
import { Text } from "@/components/ui/text";
import { colors } from "@/styles/tokens";
import { splitOutputLines } from "./compare-output";

const MAX_LINE_COUNT = 30;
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
}

function truncateLine(line: string): string {
  return line.length > MAX_LINE_LENGTH ? `${line.slice(0, MAX_LINE_LENGTH)}…` : line;
}

/** A program's input or output. The text is truncated, as a faulty loop can print without limit. */
export function ValueBox({ label, text, wrongLineNumber = 0 }: ValueBoxProps): ReactNode {
  const lines = splitOutputLines(text);
  const visibleLines = lines.slice(0, Math.max(MAX_LINE_COUNT, wrongLineNumber));
  const hiddenCount = lines.length - visibleLines.length;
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
          {truncateLine(line) || " "}
        </CodeText>
      ))}
      {hiddenCount > 0 && <CodeText tone="muted">… and {hiddenCount} more</CodeText>}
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
