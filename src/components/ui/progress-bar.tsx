import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

interface ProgressBarProps {
  value: number;
  total: number;
  /** The accessibility label. */
  label: string;
}

export function ProgressBar({ value, total, label }: ProgressBarProps): ReactNode {
  const percent = total === 0 ? 0 : (value / total) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create(({ colors, radii }) => ({
  track: { height: 4, borderRadius: radii.full, backgroundColor: colors.secondary },
  fill: { height: 4, borderRadius: radii.full, backgroundColor: colors.accent },
}));
