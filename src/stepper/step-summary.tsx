import type { LucideIcon } from "lucide-react-native";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CodeText } from "@/components/ui/code-text";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { colors, sizes, tints } from "@/styles/tokens";
import type { StepDescription } from "./describe-step";

const ICONS: Record<StepDescription["tone"], { icon: LucideIcon; color: string }> = {
  neutral: { icon: ArrowRight, color: colors.accent },
  success: { icon: CircleCheck, color: colors.accent },
  warning: { icon: TriangleAlert, color: tints.yellow },
  error: { icon: CircleX, color: colors.error },
};

export function StepSummary({ description }: { description: StepDescription }): ReactNode {
  const { tone, sentence, exceptionText } = description;
  useAnnouncement([sentence, exceptionText].filter(Boolean).join(" "));
  return (
    <View
      style={[
        styles.summary,
        tone === "error" && styles.error,
        tone === "warning" && styles.warning,
      ]}
    >
      <View style={styles.icon}>
        <Icon {...ICONS[tone]} size={sizes.smallIcon} />
      </View>
      <View style={styles.texts}>
        <Text>{sentence}</Text>
        {exceptionText ? (
          <CodeText selectable tone={tone === "error" ? "error" : "default"}>
            {exceptionText}
          </CodeText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create(({ colors: palette, radii, spacing }) => ({
  summary: {
    flexDirection: "row",
    gap: spacing[8],
    marginTop: spacing[12],
    borderRadius: radii.card,
  },
  error: { padding: spacing[12], backgroundColor: palette.errorSurface },
  warning: { padding: spacing[12], backgroundColor: palette.tipSurface },
  icon: { paddingTop: spacing[2] },
  texts: { flex: 1, gap: spacing[4] },
}));
