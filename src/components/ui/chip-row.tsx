import type { ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { spacing } from "@/styles/tokens";
import { Text } from "./text";

export interface ChipOption<Value extends string> {
  value: Value;
  label: string;
}

interface ChipRowProps<Value extends string> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly ChipOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function ChipRow<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: ChipRowProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map((option) => {
          const isSelected = option.value === selectedValue;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              aria-label={option.label}
              hitSlop={{ top: spacing[6], bottom: spacing[6] }}
              onPress={() => onSelect(option.value)}
              style={({ pressed }) => [
                styles.chip,
                pressed && styles.pressed,
                isSelected && styles.selected,
              ]}
            >
              <Text variant="meta" tone={isSelected ? "accent" : "muted"}>
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create(({ colors, radii, sizes, tintSurfaces }) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: {
    flexDirection: "row",
    gap: spacing[6],
    paddingHorizontal: spacing[16],
    paddingTop: spacing[12],
    paddingBottom: spacing[8],
  },
  chip: {
    minHeight: 34,
    minWidth: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing[12],
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  pressed: { backgroundColor: colors.pressed },
  selected: { backgroundColor: tintSurfaces.green, borderColor: "transparent" },
}));
