import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

type TextTone = "default" | "muted" | "accent" | "error";

export interface TextProps extends NativeTextProps {
  /** `label` is `interface` at medium weight. */
  variant?: "meta" | "interface" | "label" | "prose" | "header" | "section" | "title";
  tone?: TextTone;
}

export function Text({
  variant = "interface",
  tone = "default",
  style,
  ...textProps
}: TextProps): ReactNode {
  return <NativeText {...textProps} style={[styles[variant], styles[tone], style]} />;
}

const styles = StyleSheet.create(({ colors, fonts, fontSizes }) => ({
  meta: { fontFamily: fonts.regular, fontSize: fontSizes.meta, lineHeight: 18 },
  interface: { fontFamily: fonts.regular, fontSize: fontSizes.interface, lineHeight: 21 },
  label: { fontFamily: fonts.medium, fontSize: fontSizes.interface, lineHeight: 20 },
  prose: { fontFamily: fonts.regular, fontSize: fontSizes.prose, lineHeight: 24 },
  header: { fontFamily: fonts.medium, fontSize: fontSizes.header, lineHeight: 22 },
  section: { fontFamily: fonts.medium, fontSize: fontSizes.section, lineHeight: 25 },
  title: { fontFamily: fonts.semibold, fontSize: fontSizes.title, lineHeight: 30 },
  default: { color: colors.text },
  muted: { color: colors.muted },
  accent: { color: colors.accent },
  error: { color: colors.error },
}));
