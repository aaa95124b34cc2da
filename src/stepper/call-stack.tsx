import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { DividedCard } from "@/components/ui/card";
import { CodeText } from "@/components/ui/code-text";
import { SectionLabel } from "@/components/ui/section-label";
import { Text } from "@/components/ui/text";
import { formatNumber } from "@/text/format-number";
import { formatFrameName } from "./describe-step";
import type { StackEntry, Step } from "./trace";

interface CallStackProps {
  step: Step;
  selectedEntry: StackEntry;
  onSelect: (entry: StackEntry) => void;
}

/** The calls in progress, innermost first. Selecting one shows its line and its variables. */
export function CallStack({ step, selectedEntry, onSelect }: CallStackProps): ReactNode {
  const rows = step.stack.map((entry) => {
    const { frame, line } = entry;
    const isSelected = entry === selectedEntry;
    const name = formatFrameName(frame);
    const location = frame.kind === "module" ? `line ${line}` : `${frame.fileName}, line ${line}`;
    return (
      <Pressable
        key={frame.id}
        role="radio"
        aria-checked={isSelected}
        aria-label={`${name}, ${location}`}
        onPress={() => onSelect(entry)}
        style={({ pressed }) => [
          styles.row,
          pressed && styles.pressed,
          isSelected && styles.selected,
        ]}
      >
        <CodeText tone={isSelected ? "accent" : "default"} numberOfLines={1} style={styles.name}>
          {name}
        </CodeText>
        <Text variant="meta" tone="muted" numberOfLines={1} style={styles.location}>
          {location}
        </Text>
      </Pressable>
    );
  });
  return (
    <>
      <SectionLabel>Call stack</SectionLabel>
      <DividedCard role="radiogroup" aria-label="Call stack">
        {rows.slice(0, -1)}
        {step.omittedFrameCount > 0 && (
          <View style={styles.row}>
            <Text variant="meta" tone="muted">
              and {formatNumber(step.omittedFrameCount)} more
            </Text>
          </View>
        )}
        {rows.at(-1)}
      </DividedCard>
    </>
  );
}

const styles = StyleSheet.create(({ colors, sizes, spacing }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing[8],
    paddingHorizontal: spacing[12],
    borderLeftWidth: 2,
    borderLeftColor: "transparent",
  },
  pressed: { backgroundColor: colors.pressed },
  selected: { backgroundColor: colors.currentLine, borderLeftColor: colors.accent },
  name: { flex: 1 },
  location: { maxWidth: "55%" },
}));
