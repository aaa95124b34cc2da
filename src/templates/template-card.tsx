import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { getContentIcon } from "@/content/bundled-content";
import type { Template } from "@/content/content-types";
import { tints } from "@/styles/tokens";
import { KIND_APPEARANCES } from "./template-kinds";

export function TemplateCard({ template }: { template: Template }): ReactNode {
  const { label, tint } = KIND_APPEARANCES[template.kind];
  return (
    <Card style={styles.card}>
      <Pressable
        role="button"
        aria-label={`${template.title}, ${template.summary}, ${label}`}
        onPress={() => router.navigate(`/template/${template.id}`)}
        style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      >
        <IconTile icon={getContentIcon(template.icon)} tint={tint} />
        <Text variant="label" style={styles.title}>
          {template.title}
        </Text>
        <Text variant="meta" tone="muted" style={styles.summary}>
          {template.summary}
        </Text>
        <Text variant="meta" style={{ color: tints[tint] }}>
          {label}
        </Text>
      </Pressable>
    </Card>
  );
}

const styles = StyleSheet.create(({ colors, spacing }) => ({
  card: { flexGrow: 1 },
  target: { flexGrow: 1, minHeight: 162, padding: 14 },
  pressed: { backgroundColor: colors.pressed },
  title: { marginTop: spacing[12] },
  summary: { flexGrow: 1, marginTop: spacing[2], marginBottom: spacing[4] },
}));
