import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { colors } from "@/styles/tokens";

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, card: colors.page },
};

function renderScreen({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      {children}
      <DoubleTapGuard />
    </>
  );
}

export function RootStack(): ReactNode {
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      {/* A swipe anywhere on the screen would compete with code that scrolls sideways. */}
      <Stack
        screenLayout={renderScreen}
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      />
    </ThemeProvider>
  );
}
