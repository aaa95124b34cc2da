import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { type Tint, tints } from "@/styles/tokens";
import { Text } from "./text";

export function Badge({ label, tint }: { label: string; tint: Tint }): ReactNode {
  return (
    <View style={styles.badge(tint)}>
      <Text variant="meta" style={{ color: tints[tint] }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create(({ radii, spacing, tintSurfaces }) => ({
  badge: (tint: Tint) => ({
    paddingHorizontal: spacing[8],
    borderRadius: radii.full,
    backgroundColor: tintSurfaces[tint],
  }),
}));
