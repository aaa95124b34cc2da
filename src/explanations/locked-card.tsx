import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { tints } from "@/styles/tokens";

const DESCRIPTION = "See what went wrong in plain words, and fix it in one tap.";

export function LockedCard(): ReactNode {
  return (
    <Card>
      <Pressable
        role="button"
        aria-label={`Explanation, locked. Get Pro. ${DESCRIPTION}`}
        onPress={() => router.push("/paywall")}
        style={({ pressed }) => [styles.content, pressed && styles.pressed]}
      >
        <View style={styles.text}>
          <View style={styles.header}>
            <Icon icon={Lock} color={tints.yellow} />
            <Text variant="label">Explanation</Text>
            <Badge label="Pro" tint="yellow" />
          </View>
          <Text tone="muted">{DESCRIPTION}</Text>
        </View>
        <Icon icon={ChevronRight} />
      </Pressable>
    </Card>
  );
}

const styles = StyleSheet.create(({ colors, spacing }) => ({
  content: { flexDirection: "row", alignItems: "center", gap: spacing[8], padding: spacing[16] },
  pressed: { backgroundColor: colors.pressed },
  text: { flex: 1, gap: spacing[8] },
  header: { flexDirection: "row", alignItems: "center", gap: spacing[8] },
}));
