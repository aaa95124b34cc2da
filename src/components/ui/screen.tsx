import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

interface ScreenProps {
  children: ReactNode;
  /** Code and output use the whole width; other content is centred on wide displays. */
  isFullWidth?: boolean;
}

/**
 * Clears the top and side safe areas. The bottom one belongs to the tab bar, a `Footer`, or the
 * padding of the screen's scroll view.
 */
export function Screen({ children, isFullWidth = false }: ScreenProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={[styles.content, !isFullWidth && styles.centered]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create(({ colors, sizes }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flex: 1, width: "100%" },
  centered: { maxWidth: sizes.maxContentWidth, alignSelf: "center" },
}));
