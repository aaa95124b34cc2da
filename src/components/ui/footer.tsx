import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { spacing } from "@/styles/tokens";

/** The actions pinned to the bottom of a screen, above the home indicator. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(bottom, spacing[12]) }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  footer: {
    gap: spacing[8],
    paddingTop: spacing[12],
    paddingHorizontal: spacing[16],
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
