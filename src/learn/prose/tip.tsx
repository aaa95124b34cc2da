import Lightbulb from "lucide-react-native/icons/lightbulb";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/components/ui/icon";
import type { Span } from "@/content/content-types";
import { tints } from "@/styles/tokens";
import { SpanText } from "./span-text";

export function Tip({ spans }: { spans: Span[] }): ReactNode {
  return (
    <View role="note" style={styles.tip}>
      <Icon icon={Lightbulb} color={tints.yellow} />
      <SpanText spans={spans} style={styles.text} />
    </View>
  );
}

const styles = StyleSheet.create(({ colors, radii, spacing }) => ({
  tip: {
    flexDirection: "row",
    gap: spacing[8],
    padding: spacing[12],
    borderRadius: radii.card,
    backgroundColor: colors.tipSurface,
  },
  text: { flex: 1 },
}));
