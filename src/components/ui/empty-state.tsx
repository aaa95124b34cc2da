import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Tint } from "@/styles/tokens";
import { IconTile } from "./icon-tile";
import { Text } from "./text";
import { useIsLandscape } from "./use-is-landscape";

interface EmptyStateProps {
  icon: LucideIcon;
  tint?: Tint;
  title: string;
  message: string;
  /** The actions. */
  children?: ReactNode;
}

/** Fills its parent and scrolls when the parent is too short. */
export function EmptyState({
  icon,
  tint = "green",
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  const isLandscape = useIsLandscape();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={styles.spaceAbove} />
      <IconTile icon={icon} tint={tint} size={56} />
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      <Text tone="muted" style={styles.message}>
        {message}
      </Text>
      <View style={[styles.actions, isLandscape && styles.actionRow]}>{children}</View>
      <View style={styles.spaceBelow} />
    </ScrollView>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  content: { flexGrow: 1, alignItems: "center", padding: spacing[24] },
  // Sits above the centre, so that an open keyboard does not cover it.
  spaceAbove: { flex: 1 },
  spaceBelow: { flex: 2.5 },
  title: { marginTop: spacing[16], textAlign: "center" },
  message: { marginTop: spacing[6], maxWidth: 300, textAlign: "center" },
  actions: { marginTop: spacing[24], gap: spacing[8], width: "100%", maxWidth: 240 },
  actionRow: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", maxWidth: "100%" },
}));
