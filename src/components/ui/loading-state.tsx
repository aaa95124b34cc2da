import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { colors } from "@/styles/tokens";
import { Text } from "./text";

export function LoadingState({ label }: { label: string }): ReactNode {
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="meta" tone="muted">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing[12],
    padding: spacing[24],
  },
}));
