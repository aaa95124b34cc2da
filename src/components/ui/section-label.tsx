import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Text, type TextProps } from "./text";

export function SectionLabel({
  children,
  style,
}: Pick<TextProps, "children" | "style">): ReactNode {
  return (
    <Text role="heading" variant="meta" tone="muted" style={[styles.label, style]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  label: { marginTop: spacing[16], marginBottom: spacing[8] },
}));
