import MessageSquareText from "lucide-react-native/icons/message-square-text";
import WandSparkles from "lucide-react-native/icons/wand-sparkles";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Card } from "@/components/ui/card";
import { CodeText } from "@/components/ui/code-text";
import { Icon } from "@/components/ui/icon";
import { InlineCode } from "@/components/ui/inline-code";
import { SectionLabel } from "@/components/ui/section-label";
import { Text } from "@/components/ui/text";
import { colors, tintSurfaces } from "@/styles/tokens";

const FEATURES = [
  {
    icon: MessageSquareText,
    title: "Plain-language explanations",
    detail: "They use the names in your own code",
  },
  { icon: WandSparkles, title: "Fixes you can apply", detail: "See the change, then tap once" },
  { icon: WifiOff, title: "Works offline", detail: "Your code never leaves your phone" },
];

/** An example explanation, and the list of what Pro adds. */
export function ProFeatures(): ReactNode {
  return (
    <>
      <SectionLabel>For example</SectionLabel>
      <View style={styles.features}>
        <Card>
          <View style={styles.example}>
            <CodeText tone="error">{"NameError: name 'totl' is not defined"}</CodeText>
            <Text>
              You created <InlineCode>total</InlineCode> on line 8, so this looks like a typo.
            </Text>
          </View>
          <CodeText aria-label="Before: print(totl)" style={[styles.diffLine, styles.removedLine]}>
            - print(totl)
          </CodeText>
          <CodeText aria-label="After: print(total)" style={[styles.diffLine, styles.addedLine]}>
            + print(total)
          </CodeText>
        </Card>
        {FEATURES.map(({ icon, title, detail }) => (
          <View key={title} style={styles.feature}>
            <Icon icon={icon} color={colors.accent} size={24} />
            <View style={styles.featureText}>
              <Text variant="label">{title}</Text>
              <Text variant="meta" tone="muted">
                {detail}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  features: { gap: spacing[24] },
  example: { padding: spacing[16], gap: spacing[12] },
  diffLine: { paddingHorizontal: spacing[16], paddingVertical: spacing[6] },
  removedLine: { color: colors.error, backgroundColor: colors.errorSurface },
  addedLine: { color: colors.accent, backgroundColor: tintSurfaces.green },
  feature: { flexDirection: "row", alignItems: "center", gap: spacing[12] },
  featureText: { flex: 1 },
}));
