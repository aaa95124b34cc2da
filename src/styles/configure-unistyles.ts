import { StyleSheet } from "react-native-unistyles";
import { theme } from "./tokens";

declare module "react-native-unistyles" {
  export interface UnistylesThemes {
    dark: typeof theme;
  }
}

StyleSheet.configure({
  themes: { dark: theme },
  settings: { initialTheme: "dark", CSSVars: false },
});
