import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import type { ReactNode } from "react";
import { colors } from "@/styles/tokens";

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, card: colors.page },
};

export function RootStack(): ReactNode {
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      {/* A swipe anywhere on the screen would compete with code that scrolls sideways. */}
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />
    </ThemeProvider>
  );
}
